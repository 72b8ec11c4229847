import { randomUUID } from 'node:crypto';
import {
  addDays,
  groupBy,
  instantAt,
  planStopOrder,
  pointOf,
  straightTable,
} from '@porchlight/domain';
import type { AssignmentDetail, NewChange, PlainDate, Point, User } from '@porchlight/domain';
import { scopeOf, type Context } from '@porchlight/server/context';
import { applyNow } from '@porchlight/server/sync/batch';
import { makeOutcome } from './casework';
import type { Chance } from './chance';

const ROUNDS = [
  { name: 'Riverside round', daysFromToday: -2, stops: 5, visited: 5 },
  { name: 'Morning round', daysFromToday: 0, stops: 7, visited: 2 },
  { name: 'North side', daysFromToday: 1, stops: 4, visited: 0 },
];

const MS_A_STOP = 25 * 60_000;
const MS_A_DAY = 24 * 60 * 60_000;

interface Driver {
  advocate: User;
  /** Open visits with pins. */
  visits: AssignmentDetail[];
  office: Point;
  today: PlainDate;
}

/** A completed route, one in progress and a draft, made by the changes that a device would send. */
export async function seedRoutes(
  context: Context,
  chance: Chance,
  { advocate, visits, office, today }: Driver,
) {
  const scope = scopeOf(advocate);
  const district = await context.store.scoped(scope).districts.first({});
  if (!district) throw new Error('The district must exist before its routes.');
  const start = { lat: office.lat, lng: office.lng, label: 'District office' };
  // Siblings are left for whoever tries the demo to plan.
  const unplanned = [...groupBy(visits, ({ student }) => student.address).values()]
    .filter((household) => household.length === 1)
    .flat();

  for (const { name, daysFromToday, stops, visited } of ROUNDS) {
    const chosen = unplanned.splice(0, stops);
    const order = planStopOrder(
      straightTable([start, ...chosen.flatMap(({ student }) => pointOf(student) ?? [])]),
    );
    const ordered = order.flatMap((index) => chosen[index - 1] ?? []);
    const routeId = randomUUID();
    const date = addDays(today, daysFromToday);
    const midnight = Date.parse(instantAt(district.timeZone, `${date}T00:00`));
    const endedAt = Date.parse(context.now()) + Math.min(daysFromToday, 0) * MS_A_DAY;
    // Seeded just after midnight, a round is hurried so that its stops stay on its own day.
    const pace = Math.min(MS_A_STOP, Math.max(0, endedAt - midnight) / stops);
    const timeOf = (stop: number) => new Date(endedAt - (visited - stop) * pace).toISOString();

    const changes: NewChange[] = [
      { entity: 'route', payload: { id: routeId, name, date } },
      { entity: 'routeDetails', payload: { routeId, version: 1, start, end: start } },
      {
        entity: 'addedStops',
        payload: { routeId, stops: ordered.map(({ id }) => ({ assignmentId: id })) },
      },
    ];
    if (visited > 0)
      changes.push({ entity: 'routeState', payload: { routeId, state: 'in_progress' } });
    ordered.slice(0, visited).forEach((visit, stop) => {
      const outcome = makeOutcome(chance, visit, timeOf(stop), stop % 2 === 0);
      changes.push({ entity: 'attempt', payload: { ...outcome, assignmentId: visit.id, routeId } });
    });
    if (visited === stops)
      changes.push({ entity: 'routeState', payload: { routeId, state: 'completed' } });

    const caller = { user: advocate, district, scope, sessionId: randomUUID(), lastSyncAt: null };
    await applyNow({ ...context, now: () => timeOf(visited) }, caller, changes);
  }
}
