import type { Instant, Route } from '@porchlight/domain';

export interface RouteRow extends Omit<Route, 'advocateName'> {
  /** Its stops' assignments, so that the routes holding one can be found. */
  assignmentIds: string[];
  /** It has straight lines that the router has not been asked about. */
  awaitsRoads: boolean;
  /** When it was really driven, which need not be its date. */
  firstArrivalAt: Instant | null;
  lastArrivalAt: Instant | null;
  stamp: number;
}

export interface RouteRows {
  routes: RouteRow;
}
