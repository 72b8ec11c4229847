import type { User } from '../accounts';
import { compareText, refuse, withoutUndefined, type Instant } from '../common';
import { measureRoute } from './legs';
import { ROUTE_STATE_LABELS } from './types';
import type { Route, RouteDetails, RouteInput, RouteState, RouteStop } from './types';

const NEXT_STATE: Record<RouteState, RouteState | null> = {
  draft: 'in_progress',
  in_progress: 'completed',
  completed: null,
};

export const isUnfinished = ({ state }: Pick<Route, 'state'>) => state !== 'completed';

export const pendingStops = ({ stops }: Route) => stops.filter(({ state }) => state === 'pending');

export const stopFor = ({ stops }: Route, assignmentId: string) =>
  stops.find((stop) => stop.assignmentId === assignmentId);

/** The latest route in progress on which this visit is still to be made. */
export function routeUnderWayTo(assignmentId: string, routes: Iterable<Route>): Route | undefined {
  return [...routes]
    .filter(({ state }) => state === 'in_progress')
    .sort((a, b) => compareText(b.date, a.date))
    .find((route) => stopFor(route, assignmentId)?.state === 'pending');
}

export function newRoute({ id, name, date }: Required<RouteInput>, advocate: User): Route {
  return {
    id,
    districtId: advocate.districtId,
    advocateId: advocate.id,
    advocateName: advocate.name,
    name,
    date,
    start: null,
    end: null,
    state: 'draft',
    stops: [],
    totalMeters: 0,
    totalSeconds: 0,
    drivenToEnd: null,
    completedAt: null,
    version: 1,
  };
}

export function assertUnfinished(route: Route): void {
  if (!isUnfinished(route)) {
    throw refuse.conflict('route_completed', 'A completed route cannot be changed.', route);
  }
}

export function editRoute(route: Route, { name, date, start, end }: Partial<RouteDetails>): Route {
  assertUnfinished(route);
  const details = withoutUndefined<Partial<RouteDetails>>({ name, date, start, end });
  return measureRoute({ ...route, ...details, version: route.version + 1 }, route);
}

/** Why the route cannot go to that state, or null when it can. */
export function obstacleTo(route: Route, state: RouteState): string | null {
  if (NEXT_STATE[route.state] !== state) {
    return `A route cannot go from ${ROUTE_STATE_LABELS[route.state]} to ${ROUTE_STATE_LABELS[state]}.`;
  }
  if (state === 'in_progress' && route.stops.length === 0) return 'Add a stop before you start.';
  if (state === 'completed' && pendingStops(route).length > 0) {
    return 'Mark every stop done or skipped first.';
  }
  return null;
}

export function assertMayMove(route: Route, state: RouteState): void {
  const obstacle = obstacleTo(route, state);
  if (obstacle) throw refuse.conflict('route_state', obstacle, route);
}

export function moveRoute(route: Route, state: RouteState, at: Instant): Route {
  assertMayMove(route, state);
  return { ...route, state, completedAt: state === 'completed' ? at : null };
}

export function updateStop(route: Route, assignmentId: string, update: Partial<RouteStop>): Route {
  const stops = route.stops.map((stop) =>
    stop.assignmentId === assignmentId ? { ...stop, ...update } : stop,
  );
  return measureRoute({ ...route, stops }, route);
}
