// What a change to an assignment means for the routes that it is on.
import type { AssignmentDetail, AssignmentWithStudent } from '../assignments';
import type { Attempt } from '../attempts';
import { changedFields, dateIn } from '../common';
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

function isMarkedBy(route: Route, { assignmentId, at, byPhone }: Attempt): boolean {
  const stop = stopFor(route, assignmentId);
  return isUnfinished(route) && !byPhone && stop?.arrivedAt === at && !stop.withdrawn;
}

function otherKnockThatDay(attempt: Attempt, { attempts }: AssignmentDetail, timeZone: string) {
  return attempts
    .filter(({ id, voided, byPhone }) => id !== attempt.id && !voided && !byPhone)
    .find(({ at }) => dateIn(timeZone, at) === dateIn(timeZone, attempt.at));
}

/** Nothing but this attempt says that the advocate went to its stop on an unfinished route. */
export const isOnlyKnock = (
  route: Route,
  attempt: Attempt,
  assignment: AssignmentDetail,
  timeZone: string,
) => isMarkedBy(route, attempt) && !otherKnockThatDay(attempt, assignment, timeZone);

/** A stop takes the corrected time of the attempt that marked it, and a void takes the visit back. */
export function followRevision(
  route: Route,
  before: Attempt,
  revised: AssignmentDetail,
  timeZone: string,
): Route {
  if (!isMarkedBy(route, before)) return route;
  const arrival =
    revised.attempts.find(({ id, voided }) => id === before.id && !voided) ??
    otherKnockThatDay(before, revised, timeZone);
  if (arrival?.at === before.at) return route;
  return updateStop(
    route,
    revised.id,
    arrival ? { arrivedAt: arrival.at } : { state: 'pending', arrivedAt: null, doorId: null },
  );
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
