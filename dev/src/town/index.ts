// Lantern Falls: a made-up town, three miles across, that is the same every time.
import { createWriteStream } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { roundPoint, type AddressPoint, type Point } from '@porchlight/domain';
import { addressOf } from '@porchlight/server/geo/extract/addresses';
import { identifyExtract } from '@porchlight/server/geo/extract/elements';
import { readExtract } from '@porchlight/server/geo/extract/readExtract';
import { townLayout } from './layout';
import { TOWN_NAME, townXml } from './osm';
import { townHouses } from './streets';

export interface TownAddress extends Point {
  address: string;
}

function withFullAddress({
  number,
  street,
  city,
  state,
  zip,
  ...point
}: AddressPoint): TownAddress {
  const parts = [`${number} ${street}`, city, `${state} ${zip}`.trim()];
  return { address: parts.filter(Boolean).join(', '), ...roundPoint(point) };
}

/** Every house, street by street. `size` multiplies the town's area. */
export function townPoints(size = 1): AddressPoint[] {
  const layout = townLayout(size);
  return Array.from(townHouses(layout), ({ number, street, zip, at }) => ({
    number: String(number),
    street,
    unit: '',
    city: TOWN_NAME,
    state: 'OR',
    zip,
    ...layout.pointAt(at),
  }));
}

export const townAddresses = (size = 1) => townPoints(size).map(withFullAddress);

/** Writes the town as an OpenStreetMap extract, and returns the file's path. */
export async function writeTown(folder: string, size = 1): Promise<string> {
  const file = join(folder, 'lantern-falls.osm');
  await mkdir(folder, { recursive: true });
  await pipeline(townXml(townLayout(size)), createWriteStream(file));
  return file;
}

export async function extractPoints(file: string): Promise<AddressPoint[]> {
  const shapes = await readExtract(await identifyExtract(file));
  return Array.from(shapes, addressOf)
    .filter((house) => house !== null)
    .filter(({ number }) => /^\d[^;,]*$/.test(number));
}

/** The houses of a real extract, for seeding on it in place of the town. */
export const extractAddresses = async (file: string) =>
  (await extractPoints(file)).map(withFullAddress);
