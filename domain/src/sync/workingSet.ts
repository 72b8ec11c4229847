import type { AssignmentDetail } from '../assignments';
import type { Recording } from '../attempts';
import { refuse } from '../common';
import { followAssignment, type Route, type StopSources } from '../routes';
import type { Basis, ChangeEntity, ChangePayloads } from './types';

/** The records that changes act on. The maps are edited in place; the records never are. */
export interface WorkingSet {
  assignments: Map<string, AssignmentDetail>;
  routes: Map<string, Route>;
}

export interface ChangeContext extends WorkingSet, Recording, Omit<StopSources, 'assignments'> {
  /** Whether an edit with this basis was made on the route as it now stands. */
  isCurrent: (basis: Basis, route: Route) => boolean;
}

/** A change to a route only reads assignments. */
export interface RouteChangeContext extends Omit<ChangeContext, 'assignments'> {
  assignments: ReadonlyMap<string, AssignmentDetail>;
}

export type ChangeHandlers<Entity extends ChangeEntity, Context = ChangeContext> = {
  [E in Entity]: (context: Context, payload: ChangePayloads[E], changeId: string) => void;
};

const DEPARTURE_MESSAGES = {
  moved: 'This assignment was given to another advocate.',
  deleted: 'A coordinator deleted this assignment.',
};

export function heldAssignment(context: ChangeContext, id: string): AssignmentDetail {
  const assignment = context.assignments.get(id);
  if (assignment) return assignment;
  const departure = context.departureOf(id);
  throw departure
    ? refuse.conflict(`assignment_${departure}`, DEPARTURE_MESSAGES[departure])
    : refuse.notFound('assignment');
}

export function assertPlansRoutes({ user }: RouteChangeContext): void {
  if (user.role !== 'advocate') throw refuse.wrongRole('Only advocates can change routes.');
}

export function ownRoute(context: RouteChangeContext, id: string): Route {
  assertPlansRoutes(context);
  const route = context.routes.get(id);
  if (route?.advocateId !== context.user.id) throw refuse.notFound('route');
  return route;
}

export function putRoute({ routes }: Pick<WorkingSet, 'routes'>, route: Route): void {
  routes.set(route.id, route);
}

export function putAssignment(work: WorkingSet, assignment: AssignmentDetail): void {
  work.assignments.set(assignment.id, assignment);
  for (const route of work.routes.values()) {
    if (route.advocateId !== assignment.advocateId) continue;
    putRoute(work, followAssignment(route, assignment));
  }
}
