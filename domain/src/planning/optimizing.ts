import type { DistanceTable, MaybePoint, Point } from '../geo';
import { planStopOrder, tourLength } from '../ordering';
import { sharedPoint } from '../routes';

export interface ShortestOrder<Group> {
  doors: Group[];
  savedMeters: number;
  approximate: boolean;
}

/** Where the drive begins: at a point, at the first door, or at whichever door suits it best. */
export type Origin = Point | 'first' | 'any';

/** A start that is no distance from anywhere leaves the choice of first door to the planner. */
const withFreeStart = (meters: number[][]) =>
  [meters.map(() => 0), ...meters].map((row) => [0, ...row]);

/** Keeps the present order unless it finds a shorter one. Doors with no location go last. */
export async function shortestOrder<Group extends MaybePoint[]>(
  doors: Group[],
  origin: Origin,
  measure: (points: Point[]) => Promise<DistanceTable>,
): Promise<ShortestOrder<Group>> {
  const located = doors.filter((door) => sharedPoint(door));
  const unlocated = doors.filter((door) => !sharedPoint(door));
  if (located.length < 2) {
    return { doors: [...located, ...unlocated], savedMeters: 0, approximate: false };
  }

  const points = located.flatMap((door) => sharedPoint(door) ?? []);
  const table = await measure(typeof origin === 'string' ? points : [origin, ...points]);
  const meters = origin === 'any' ? withFreeStart(table.meters) : table.meters;
  const present = meters.map((_, index) => index);
  const planned = planStopOrder(meters);
  const savedMeters = Math.max(0, tourLength(meters, present) - tourLength(meters, planned));

  const places = origin === 'first' ? located : [undefined, ...located];
  const ordered = (savedMeters > 0 ? planned : present)
    .map((index) => places[index])
    .filter((door) => door !== undefined);
  return { doors: [...ordered, ...unlocated], savedMeters, approximate: table.approximate };
}
