import type { FlatPoint } from '@porchlight/domain';

/** Markers whose middles are this far apart can each be read and tapped. */
const MARKER_SPACING = 35;

const STEP = 9;
const REACH = 6;
const FARTHEST_RIVAL = REACH * STEP + MARKER_SPACING;

/** Shifts to try, nearest first. */
const SHIFTS = Array.from({ length: (2 * REACH + 1) ** 2 }, (_, index) => ({
  x: ((index % (2 * REACH + 1)) - REACH) * STEP,
  y: (Math.floor(index / (2 * REACH + 1)) - REACH) * STEP,
})).sort((a, b) => Math.hypot(a.x, a.y) - Math.hypot(b.x, b.y));

const isWithin = (a: FlatPoint, b: FlatPoint, distance: number) =>
  Math.abs(a.x - b.x) < distance && Math.abs(a.y - b.y) < distance;

/**
 * Gives each place a spot close by where its marker hides no other. Earlier places choose first,
 * and in a crowd the last may get none.
 */
export function spread(places: FlatPoint[], hasRoom: (spot: FlatPoint) => boolean) {
  const spots = new Map<FlatPoint, FlatPoint>();
  function settle(place: FlatPoint, candidates: FlatPoint[]) {
    const rivals = [...spots.values()].filter((spot) => isWithin(spot, place, FARTHEST_RIVAL));
    const free = candidates.find(
      (spot) => !rivals.some((rival) => isWithin(rival, spot, MARKER_SPACING)) && hasRoom(spot),
    );
    if (free) spots.set(place, free);
  }

  // Those that can stay go first, so that a moved marker never displaces another.
  for (const place of places) settle(place, [place]);
  for (const place of places.filter((crowded) => !spots.has(crowded))) {
    const nearby = SHIFTS.map(({ x, y }) => ({ x: place.x + x, y: place.y + y }));
    settle(place, nearby);
  }
  return spots;
}
