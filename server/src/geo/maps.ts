// A map's files lie in a folder named by its id, and the database says which map is current. So an
// import becomes visible to every server in one step, or not at all.
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { refuse, type DistrictMap } from '@porchlight/domain';
import type { CoreContext } from '../context';

export interface Tile {
  z: number;
  x: number;
  y: number;
}

export const mapFolder = ({ settings }: CoreContext, districtId: string, mapId: string) =>
  join(settings.dataDir, 'maps', districtId, mapId);

export const tileFile = (folder: string, { z, x, y }: Tile) =>
  join(folder, 'tiles', `${z}`, `${x}-${y}.pbf.gz`);

export const currentMap = ({ store }: CoreContext, districtId: string) =>
  store.scoped({ districtId }).geoImports.first({ source: 'map' });

export async function describeMap(
  context: CoreContext,
  districtId: string,
): Promise<DistrictMap | null> {
  const map = await currentMap(context, districtId);
  return map?.bounds ? { id: map.id, bounds: map.bounds } : null;
}

/** A vector tile, compressed with gzip. */
export function readTile(context: CoreContext, districtId: string, mapId: string, tile: Tile) {
  return readFile(tileFile(mapFolder(context, districtId, mapId), tile)).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'ENOENT' ? refuse.notFound('tile') : error;
    },
  );
}
