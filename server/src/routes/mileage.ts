import { addMonths, compareTrips, mileageCsv } from '@porchlight/domain';
import type { Month, Trip } from '@porchlight/domain';
import { advocateNames } from '../assignments/load';
import type { Caller, Context } from '../context';
import { write } from '../writing/write';

export interface MileageQuery {
  month: Month;
  advocateId?: string;
}

export async function findTrips(
  context: Context,
  { scope }: Caller,
  { month, ...whose }: MileageQuery,
): Promise<Trip[]> {
  const db = context.store.scoped(scope);
  const date = { gte: `${month}-01`, lt: `${addMonths(month, 1)}-01` };
  const rows = await db.trips.find({ ...whose, date });
  const nameOf = await advocateNames(db, rows);
  return rows
    .map(({ districtId, ...trip }) => ({ ...trip, advocateName: nameOf(trip.advocateId) }))
    .sort(compareTrips);
}

export async function exportMileage(
  context: Context,
  caller: Caller,
  query: MileageQuery,
): Promise<string> {
  const trips = await findTrips(context, caller, query);
  await write(context, caller, async ({ audit }) =>
    audit({ action: 'export.mileage', recordId: query.advocateId, fields: Object.keys(query) }),
  );
  return mileageCsv(trips, caller.district.timeZone);
}
