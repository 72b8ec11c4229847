import { randomUUID } from 'node:crypto';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import type { Bounds, Point } from '@porchlight/domain';
import type { Context } from '../context';
import { AddressBook } from './addresses/addressBook';
import { addressRows } from './extract/addresses';
import { cutTiles } from './extract/cutTiles';
import { isRoad } from './extract/drawings';
import { identifyExtract, type Extract } from './extract/elements';
import { readExtract, type Shape } from './extract/readExtract';
import { applyImport, assertDistrict, inBatches, removeImport } from './importing';
import type { ImportResult, ImportSource, OnProgress } from './importing';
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

/** Saves the addresses while the files are built, and makes it the district's map once they are. */
function publish(
  { store }: Context,
  map: Omit<GeoImportRow, 'hasRoads'>,
  shapes: Iterable<Shape>,
  files: { graph: Promise<boolean>; tiles: Promise<void> },
) {
  const { districtId, id } = map;
  return store.transaction(async (scoped) => {
    const db = scoped({ districtId });
    const replaced = await db.geoImports.first({ source: 'map' });
    if (replaced) await removeImport(db, replaced.id);
    await db.geoImports.save([{ ...map, hasRoads: false }]);
    const book = new AddressBook(map);
    for (const rows of inBatches(addressRows(shapes, book))) await db.addressPoints.save(rows);
    await db.geoNames.save([{ districtId, id, names: book.names }]);
    const addresses = await db.addressPoints.count({ importId: id });
    const [hasRoads] = await Promise.all([files.graph, files.tiles]);
    await db.geoImports.update({ id }, { hasRoads });
    // Mileage may have been claimed for these, so they keep their straight lines.
    await db.routes.update({ state: 'completed', awaitsRoads: true }, { awaitsRoads: false });
    return { addresses, hasRoads, replacedId: replaced?.id };
  });
}

/** Valhalla, this process and PostgreSQL all work at once. A failure leaves nothing behind. */
async function buildMap(
  context: Context,
  source: ImportSource,
  extract: Extract,
  onProgress: OnProgress,
) {
  const folder = mapFolder(context, source.districtId, source.id);
  await mkdir(folder, { recursive: true });
  const builder = new AbortController();
  const graph = buildGraph(extract, folder, builder.signal);
  let writing: Promise<unknown> = Promise.allSettled([graph]);
  try {
    onProgress('Reading the extract');
    const shapes = await readExtract(extract);
    const bounds = roadBounds(shapes);
    if (!bounds) {
      throw new Error(
        `${extract.file} has no roads in it. It may be incomplete, or of another area.`,
      );
    }
    onProgress('Building the roads, the street map and the addresses');
    const tiles = cutTiles(shapes, folder);
    writing = Promise.allSettled([graph, tiles]);
    const map = { ...source, bounds, importedAt: context.now() };
    return await publish(context, map, shapes, { graph, tiles });
  } catch (error) {
    builder.abort();
    await writing;
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
    throw error;
  }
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
  const source: ImportSource = { districtId, id: randomUUID(), source: 'map' };
  const { replacedId, ...built } = await buildMap(context, source, extract, onProgress);
  if (!built.hasRoads) {
    onProgress('Valhalla does not run on this machine, so legs stay straight lines');
  }
  const pins = await applyImport(context, source, onProgress);
  await removeOldFolders(dirname(mapFolder(context, districtId, source.id)), replacedId);
  return { ...built, ...pins };
}
