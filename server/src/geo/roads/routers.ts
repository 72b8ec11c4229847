import type { CoreContext } from '../../context';
import { currentMap, mapFolder } from '../maps';
import type { RoadEngine } from './protocol';
import { createRouter, type Router } from './routerProcess';

export function createRouters(context: CoreContext) {
  const routers = new Map<string, Router & { mapId: string }>();
  let isClosed = false;

  return {
    /** The engine for the map that the district has now, if it has one with roads. */
    async engineFor(districtId: string): Promise<RoadEngine | null> {
      const map = await currentMap(context, districtId);
      if (!map?.hasRoads || isClosed) return null;
      const known = routers.get(districtId);
      if (known?.mapId === map.id) return known;
      const router = { ...createRouter(mapFolder(context, districtId, map.id)), mapId: map.id };
      routers.set(districtId, router);
      await known?.stop();
      return router;
    },
    async close() {
      isClosed = true;
      await Promise.all(Array.from(routers.values(), (router) => router.stop()));
    },
  };
}
