import {
  applyChange,
  approximateHops,
  byId,
  haversineMeters,
  measureRoute,
  straightTable,
  toCreateRoute,
  visitIdsOf,
} from '../src';

export const TODAY = '2025-03-12';
export const ZONE = 'America/Los_Angeles';
const DEGREES_A_MILE = 0.014473;
export const NO_ANSWER = { contactMade: false, result: 'no_answer', notes: '', followUp: false };

export const milesNorth = (miles) =>
  miles === null ? { lat: null, lng: null } : { lat: 38 + miles * DEGREES_A_MILE, lng: -121 };
export const asTheCrowFlies = async (points) => ({
  meters: straightTable(points),
  approximate: true,
});
export const stopsFor = (ids) => [...ids].map((assignmentId) => ({ assignmentId }));

/** Every road is twice as long as the straight line. */
export function onRoads(route) {
  const roadOf = ({ from, to }) => ({
    meters: 2 * Math.round(haversineMeters(from, to)),
    seconds: 60,
    approximate: false,
    polyline: 'shape',
  });
  return measureRoute(
    route,
    route,
    new Map(approximateHops(route).map((hop) => [hop.key, roadOf(hop)])),
  );
}

/** An open home visit, that many miles up one straight road. */
export function visit(id, miles, { student = {}, ...fields } = {}) {
  return {
    id,
    studentId: id,
    advocateId: 'avery',
    type: 'home_visit',
    status: 'assigned',
    dueDate: TODAY,
    createdAt: '2025-03-01T00:00:00.000Z',
    attempts: [],
    statusChanges: [],
    ...fields,
    student: {
      id,
      studentNumber: id,
      firstName: id,
      lastName: 'Example',
      address: `${id} Sample Street`,
      pinPlaced: false,
      contacts: [],
      safetyNote: null,
      ...milesNorth(miles),
      ...student,
    },
  };
}

/** An advocate's working set with one route, to which changes are applied as a device would. */
export function sampleDay(all, onRoute = all.map(({ id }) => id)) {
  const context = {
    assignments: byId(all),
    routes: new Map(),
    user: { id: 'avery', name: 'Avery Sample', role: 'advocate', districtId: 'district' },
    now: `${TODAY}T23:00:00.000Z`,
    timeZone: ZONE,
    queued: false,
    locate: () => milesNorth(9),
    departureOf: () => null,
    isCurrent: () => true,
  };
  let minute = 0;
  const day = {
    context,
    visits: context.assignments,
    get route() {
      return context.routes.get('route');
    },
    get order() {
      return visitIdsOf(day.route.stops).join('');
    },
    save(changes) {
      for (const change of changes) {
        applyChange(context, { id: 'change', ...change });
      }
      return day;
    },
    change: (entity, payload) => day.save([{ entity, payload: { routeId: 'route', ...payload } }]),
    start: () => day.change('routeState', { state: 'in_progress' }),
    skip: (assignmentId) => day.change('stop', { assignmentId, state: 'skipped' }),
    /** Each id is one letter; several arrive together. */
    arrive(ids, at = new Date(Date.parse(`${TODAY}T17:00Z`) + ++minute * 60_000).toISOString()) {
      const doorId = ids.length > 1 ? ids : undefined;
      for (const assignmentId of ids) {
        day.change('attempt', { ...NO_ANSWER, id: assignmentId + at, assignmentId, at, doorId });
      }
      return day;
    },
    /** Corrects or voids the visit's first attempt. */
    revise(assignmentId, changes) {
      const [{ id: attemptId }] = context.assignments.get(assignmentId).attempts;
      return day.change('revision', { assignmentId, attemptId, reason: 'A slip', ...changes });
    },
  };
  return day.save(
    toCreateRoute({ id: 'route', name: 'The Example family', date: TODAY }, stopsFor(onRoute)),
  );
}
