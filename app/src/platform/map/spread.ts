import type { FlatPoint } from '@porchlight/domain';

/** Markers whose middles are this far apart can each be read and tapped. */
const MARKER_SPACING = 35;

const STEP = 9;
const REACH = 6;

/** Shifts to try, nearest first. */
const SHIFTS = Array.from({ length: (2 * REACH + 1) ** 2 }, (_, index) => ({
  x: ((index % (2 * REACH + 1)) - REACH) * STEP,
  y: (Math.floor(index / (2 * REACH + 1)) - REACH) * STEP,
})).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

/**
 * Gives each place a spot close by where its marker hides no other. Earlier places choose first,
 * and in a crowd the last may get none.
 */
export function spread(places: FlatPoint[], hasRoom: (spot: FlatPoint) => boolean) {
  const spots = new Map<FlatPoint, FlatPoint>();
  const isFree = ({ x, y }: FlatPoint) =>
    [...spots.values()].every(
      (spot) => Math.max(Math.abs(spot.x - x), Math.abs(spot.y - y)) >= MARKER_SPACING,
    );

  // Those that can stay go first, so that a moved marker never displaces another.
  for (const place of places) if (hasRoom(place) && isFree(place)) spots.set(place, place);
  for (const place of places.filter((crowded) => !spots.has(crowded))) {
    const nearby = SHIFTS.map(({ x, y }) => ({ x: place.x + x, y: place.y + y }));
    const spot = nearby.find((candidate) => hasRoom(candidate) && isFree(candidate));
    if (spot) spots.set(place, spot);
  }
  return spots;
}
