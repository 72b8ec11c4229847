import { randomUUID } from 'node:crypto';
import { closeSync, openSync, readSync } from 'node:fs';
import { countOf, readAddressFile, type Problem } from '@porchlight/domain';
import type { Context } from '../context';
import type { Tables } from '../store/types';
import { AddressBook } from './addresses/addressBook';
import { applyImport, assertDistrict, inBatches, removeImport } from './importing';
import type { ImportResult, OnProgress } from './importing';
import type { AddressPointRow, GeoImportRow } from './rows';

const SLICE_BYTES = 128 * 1024;
const PROBLEMS_LISTED = 10;
const PROGRESS_EVERY = 100_000;
/** A file that starts with this many unusable rows is refused without reading the rest. */
const HOPELESS_ROWS = 50_000;

interface SkippedRows {
  skippedRows: number;
  /** The first few. */
  problems: Problem[];
}

function* slicesOf(file: string): Generator<Uint8Array> {
  const descriptor = openSync(file, 'r');
  const slice = new Uint8Array(SLICE_BYTES);
  try {
    for (let length; (length = readSync(descriptor, slice)) > 0;) yield slice.subarray(0, length);
  } finally {
    closeSync(descriptor);
  }
}

function* rowsIn(file: string, book: AddressBook, skipped: SkippedRows, onProgress: OnProgress) {
  let isUsable = false;
  for (const { addresses, problems } of readAddressFile(slicesOf(file))) {
    skipped.skippedRows += problems.length;
    skipped.problems = [...skipped.problems, ...problems].slice(0, PROBLEMS_LISTED);
    const [first] = addresses;
    // This shows at a glance whether the columns were understood.
    if (first && !isUsable) onProgress(`Reading addresses such as ${first.number} ${first.street}`);
    isUsable ||= addresses.length > 0;
    if (!isUsable && skipped.skippedRows > HOPELESS_ROWS) break;
    yield* addresses.flatMap((address) => book.rowsFor(address));
  }
  if (isUsable) return;
  const cause = skipped.problems.slice(0, 1).map(({ line, message }) => `Line ${line}: ${message}`);
  throw new Error([`${file} has no address that can be used.`, ...cause].join(' '));
}

/** A newer file corrects the houses that it shares with an earlier one. */
async function removeCorrected(db: Tables, earlierIds: string[], rows: AddressPointRow[]) {
  const house = ({ key, zip, city }: AddressPointRow) => `${key}|${zip || city}`;
  const houses = new Set(rows.map(house));
  const alike = await db.addressPoints.find({
    importId: { in: earlierIds },
    key: { in: rows.map(({ key }) => key) },
  });
  await db.addressPoints.remove({
    id: { in: alike.filter((row) => houses.has(house(row))).map(({ id }) => id) },
  });
}

/** Adds a file's address points, all or none. They stay when the map is replaced. */
export async function importAddresses(
  context: Context,
  districtId: string,
  file: string,
  onProgress: OnProgress = () => {},
): Promise<ImportResult & SkippedRows> {
  await assertDistrict(context, districtId);
  const added: GeoImportRow = {
    districtId,
    id: randomUUID(),
    source: 'addresses',
    importedAt: context.now(),
    bounds: null,
    hasRoads: false,
  };
  const book = new AddressBook(added);
  const skipped: SkippedRows = { skippedRows: 0, problems: [] };
  let addresses = 0;

  await context.store.transaction(async (scoped) => {
    const db = scoped({ districtId });
    const earlierIds = (await db.geoImports.find({ source: 'addresses' })).map(({ id }) => id);
    await db.geoImports.save([added]);
    for (const rows of inBatches(rowsIn(file, book, skipped, onProgress))) {
      await removeCorrected(db, earlierIds, rows);
      await db.addressPoints.save(rows);
      addresses += rows.length;
      if (addresses % PROGRESS_EVERY === 0)
        onProgress(`Read ${countOf(addresses, 'address', 'addresses')}`);
    }
    await db.geoNames.save([{ districtId, id: added.id, names: book.names }]);
    for (const id of earlierIds) {
      if (!(await db.addressPoints.first({ importId: id }))) await removeImport(db, id);
    }
  });
  return { addresses, ...skipped, ...(await applyImport(context, added, onProgress)) };
}
