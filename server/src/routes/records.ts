import {
  approximateHops,
  byId,
  isUnfinished,
  refuse,
  visitedStops,
  type Route,
} from '@porchlight/domain';
import { advocateNames } from '../assignments/load';
import type { Ordering, Tables, Where } from '../store/types';
import type { RemovalRow } from '../sync/rows';
import type { AnyWriting } from '../writing/write';
import type { RouteRow } from './rows';

export async function toRoutes(db: Tables, rows: RouteRow[]): Promise<Route[]> {
  const nameOf = await advocateNames(db, rows);
  return rows.map(
    ({ assignmentIds, awaitsRoads, firstArrivalAt, lastArrivalAt, stamp, ...route }) => ({
      ...route,
      advocateName: nameOf(route.advocateId),
    }),
  );
}

export async function findRoutes(
  db: Tables,
  where: Where<RouteRow>,
  ordering?: Ordering<RouteRow>,
) {
  return toRoutes(db, await db.routes.find(where, ordering));
}

export async function getRoute(db: Tables, id: string): Promise<Route> {
  const [route] = await findRoutes(db, { id });
  if (!route) throw refuse.notFound('route');
  return route;
}

export function toRouteRow(route: Route, stamp: number): RouteRow {
  const { advocateName, ...stored } = route;
  const visited = visitedStops(route);
  return {
    ...stored,
    assignmentIds: route.stops.map(({ assignmentId }) => assignmentId),
    awaitsRoads: approximateHops(route).length > 0,
    firstArrivalAt: visited[0]?.arrivedAt ?? null,
    lastArrivalAt: visited.at(-1)?.arrivedAt ?? null,
    stamp,
  };
}

/** Returns the ids of those that have straight lines for the router to replace. */
export async function saveRoutes({ db, stamp }: AnyWriting, routes: Route[]): Promise<string[]> {
  // A completed route is saved again when a stop is withdrawn, and its miles must not change then.
  const completedIds = routes.filter((route) => !isUnfinished(route)).map(({ id }) => id);
  const settled = byId(
    await db.routes.find({ id: { in: completedIds }, state: 'completed', awaitsRoads: false }),
  );
  const rows = routes.map((route) => ({
    ...toRouteRow(route, stamp),
    ...(settled.has(route.id) && { awaitsRoads: false }),
  }));
  await db.routes.save(rows);
  return rows.filter(({ awaitsRoads }) => awaitsRoads).map(({ id }) => id);
}

export async function deleteRoutes({ db, stamp }: AnyWriting, routes: Route[]): Promise<void> {
  await db.routes.remove({ id: { in: routes.map(({ id }) => id) } });
  await db.removals.save(routes.map((route) => removalOfRoute(route, stamp)));
}

export function removalOfRoute({ districtId, advocateId, id }: Route, stamp: number): RemovalRow {
  return {
    districtId,
    advocateId,
    id,
    kind: 'routes',
    departure: 'deleted',
    studentId: null,
    stamp,
  };
}
