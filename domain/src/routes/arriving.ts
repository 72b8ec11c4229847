// Outcomes say where the advocate really went, and their corrections can take that back.
import type { Attempt, PlacedAttempt } from '../attempts';
import { compareText, dateIn } from '../common';
import { isUnfinished, stopFor, updateStop } from './progress';
import type { Arrival, Route, RouteStop } from './types';

function withArrivals(route: Route, stop: RouteStop, arrivals: Arrival[]): Route {
  const [arrivedAt] = arrivals.map(({ at }) => at).sort(compareText);
  const update = (fields?: Partial<RouteStop>) =>
    updateStop(route, stop.assignmentId, { ...fields, arrivals });
  if (arrivedAt) return update({ state: 'done', skipReason: null, arrivedAt });
  const canBeMadeAgain = isUnfinished(route) && !stop.withdrawn;
  return canBeMadeAgain ? update({ state: 'pending', arrivedAt: null }) : update();
}

/** A stop that was marked done with no outcome has its arrival already, under its own id. */
export function arriveAt(route: Route, stop: RouteStop, arrival: Omit<Arrival, 'driven'>): Route {
  if (stop.arrivals.some(({ id }) => id === arrival.id || id === stop.id)) return route;
  return withArrivals(route, stop, [...stop.arrivals, { ...arrival, driven: null }]);
}

/**
 * The route with the outcome's arrival on it, if it was made on one. An outcome that names no
 * route can still be at a pending stop, or be a return to one on the day that it is being driven.
 */
export function followOutcome(routes: Route[], outcome: PlacedAttempt, timeZone: string) {
  const { id, assignmentId, routeId, contactMade, at, arrivedAt = at, doorId = null } = outcome;
  if (outcome.byPhone) return undefined;
  const holding = routes
    .filter((route) =>
      routeId ? route.id === routeId && isUnfinished(route) : route.state === 'in_progress',
    )
    .flatMap((route) => {
      const stop = stopFor(route, assignmentId);
      return stop ? { route, stop } : [];
    });
  const isThatDay = (other: Arrival) => dateIn(timeZone, other.at) === dateIn(timeZone, arrivedAt);
  const reached =
    holding.find(({ stop }) => routeId || (contactMade && stop.state === 'pending')) ??
    holding.find(
      ({ route, stop }) =>
        stop.state !== 'pending' &&
        !stop.skipReason &&
        !stop.withdrawn &&
        route.stops.some(({ arrivals }) => arrivals.some(isThatDay)),
    );
  return reached && arriveAt(reached.route, reached.stop, { id, at: arrivedAt, doorId });
}

/** The stop whose mileage counts this attempt. */
export const stopReachedBy = ({ stops }: Route, attempt: Attempt) =>
  stops.find(({ arrivals }) => arrivals.some(({ id }) => id === attempt.id));

/** An arrival takes its attempt's corrected time, and goes with a void. */
export function followRevision(route: Route, before: Attempt, after: Attempt): Route {
  const stop = stopReachedBy(route, after);
  if (!stop || (!after.voided && after.at === before.at)) return route;
  const arrivals = stop.arrivals.flatMap((arrival) => {
    if (arrival.id !== after.id) return arrival;
    return after.voided ? [] : { ...arrival, at: after.at };
  });
  return withArrivals(route, stop, arrivals);
}
