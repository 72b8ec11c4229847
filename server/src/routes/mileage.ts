import { addMonths, byId, compareTrips, instantAt, mileageCsv, tripsIn } from '@porchlight/domain';
import type { Month, Trip } from '@porchlight/domain';
import type { Caller, Context } from '../context';
import { write } from '../writing/write';
import { toRoutes } from './records';

export interface MileageQuery {
  month: Month;
  advocateId?: string;
}

// Routes carry the shapes of their roads, so a large team's month is not read at once.
const ROUTES_AT_A_TIME = 500;

export async function findTrips(
  context: Context,
  { scope, district: { timeZone } }: Caller,
  { month, ...whose }: MileageQuery,
): Promise<Trip[]> {
  const db = context.store.scoped(scope);
  const startOf = (which: Month) => instantAt(timeZone, `${which}-01T00:00`);
  const driven = {
    ...whose,
    lastArrivalAt: { gte: startOf(month) },
    firstArrivalAt: { lt: startOf(addMonths(month, 1)) },
  };
  const trips: Trip[] = [];
  let after: string[] | undefined;
  do {
    const rows = await db.routes.find(driven, {
      orderBy: ['lastArrivalAt', 'id'],
      after,
      limit: ROUTES_AT_A_TIME,
    });
    trips.push(...tripsIn(month, await toRoutes(db, rows), timeZone));
    const last = rows[ROUTES_AT_A_TIME - 1];
    after = last?.lastArrivalAt ? [last.lastArrivalAt, last.id] : undefined;
  } while (after);
  // A route that is being driven right now can turn up on two pages.
  return [...byId(trips).values()].sort(compareTrips);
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
