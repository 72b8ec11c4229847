import type { Route, Trip } from '@porchlight/domain';

export interface RouteRow extends Omit<Route, 'advocateName'> {
  /** Its stops' assignments, so that the routes holding one can be found. */
  assignmentIds: string[];
  /** It has straight lines that the router has not been asked about. */
  awaitsRoads: boolean;
  stamp: number;
}

/** Written with its route, so that a team's month is read without the shapes of its roads. */
export interface TripRow extends Omit<Trip, 'advocateName'> {
  districtId: string;
}

export interface RouteRows {
  routes: RouteRow;
  trips: TripRow;
}
