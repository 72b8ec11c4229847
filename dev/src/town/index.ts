// Lantern Falls: a made-up town, three miles across, that is the same every time.
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { roundPoint, type Point } from '@porchlight/domain';
import { addressOf } from '@porchlight/server/geo/extract/addresses';
import { identifyExtract } from '@porchlight/server/geo/extract/elements';
import { readExtract } from '@porchlight/server/geo/extract/readExtract';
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

/** The houses of a real extract, for seeding on it in place of the town. */
export async function extractAddresses(file: string): Promise<TownAddress[]> {
  const shapes = await readExtract(await identifyExtract(file));
  return Array.from(shapes, addressOf)
    .filter((house) => house !== null)
    .filter(({ number }) => /^[\d-]+$/.test(number))
    .map(({ number, street, city, state, zip, ...point }) => ({
      address: [`${number} ${street}`, city, `${state} ${zip}`.trim()].filter(Boolean).join(', '),
      ...roundPoint(point),
    }));
}
