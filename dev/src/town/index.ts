// Lantern Falls: a made-up town, three miles across, that is the same every time.
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { Point } from '@porchlight/domain';
import { townLayout } from './layout';
import { TOWN_NAME, townXml } from './osm';
import { townHouses } from './streets';

export interface TownAddress extends Point {
  address: string;
}

/** Every house, street by street. `size` multiplies the town's area. */
export function townAddresses(size = 1): TownAddress[] {
  const layout = townLayout(size);
  return Array.from(townHouses(layout), ({ number, street, zip, at }) => ({
    address: `${number} ${street}, ${TOWN_NAME}, OR ${zip}`,
    ...layout.pointAt(at),
  }));
}

/** Writes the town as an OpenStreetMap extract, and returns the file's path. */
export async function writeTown(folder: string, size = 1): Promise<string> {
  const file = join(folder, 'lantern-falls.osm');
  await mkdir(folder, { recursive: true });
  await pipeline(townXml(townLayout(size)), createWriteStream(file));
  return file;
}
