import { isClosed, isOpenVisit, type AssignmentWithStudent } from '../assignments';
import { countOf, refuse } from '../common';
import type { Point } from '../geo';
import type { Student } from '../students';
import { measureRoute } from './legs';
import { assertUnfinished, stopFor } from './progress';
import { MAX_STOPS } from './types';
import type { Departure, Route, RouteStop, SkipReason, StopInput } from './types';

export interface StopSources {
  assignments: Pick<ReadonlyMap<string, AssignmentWithStudent>, 'get'>;
  /** How an assignment that is not in `assignments` left this advocate, if they ever held it. */
  departureOf: (assignmentId: string) => Departure | null;
  locate: (address: string) => Point | null;
  /** The list was made earlier, so a visit that has since become ineligible must not sink it. */
  queued: boolean;
}

/** Why this assignment cannot be a pending stop, or null when it can. */
export function skipReasonFor(assignment: AssignmentWithStudent): SkipReason | null {
  if (isOpenVisit(assignment)) return null;
  if (assignment.type !== 'home_visit') return 'not_a_visit';
  return isClosed(assignment) ? 'closed' : 'completed';
}

/** Where a stop is when it has no address of its own. */
export const homeOfStudent = (student?: Student) => ({
  homeAddress: student?.address ?? '',
  lat: student?.lat ?? null,
  lng: student?.lng ?? null,
  pinPlaced: student?.pinPlaced ?? false,
});

function newStop(route: Route, assignmentId: string, sources: StopSources): RouteStop {
  const assignment = sources.assignments.get(assignmentId);
  const skipReason = assignment ? skipReasonFor(assignment) : sources.departureOf(assignmentId);
  if (!assignment && !(skipReason && sources.queued)) throw refuse.notFound('visit');
  if (skipReason && !sources.queued) {
    throw refuse.invalid({ stops: 'Only home visits that are still Assigned can be added.' });
  }
  return {
    id: `${route.id}:${assignmentId}`,
    routeId: route.id,
    assignmentId,
    order: 0,
    address: null,
    ...homeOfStudent(assignment?.student),
    state: skipReason ? 'skipped' : 'pending',
    skipReason,
    arrivedAt: null,
    arrivals: [],
    withdrawn: !assignment,
    legMeters: 0,
    legSeconds: 0,
    approximate: false,
    polyline: null,
  };
}

function withAddress(stop: RouteStop, input: StopInput, sources: StopSources): RouteStop {
  const address = input.address || null;
  const isSettled = stop.withdrawn || stop.state === 'done';
  if (isSettled || input.address === undefined || address === stop.address) return stop;
  const home = homeOfStudent(sources.assignments.get(stop.assignmentId)?.student);
  const elsewhere = address && {
    lat: null,
    lng: null,
    pinPlaced: false,
    ...sources.locate(address),
  };
  return { ...stop, address, ...home, ...elsewhere };
}

/** Replaces the list. Stops keep their state, and a done stop that is left out stays, in front. */
export function replaceStops(route: Route, inputs: StopInput[], sources: StopSources): Route {
  assertUnfinished(route);
  const listed = new Set(inputs.map(({ assignmentId }) => assignmentId));
  if (listed.size < inputs.length) {
    throw refuse.invalid({ stops: 'The same visit cannot be on a route twice.' });
  }
  const stops = [
    ...route.stops.filter((stop) => stop.state === 'done' && !listed.has(stop.assignmentId)),
    ...inputs.map((input) => {
      const { assignmentId } = input;
      const stop = stopFor(route, assignmentId) ?? newStop(route, assignmentId, sources);
      return withAddress(stop, input, sources);
    }),
  ];
  if (stops.length > MAX_STOPS) {
    const excess = countOf(stops.length - MAX_STOPS, 'stop');
    throw refuse.invalid({ stops: `A route holds at most ${MAX_STOPS}. Leave out ${excess}.` });
  }
  return measureRoute({ ...route, stops, version: route.version + 1 }, route);
}

/** Adds the visits that the route does not have yet, so it is safe to repeat. */
export function appendStops(route: Route, inputs: StopInput[], sources: StopSources): Route {
  assertUnfinished(route);
  const stops = new Map<string, StopInput>();
  for (const stop of [...route.stops, ...inputs]) {
    if (!stops.has(stop.assignmentId)) stops.set(stop.assignmentId, stop);
  }
  return stops.size === route.stops.length
    ? route
    : replaceStops(route, [...stops.values()], sources);
}
