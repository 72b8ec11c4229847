import { approximateHops, isUnfinished, refuse, tripsOf, type Route } from '@porchlight/domain';
import { advocateNames } from '../assignments/load';
import type { Ordering, Tables, Where } from '../store/types';
import type { RemovalRow } from '../sync/rows';
import type { AnyWriting } from '../writing/write';
import type { RouteRow } from './rows';

export async function toRoutes(db: Tables, rows: RouteRow[]): Promise<Route[]> {
  const nameOf = await advocateNames(db, rows);
  return rows.map(({ assignmentIds, awaitsRoads, stamp, ...route }) => ({
    ...route,
    advocateName: nameOf(route.advocateId),
  }));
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

/** Writes the routes with their trips. Returns the ids of those that await roads. */
export async function storeRoutes(
  { db, stamp, timeZone }: Pick<AnyWriting, 'db' | 'stamp' | 'timeZone'>,
  routes: Route[],
  awaitsRoads: (route: Route) => boolean,
): Promise<string[]> {
  const rows = routes.map((route): RouteRow => {
    const { advocateName, ...stored } = route;
    const assignmentIds = route.stops.map(({ assignmentId }) => assignmentId);
    return { ...stored, assignmentIds, awaitsRoads: awaitsRoads(route), stamp };
  });
  await db.routes.save(rows);
  await db.trips.remove({ routeId: { in: routes.map(({ id }) => id) } });
  await db.trips.save(
    routes.flatMap((route) =>
      tripsOf(route, timeZone).map(({ advocateName, ...trip }) => ({
        ...trip,
        districtId: route.districtId,
      })),
    ),
  );
  return rows.filter((row) => row.awaitsRoads).map(({ id }) => id);
}

const hasStraightLines = (route: Route) => approximateHops(route).length > 0;

/** Returns the ids of those that have straight lines for the router to replace. */
export async function saveRoutes(writing: AnyWriting, routes: Route[]): Promise<string[]> {
  // A route that was completed with straight lines keeps them, whatever map has come since.
  const completedIds = routes.filter((route) => !isUnfinished(route)).map(({ id }) => id);
  const settled = await findRoutes(writing.db, {
    id: { in: completedIds },
    state: 'completed',
    awaitsRoads: false,
  });
  const keptStraight = new Set(settled.filter(hasStraightLines).map(({ id }) => id));
  return storeRoutes(
    writing,
    routes,
    (route) => !keptStraight.has(route.id) && hasStraightLines(route),
  );
}

export async function deleteRoutes({ db, stamp }: AnyWriting, routes: Route[]): Promise<void> {
  const ids = { in: routes.map(({ id }) => id) };
  await db.trips.remove({ routeId: ids });
  await db.routes.remove({ id: ids });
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
