// What passes between a server and its router's process.
import type { Leg, Point } from '@porchlight/domain';

export const ROUTER_THREADS = 3;

export interface Trip {
  from: Point;
  to: Point;
}

/** Where there is no road, each answers null. Each rejects if it cannot tell. */
export interface RoadEngine {
  legs(trips: Trip[]): Promise<(Leg | null)[]>;
  matrix(points: Point[]): Promise<(number | null)[][]>;
}

export type Question = { trips: Trip[] } | { points: Point[] };

export interface Reply {
  id: number;
  answer?: unknown;
  failure?: string;
}
