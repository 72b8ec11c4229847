// The steps that importing a map and importing addresses have in common.
import type { Context } from '../context';
import type { Tables } from '../store/types';
import { write } from '../writing/write';
import { locateStops, locateStudents } from './missingPins';
import type { AddressPointRow, GeoImportRow } from './rows';

const POINTS_PER_STATEMENT = 5000;

export type OnProgress = (step: string) => void;

export type ImportSource = Pick<GeoImportRow, 'districtId' | 'id' | 'source'>;

export interface ImportResult {
  addresses: number;
  students: number;
  studentsWithPin: number;
  /** Those who had no pin before this import. */
  studentsLocated: number;
}

export async function assertDistrict({ store }: Context, districtId: string): Promise<void> {
  if (!(await store.scoped({ districtId }).districts.first({}))) {
    throw new Error(`There is no district with the id ${districtId}.`);
  }
}

export function* inBatches(rows: Iterable<AddressPointRow>): Generator<AddressPointRow[]> {
  const batch: AddressPointRow[] = [];
  for (const row of rows) if (batch.push(row) === POINTS_PER_STATEMENT) yield batch.splice(0);
  yield batch;
}

export async function removeImport(db: Tables, id: string): Promise<void> {
  await db.addressPoints.remove({ importId: id });
  await db.geoNames.remove({ id });
  await db.geoImports.remove({ id });
}

/** Gives pins to the students who have none, and then roads to the routes that are not completed. */
export async function applyImport(
  context: Context,
  { districtId, id, source }: ImportSource,
  onProgress: OnProgress,
): Promise<Omit<ImportResult, 'addresses'>> {
  const { students } = context.store.scoped({ districtId });
  onProgress('Locating the students who have no pin');
  const studentsLocated = await locateStudents(context, districtId);
  await locateStops(context, districtId);

  onProgress('Measuring unfinished routes');
  const unfinished = await write(
    context,
    { user: null, scope: { districtId } },
    ({ db, audit }) => {
      audit({ action: `${source}.import`, recordId: id });
      return db.routes.update({ state: { not: 'completed' } }, { awaitsRoads: true });
    },
  );
  await context.geo.addRoadLegs(
    districtId,
    unfinished.map((route) => route.id),
  );
  await context.geo.settle();
  return {
    students: await students.count({}),
    studentsWithPin: await students.count({ lat: { not: null } }),
    studentsLocated,
  };
}
