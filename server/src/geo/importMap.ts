import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Bounds, Point } from '@porchlight/domain';
import type { Context } from '../context';
import { AddressBook } from './addresses/addressBook';
import { addressRows } from './extract/addresses';
import { cutTiles } from './extract/cutTiles';
import { isRoad } from './extract/drawings';
import { identifyExtract } from './extract/elements';
import { readExtract, type Shape } from './extract/readExtract';
import { applyImport, assertDistrict, inBatches, removeImport } from './importing';
import type { ImportResult, OnProgress } from './importing';
import { mapFolder } from './maps';
import { buildGraph } from './roads/graph';
import type { GeoImportRow } from './rows';

/** Extracts often hold a few roads from far away, which should not widen the first view. */
const STRAY_SHARE = 0.02;
/** A folder this old belongs to no import that is still running. */
const ABANDONED_AFTER_MS = 24 * 60 * 60_000;

function roadBounds(shapes: Iterable<Shape>): Bounds | null {
  const roads: Point[] = [];
  for (const shape of shapes) if (isRoad(shape)) roads.push(shape.middle);
  const strays = Math.floor(roads.length * STRAY_SHARE);
  const range = (axis: keyof Point) => {
    const sorted = Float64Array.from(roads, (road) => road[axis]).sort();
    return [sorted[strays] ?? 0, sorted.at(-1 - strays) ?? 0] as const;
  };
  const [[south, north], [west, east]] = [range('lat'), range('lng')];
  return roads.length > 0 ? { west, south, east, north } : null;
}

/** Makes it the district's map, in one transaction. */
function publish({ store }: Context, map: GeoImportRow, shapes: Iterable<Shape>) {
  const { districtId, id } = map;
  return store.transaction(async (scoped) => {
    const db = scoped({ districtId });
    const replaced = await db.geoImports.first({ source: 'map' });
    if (replaced) await removeImport(db, replaced.id);
    await db.geoImports.save([map]);
    const book = new AddressBook(map);
    for (const rows of inBatches(addressRows(shapes, book))) await db.addressPoints.save(rows);
    await db.geoNames.save([{ districtId, id, names: book.names }]);
    const addresses = await db.addressPoints.count({ importId: id });
    // Mileage may have been claimed for these, so they keep their straight lines.
    await db.routes.update({ state: 'completed', awaitsRoads: true }, { awaitsRoads: false });
    return { addresses, replacedId: replaced?.id };
  });
}

async function removeOldFolders(districtFolder: string, replacedId?: string): Promise<void> {
  for (const name of await readdir(districtFolder)) {
    const folder = join(districtFolder, name);
    const isAbandoned = Date.now() - (await stat(folder)).mtimeMs > ABANDONED_AFTER_MS;
    if (name === replacedId || isAbandoned) await rm(folder, { recursive: true, force: true });
  }
}

/** Replaces the district's roads, street map and the addresses that came with them. */
export async function importMap(
  context: Context,
  districtId: string,
  file: string,
  onProgress: OnProgress = () => {},
): Promise<ImportResult & { hasRoads: boolean }> {
  await assertDistrict(context, districtId);
  const extract = await identifyExtract(file);
  onProgress('Reading the extract');
  const shapes = await readExtract(extract);
  const bounds = roadBounds(shapes);
  if (!bounds)
    throw new Error(`${file} has no roads in it. It may be incomplete, or of another area.`);

  const map: GeoImportRow = {
    districtId,
    id: randomUUID(),
    source: 'map',
    importedAt: context.now(),
    bounds,
    hasRoads: false,
  };
  const folder = mapFolder(context, districtId, map.id);
  async function prepare() {
    await mkdir(folder, { recursive: true });
    onProgress('Building the road graph and the street map');
    const building = [buildGraph(extract, folder), cutTiles(shapes, folder)] as const;
    // Both must have stopped writing before a failure removes the folder.
    await Promise.allSettled(building);
    [map.hasRoads] = await Promise.all(building);
    if (!map.hasRoads)
      onProgress('Valhalla does not run on this machine, so legs stay straight lines');
    onProgress('Saving addresses');
    return publish(context, map, shapes);
  }
  const { addresses, replacedId } = await prepare().catch(async (error: unknown) => {
    await rm(folder, { recursive: true, force: true });
    throw error;
  });

  const pins = await applyImport(context, map, onProgress);
  await removeOldFolders(dirname(folder), replacedId);
  return { addresses, hasRoads: map.hasRoads, ...pins };
}
