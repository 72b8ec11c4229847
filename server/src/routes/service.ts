import { assertMayMove, field, withoutUndefined } from '@porchlight/domain';
import type {
  AssignmentDetail,
  NewChange,
  Page,
  PageRequest,
  Route,
  RouteDetails,
  RouteFilters,
  RouteState,
} from '@porchlight/domain';
import { findAssignments } from '../assignments/load';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import { applyNow } from '../sync/batch';
import { findRoutes, getRoute } from './records';

export type RouteQuery = RouteFilters & PageRequest;
export type RoutePatch = Partial<RouteDetails> & { version?: number; state?: RouteState };

const readCursor = cursorReader(field.date(), field.id());

export async function listRoutes(
  context: Context,
  caller: Caller,
  { cursor, limit, from, to, ...filters }: RouteQuery,
): Promise<Page<Route>> {
  const routes = await findRoutes(
    context.store.scoped(caller.scope),
    { ...filters, date: withoutUndefined({ gte: from, lte: to }) },
    { orderBy: ['date', 'id'], descending: true, after: readCursor(cursor), limit: limit + 1 },
  );
  return pageOf(routes, limit, ({ date, id }) => [date, id]);
}

export async function listRouteAssignments(
  context: Context,
  caller: Caller,
  routeId: string,
): Promise<Page<AssignmentDetail>> {
  const db = context.store.scoped(caller.scope);
  const { stops } = await getRoute(db, routeId);
  const ids = stops.filter(({ withdrawn }) => !withdrawn).map(({ assignmentId }) => assignmentId);
  return { items: await findAssignments(db, { id: { in: ids } }), nextCursor: null };
}

/** Applies the changes as one, and answers with the route that they leave. */
export async function changeRoute(
  context: Context,
  caller: Caller,
  routeId: string,
  ...changes: NewChange[]
): Promise<Route> {
  await applyNow(context, caller, changes);
  return getRoute(context.store.scoped(caller.scope), routeId);
}

export async function patchRoute(
  context: Context,
  caller: Caller,
  routeId: string,
  { state, version, ...details }: RoutePatch,
): Promise<Route> {
  const change = (...changes: NewChange[]) => changeRoute(context, caller, routeId, ...changes);
  const edit: NewChange = { entity: 'routeDetails', payload: { routeId, version, ...details } };
  if (!state) return change(edit);
  const move: NewChange = { entity: 'routeState', payload: { routeId, state } };
  if (Object.keys(details).length === 0) return change(move);

  const stored = await getRoute(context.store.scoped(caller.scope), routeId);
  if (state === stored.state) return change(edit);
  // Checked first, so that a refusal carries the stored copy and not a half-edited one.
  assertMayMove(stored, state);
  return change(edit, move);
}
