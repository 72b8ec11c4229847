import { approximateHops, inChunks, measureRoute, type Leg } from '@porchlight/domain';
import type { Context, CoreContext } from '../../context';
import { findRoutes, storeRoutes, toRoutes } from '../../routes/records';
import { EVERY_DISTRICT } from '../../store/types';
import { write } from '../../writing/write';
import type { RoadEngine } from './protocol';

const ROUTES_AT_A_TIME = 5;
const ROUTES_PER_RETRY = 100;

async function measureSome(
  context: CoreContext,
  engine: RoadEngine,
  districtId: string,
  ids: string[],
) {
  const scope = { districtId };
  const tables = context.store.scoped(scope);
  const waiting = { id: { in: ids }, awaitsRoads: true };
  const rows = await tables.routes.find(waiting);
  const hops = (await toRoutes(tables, rows)).flatMap(approximateHops);
  const legs = hops.length > 0 ? await engine.legs(hops) : [];
  const asked = new Set(hops.map(({ key }) => key));
  const roads = new Map(
    hops.flatMap(({ key }, index): [string, Leg][] => {
      const leg = legs[index];
      return leg ? [[key, leg]] : [];
    }),
  );

  if (roads.size === 0) {
    for (const { id, stamp } of rows)
      await tables.routes.update({ id, stamp }, { awaitsRoads: false });
    return;
  }
  await write(context, { user: null, scope }, async (writing) => {
    // Read again: a route may have changed while the router worked, and then waits on.
    const routes = await findRoutes(writing.db, waiting);
    for (const { id } of routes) writing.audit({ action: 'route.measure', recordId: id });
    await storeRoutes(
      writing,
      routes.map((route) => measureRoute(route, route, roads)),
      (route) => approximateHops(route).some(({ key }) => !asked.has(key)),
    );
  });
}

/** Stores road legs for those of the routes that wait for them. If the engine fails, they wait on. */
export async function measureRoutes(
  context: CoreContext,
  engine: RoadEngine,
  districtId: string,
  routeIds: string[],
): Promise<void> {
  for (const ids of inChunks(routeIds, ROUTES_AT_A_TIME))
    await measureSome(context, engine, districtId, ids);
}

export async function retryWaitingRoutes({ store, geo }: Context): Promise<void> {
  const maps = await store.scoped(EVERY_DISTRICT).geoImports.find({ hasRoads: true });
  for (const { districtId } of maps) {
    const routes = await store
      .scoped({ districtId })
      .routes.find({ awaitsRoads: true }, { limit: ROUTES_PER_RETRY });
    await geo.addRoadLegs(
      districtId,
      routes.map(({ id }) => id),
    );
  }
}
