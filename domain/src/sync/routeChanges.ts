import { refuse } from '../common';
import {
  appendStops,
  arriveAt,
  assertUnfinished,
  editRoute,
  moveRoute,
  newRoute,
  replaceStops,
  skipReasonFor,
  stopFor,
  updateStop,
  type Route,
} from '../routes';
import type { Basis } from './types';
import { assertPlansRoutes, ownRoute, putRoute } from './workingSet';
import type { ChangeHandlers, RouteChangeContext } from './workingSet';

function unchangedRoute(context: RouteChangeContext, payload: Basis & { routeId: string }): Route {
  const route = ownRoute(context, payload.routeId);
  if (!context.isCurrent(payload, route)) throw refuse.staleVersion('route', route);
  return route;
}

export const routeChanges: ChangeHandlers<
  'route' | 'routeDetails' | 'routeState' | 'routeDeletion' | 'stopList' | 'addedStops' | 'stop',
  RouteChangeContext
> = {
  route(context, payload, changeId) {
    assertPlansRoutes(context);
    const id = payload.id ?? changeId;
    if (!context.routes.has(id)) putRoute(context, newRoute({ ...payload, id }, context.user));
  },

  routeDetails(context, payload) {
    putRoute(context, editRoute(unchangedRoute(context, payload), payload));
  },

  routeState(context, { routeId, state, at = context.now }) {
    const route = ownRoute(context, routeId);
    // The advocate's other device got there first, which is what they wanted.
    const isReached = state !== 'draft' && (route.state === state || route.state === 'completed');
    if (context.queued && isReached) return;
    putRoute(context, moveRoute(route, state, at < context.now ? at : context.now));
  },

  routeDeletion(context, { routeId }) {
    const route = ownRoute(context, routeId);
    if (route.state !== 'draft') {
      throw refuse.conflict('route_started', 'Only a draft route can be deleted.', route);
    }
    context.routes.delete(routeId);
  },

  stopList(context, payload) {
    putRoute(context, replaceStops(unchangedRoute(context, payload), payload.stops, context));
  },

  addedStops(context, { routeId, stops }) {
    putRoute(context, appendStops(ownRoute(context, routeId), stops, context));
  },

  stop(context, { routeId, assignmentId, state, arrivedAt = context.now }) {
    const route = ownRoute(context, routeId);
    const stop = stopFor(route, assignmentId);
    if (!stop) throw refuse.notFound('stop');
    const assignment = context.assignments.get(assignmentId);
    const staysSkipped = state === 'pending' && (!assignment || skipReasonFor(assignment));
    if (context.queued && (stop.state === state || stop.state === 'done' || staysSkipped)) return;

    assertUnfinished(route);
    if (stop.state === state) return;
    if (route.state === 'draft' && state !== 'pending') {
      throw refuse.conflict('route_not_started', 'Start the route first.', route);
    }
    if (stop.state === 'done') throw refuse.conflict('stop_done', 'This stop is done.', route);
    if (staysSkipped) throw refuse.conflict('visit_ended', 'This visit is no longer open.', route);
    putRoute(
      context,
      state === 'done'
        ? arriveAt(route, stop, { id: stop.id, at: arrivedAt, doorId: null })
        : updateStop(route, assignmentId, { state, skipReason: null }),
    );
  },
};
