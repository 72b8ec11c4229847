import { join } from 'node:path';
import type { Context } from '@porchlight/server/context';
import { importMap } from '@porchlight/server/geo/importMap';
import { describeMap } from '@porchlight/server/geo/maps';
import { extractAddresses, townAddresses, writeTown } from '../town';
import type { Home } from './students';

/** Passes a real extract, or else the generated town, through the real importer. */
export async function seedMap(
  context: Context,
  districtId: string,
  mapFile?: string,
): Promise<Home[]> {
  const file = mapFile ?? (await writeTown(join(context.settings.dataDir, `town-${districtId}`)));
  await importMap(context, districtId, file);
  const map = await describeMap(context, districtId);
  if (!mapFile || !map) return townAddresses();
  // A real extract can hold a few strays from far away.
  const { west, south, east, north } = map.bounds;
  return (await extractAddresses(mapFile)).filter(
    ({ lat, lng }) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}
