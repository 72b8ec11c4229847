// What a change to an assignment means for the routes that it is on.
import type { AssignmentWithStudent } from '../assignments';
import { changedFields } from '../common';
import { pointOf } from '../geo';
import { isUnfinished, stopFor, updateStop } from './progress';
import { skipReasonFor } from './stopList';
import type { Departure, Route, RouteStop } from './types';

/** A pending stop follows its student's pin, and ends when its visit is no longer open. */
export function followAssignment(route: Route, assignment: AssignmentWithStudent): Route {
  const stop = stopFor(route, assignment.id);
  if (!stop || !isUnfinished(route)) return route;
  const { lat, lng } = assignment.student;
  const skipReason = stop.state === 'pending' ? skipReasonFor(assignment) : null;
  const update: Partial<RouteStop> = {
    ...(stop.address === null && { lat, lng, withdrawn: false }),
    ...(skipReason === 'completed' && { state: 'done' }),
    ...(skipReason && skipReason !== 'completed' && { state: 'skipped', skipReason }),
  };
  return changedFields(stop, update).length > 0 ? updateStop(route, assignment.id, update) : route;
}

/** The assignment left the advocate: its stop keeps its state and metres, and no trace of a home. */
export function withdrawStop(route: Route, assignmentId: string, departure: Departure): Route {
  const leaving = stopFor(route, assignmentId);
  if (!leaving) return route;
  // The next leg's line starts at that home, so it goes too.
  const next = route.stops.find(
    (stop) => stop.order > leaving.order && stop.state !== 'skipped' && pointOf(stop),
  );
  const stops = route.stops.map((stop): RouteStop => {
    if (stop === next && leaving.state !== 'skipped') return { ...stop, polyline: null };
    if (stop !== leaving) return stop;
    return { ...stop, address: null, lat: null, lng: null, polyline: null, withdrawn: true };
  });
  return leaving.state === 'pending'
    ? updateStop({ ...route, stops }, assignmentId, { state: 'skipped', skipReason: departure })
    : { ...route, stops };
}
