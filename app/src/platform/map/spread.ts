import type { FlatPoint } from '@porchlight/domain';

/** Markers whose middles are this far apart can each be read and tapped. */
export const MARKER_SPACING = 35;

const STEP = 9;
const REACH = 22;

/** Shifts to try, nearest first. */
const SHIFTS = Array.from({ length: (2 * REACH + 1) ** 2 }, (_, index) => ({
  x: ((index % (2 * REACH + 1)) - REACH) * STEP,
  y: (Math.floor(index / (2 * REACH + 1)) - REACH) * STEP,
})).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/** Gives each item the nearest spot to its place where it hides no other. */
export function spread<Item extends { place: FlatPoint }>(
  items: Item[],
  hasRoom: (spot: FlatPoint) => boolean,
): (Item & { spot: FlatPoint })[] {
  const taken: FlatPoint[] = [];
  const isFree = ({ x, y }: FlatPoint) =>
    taken.every((spot) => Math.max(Math.abs(spot.x - x), Math.abs(spot.y - y)) >= MARKER_SPACING);

  function moveAside(place: FlatPoint): FlatPoint {
    for (const shift of SHIFTS) {
      const spot = { x: place.x + shift.x, y: place.y + shift.y };
      if (!hasRoom(spot) || !isFree(spot)) continue;
      taken.push(spot);
      return spot;
    }
    return place;
  }

  // Those that can stay go first, so that a moved marker never displaces another.
  const crowded = new Set<Item>();
  for (const item of items) {
    if (isFree(item.place)) taken.push(item.place);
    else if (hasRoom(item.place)) crowded.add(item);
  }
  return items.map((item) => ({
    ...item,
    spot: crowded.has(item) ? moveAside(item.place) : item.place,
  }));
}
