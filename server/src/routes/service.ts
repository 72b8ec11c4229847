import { field, withoutUndefined } from '@porchlight/domain';
import type {
  AssignmentDetail,
  NewChange,
  Page,
  PageRequest,
  Route,
  RouteFilters,
} from '@porchlight/domain';
import { findAssignments } from '../assignments/load';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import { applyNow } from '../sync/batch';
import { findRoutes, getRoute } from './records';

export type RouteQuery = RouteFilters & PageRequest;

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
