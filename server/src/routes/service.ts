import { field, withoutUndefined } from '@porchlight/domain';
import type {
  NewChange,
  Page,
  PageRequest,
  PlainDate,
  Route,
  RouteState,
} from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { cursorReader, pageOf } from '../http/paging';
import { applyNow } from '../sync/batch';
import { findRoutes, getRoute } from './records';

export interface RouteQuery extends PageRequest {
  advocateId?: string;
  state?: RouteState;
  from?: PlainDate;
  to?: PlainDate;
}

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
