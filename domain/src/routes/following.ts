// What a change to an assignment means for the routes that it is on.
import type { AssignmentWithStudent } from '../assignments';
import { changedFields, isSameHome } from '../common';
import { pointOf } from '../geo';
import { isOnTheWay, wasVisited } from './legs';
import { isUnfinished, stopFor, updateStop } from './progress';
import { homeOfStudent, skipReasonFor } from './stopList';
import type { Departure, Route, RouteStop } from './types';

function placeUpdate(stop: RouteStop, { student }: AssignmentWithStudent): Partial<RouteStop> {
  if (stop.address !== null) return { homeAddress: student.address };
  if (!wasVisited(stop)) return { ...homeOfStudent(student), withdrawn: false };
  // A family's new address is not where the advocate drove; a pin set at their door is.
  const isSameDoor =
    stop.homeAddress === student.address || isSameHome(stop.homeAddress, student.address);
  return student.pinPlaced && isSameDoor && !stop.withdrawn ? homeOfStudent(student) : {};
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
  const nowhere = { ...homeOfStudent(), address: null, polyline: null, withdrawn: true };
  if (leaving.state === 'pending') {
    return updateStop(route, assignmentId, { ...nowhere, state: 'skipped', skipReason: departure });
  }
  // The next leg's line starts at that home, so it goes too.
  const next = route.stops.find(
    (stop) => stop.order > leaving.order && isOnTheWay(stop) && pointOf(stop),
  );
  const stops = route.stops.map((stop): RouteStop => {
    if (stop === next && isOnTheWay(leaving)) return { ...stop, polyline: null };
    return stop === leaving ? { ...stop, ...nowhere } : stop;
  });
  return { ...route, stops };
}
