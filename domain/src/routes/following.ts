// What a change to an assignment means for the routes that it is on.
import type { AssignmentWithStudent } from '../assignments';
import { changedFields } from '../common';
import { pointOf } from '../geo';
import { isOnTheWay, wasVisited } from './legs';
import { isUnfinished, stopFor, updateStop } from './progress';
import { skipReasonFor } from './stopList';
import type { Departure, Route, RouteStop } from './types';

function placeUpdate(stop: RouteStop, { student }: AssignmentWithStudent): Partial<RouteStop> {
  // A family's new address is not where the advocate drove; a pin set at their door is.
  const staysPut = wasVisited(stop) && (stop.withdrawn || !student.pinPlaced);
  if (stop.address !== null || staysPut) return {};
  return { lat: student.lat, lng: student.lng, withdrawn: false };
}

function stateUpdate(stop: RouteStop, assignment: AssignmentWithStudent): Partial<RouteStop> {
  const skipReason = skipReasonFor(assignment);
  if (wasVisited(stop)) return {};
  // Reopened, it stays skipped until the advocate undoes that, but its reason is no longer true.
  if (stop.state === 'skipped') return { skipReason };
  if (skipReason === 'completed') return { state: 'done' };
  if (!skipReason) return { state: 'pending' };
  return stop.state === 'pending' ? { state: 'skipped', skipReason } : {};
}

/** A pending stop follows its student's pin, and ends when its visit is no longer open. */
export function followAssignment(route: Route, assignment: AssignmentWithStudent): Route {
  const stop = stopFor(route, assignment.id);
  if (!stop || !isUnfinished(route)) return route;
  const update = { ...placeUpdate(stop, assignment), ...stateUpdate(stop, assignment) };
  return changedFields(stop, update).length > 0 ? updateStop(route, assignment.id, update) : route;
}

/** The assignment left the advocate: its stop keeps its state and metres, and no trace of a home. */
export function withdrawStop(route: Route, assignmentId: string, departure: Departure): Route {
  const leaving = stopFor(route, assignmentId);
  if (!leaving) return route;
  // The next leg's line starts at that home, so it goes too.
  const next = route.stops.find(
    (stop) => stop.order > leaving.order && isOnTheWay(stop) && pointOf(stop),
  );
  const stops = route.stops.map((stop): RouteStop => {
    if (stop === next && isOnTheWay(leaving)) return { ...stop, polyline: null };
    if (stop !== leaving) return stop;
    return { ...stop, address: null, lat: null, lng: null, polyline: null, withdrawn: true };
  });
  return leaving.state === 'pending'
    ? updateStop({ ...route, stops }, assignmentId, { state: 'skipped', skipReason: departure })
    : { ...route, stops };
}
