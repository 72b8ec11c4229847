import { byId, measureRoute, unique, type Route, type RouteStop } from '@porchlight/domain';
import type { Context } from '../context';
import { findRoutes, saveRoutes } from '../routes/records';
import { toStudent } from '../students/rows';
import { saveStudents } from '../students/save';
import { write } from '../writing/write';

const STUDENTS_PER_WRITE = 250;

async function pinStudents(
  context: Context,
  districtId: string,
  students: { id: string; address: string }[],
) {
  const pins = await context.geo.locate(
    districtId,
    students.map(({ address }) => address),
  );
  const found = byId(
    students.flatMap(({ id, address }, index) =>
      pins[index] ? [{ id, address, pin: pins[index] }] : [],
    ),
  );
  if (found.size === 0) return 0;
  return write(context, { user: null, scope: { districtId } }, async (writing) => {
    // Read again: somebody may have changed an address or placed a pin meanwhile.
    const rows = await writing.db.students.find({ id: { in: [...found.keys()] } });
    const pinned = rows
      .filter(({ id, address, lat }) => lat === null && address === found.get(id)?.address)
      .map((row) => ({ ...toStudent(row), ...found.get(row.id)?.pin }));
    await saveStudents(writing, pinned);
    writing.audit({ action: 'students.locate', fields: ['lat', 'lng'] });
    return pinned.length;
  });
}

/** Looks for every student who has no pin, and returns how many were found. */
export async function locateStudents(context: Context, districtId: string): Promise<number> {
  const { students } = context.store.scoped({ districtId });
  let located = 0;
  for (let after: string[] | undefined; ;) {
    const page = await students.find(
      { lat: null },
      { orderBy: ['id'], after, limit: STUDENTS_PER_WRITE },
    );
    if (page.length === 0) return located;
    located += await pinStudents(context, districtId, page);
    after = page.slice(-1).map(({ id }) => id);
  }
}

const unlocatedAddress = ({ address, lat }: RouteStop) =>
  address && lat === null ? [address] : [];

/** The same for the stops of unfinished routes that have an address of their own. */
export async function locateStops(context: Context, districtId: string): Promise<void> {
  const scope = { districtId };
  const unfinished = { state: { not: 'completed' as const } };
  const routes = await context.store.scoped(scope).routes.find(unfinished);
  const addresses = unique(routes.flatMap(({ stops }) => stops.flatMap(unlocatedAddress)));
  const pins = await context.geo.locate(districtId, addresses);
  if (!pins.some(Boolean)) return;

  const pinFor = (stop: RouteStop) => pins[addresses.indexOf(unlocatedAddress(stop)[0] ?? '')];
  const pinned = (route: Route) =>
    measureRoute(
      { ...route, stops: route.stops.map((stop) => ({ ...stop, ...pinFor(stop) })) },
      route,
    );
  await write(context, { user: null, scope }, async (writing) => {
    const waiting = (await findRoutes(writing.db, unfinished)).filter(({ stops }) =>
      stops.some(pinFor),
    );
    await saveRoutes(writing, waiting.map(pinned));
    for (const { id } of waiting) writing.audit({ action: 'route.measure', recordId: id });
  });
}
