import type { Instant, PlainDate } from '../common';
import type { Distance, MaybePoint, Point } from '../geo';

export const MAX_STOPS = 50;

export const ROUTE_STATE_LABELS = {
  draft: 'Draft',
  in_progress: 'In progress',
  completed: 'Completed',
};
export type RouteState = keyof typeof ROUTE_STATE_LABELS;

export const STOP_STATE_LABELS = { pending: 'Pending', done: 'Done', skipped: 'Skipped' };
export type StopState = keyof typeof STOP_STATE_LABELS;

/** Why Porchlight skipped a stop by itself. */
export const SKIP_REASON_LABELS = {
  closed: 'Closed by a coordinator',
  completed: 'Already completed',
  moved: 'Reassigned',
  deleted: 'Deleted by a coordinator',
  not_a_visit: 'Changed to a phone call',
};
export type SkipReason = keyof typeof SKIP_REASON_LABELS;

/** How an assignment left an advocate. */
export type Departure = Extract<SkipReason, 'moved' | 'deleted'>;

export interface Place extends Point {
  label?: string;
}

export interface StopInput {
  assignmentId: string;
  /** In place of the student's, for this stop only. Absent keeps it; null removes it. */
  address?: string | null;
}

/** One time that the advocate came to a stop. The mileage log is made of these. */
export interface Arrival {
  /** That of the attempt which recorded it. */
  id: string;
  at: Instant;
  /** Shared by siblings whom one outcome covered. */
  doorId: string | null;
  /** The drive from the door that was really visited before. */
  driven: Distance | null;
}

export interface RouteStop extends MaybePoint {
  id: string;
  routeId: string;
  assignmentId: string;
  /** From 1, as on the pins. */
  order: number;
  address: string | null;
  /** The student's, by which siblings are known. */
  homeAddress: string;
  pinPlaced: boolean;
  state: StopState;
  skipReason: SkipReason | null;
  arrivedAt: Instant | null;
  arrivals: Arrival[];
  /** Its assignment left the advocate, so nothing here says whose door it was. */
  withdrawn: boolean;
  legMeters: number;
  legSeconds: number;
  approximate: boolean;
  polyline: string | null;
}

export interface RouteInput {
  id?: string;
  name: string;
  date: PlainDate;
}

export interface RouteDetails {
  name: string;
  date: PlainDate;
  start: Place | null;
  /** Where the advocate returns to. It counts in the mileage log alone. */
  end: Place | null;
}

export interface StopUpdate {
  state: StopState;
  arrivedAt?: Instant;
}

export interface Route extends RouteDetails {
  id: string;
  districtId: string;
  advocateId: string;
  advocateName: string;
  state: RouteState;
  stops: RouteStop[];
  totalMeters: number;
  totalSeconds: number;
  drivenToEnd: Distance | null;
  completedAt: Instant | null;
  version: number;
}

export interface RouteFilters {
  advocateId?: string;
  state?: RouteState;
  from?: PlainDate;
  to?: PlainDate;
}
