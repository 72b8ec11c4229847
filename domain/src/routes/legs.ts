// A route is measured twice: along its list, for the plan, and in the order visited, for mileage.
// A leg is known by its two ends, so it survives every change that leaves them neighbours.
import { pointOf, straightLeg, type Distance, type Leg, type Point } from '../geo';
import { knocksAt, placedStops } from './places';
import type { Route, RouteStop } from './types';

export interface Hop {
  key: string;
  from: Point;
  to: Point;
}

type Waypoint = Pick<RouteStop, 'id' | 'lat' | 'lng' | 'withdrawn'>;

const END = 'end';
const NO_LEG: Leg = { meters: 0, seconds: 0, approximate: false, polyline: null };

const placeKey = ({ lat, lng }: Point) => `${lat},${lng}`;
const hopKey = (fromKey: string, toKey: string) => `${fromKey}>${toKey}`;

/** The hop that leads to each waypoint, by the waypoint's id. */
function hopsAlong(start: Point | null, waypoints: Waypoint[]): Map<string, Hop> {
  const hops = new Map<string, Hop>();
  let from = start;
  let fromKey = start && placeKey(start);
  for (const waypoint of waypoints) {
    // A withdrawn stop has lost its place, but the leg that left it was still driven.
    if (waypoint.withdrawn) fromKey = waypoint.id;
    const to = pointOf(waypoint);
    if (!to) continue;
    const toKey = placeKey(to);
    if (fromKey) hops.set(waypoint.id, { key: hopKey(fromKey, toKey), from: from ?? to, to });
    from = to;
    fromKey = toKey;
  }
  return hops;
}

/** A stop can also be done with nobody going there, when its visit was completed some other way. */
export const wasVisited = (stop: RouteStop) => stop.state === 'done' && stop.arrivedAt !== null;

/** The route's line passes through it. */
export const isOnTheWay = (stop: RouteStop) => stop.state === 'pending' || wasVisited(stop);

function hopsOf({ start, end, ...route }: Route) {
  const stops = placedStops(route.stops);
  // Whatever their addresses, nobody drove between children whom one form covered.
  const visited = knocksAt(stops).map(
    (knock) => knock.find((arrival) => pointOf(arrival) ?? arrival.driven) ?? knock[0],
  );
  const back = end && visited.length > 0 ? [{ ...end, id: END, withdrawn: false }] : [];
  return {
    planned: hopsAlong(start, stops.filter(isOnTheWay)),
    driven: hopsAlong(start, [...visited, ...back]),
  };
}

function storedLegs(route: Route) {
  const { planned, driven } = hopsOf(route);
  const legs = new Map<string, Leg>();
  const distances = new Map<string, Distance>();
  for (const { id, legMeters, legSeconds, approximate, polyline } of route.stops) {
    const hop = planned.get(id);
    if (hop) legs.set(hop.key, { meters: legMeters, seconds: legSeconds, approximate, polyline });
  }
  const arrivals = route.stops.flatMap((stop) => stop.arrivals);
  for (const waypoint of [...arrivals, { id: END, driven: route.drivenToEnd }]) {
    const hop = driven.get(waypoint.id);
    if (hop && waypoint.driven) distances.set(hop.key, waypoint.driven);
  }
  return { legs, distances, hops: [...planned.values(), ...driven.values()] };
}

/** The hops that are still straight lines, each once. One from a withdrawn stop has to stay so. */
export function approximateHops(route: Route): Hop[] {
  const { legs, distances, hops } = storedLegs(route);
  const straight = hops.filter(
    ({ key, from, to }) =>
      key === hopKey(placeKey(from), placeKey(to)) &&
      (legs.get(key)?.approximate || distances.get(key)?.approximate),
  );
  return [...new Map(straight.map((hop) => [hop.key, hop])).values()];
}

/** Numbers the stops and gives each its leg: from `roads`, else as before, else a straight line. */
export function measureRoute(
  route: Route,
  before: Route,
  roads: ReadonlyMap<string, Leg> = new Map(),
): Route {
  const stored = storedLegs(before);
  const { planned, driven } = hopsOf(route);
  const legOf = ({ key, from, to }: Hop) =>
    roads.get(key) ?? stored.legs.get(key) ?? straightLeg(from, to);
  const drivenTo = (id: string): Distance | null => {
    const hop = driven.get(id);
    if (!hop) return null;
    const { meters, approximate } = legOf(hop);
    return (approximate && stored.distances.get(hop.key)) || { meters, approximate };
  };

  const stops = route.stops.map((stop, index): RouteStop => {
    const order = index + 1;
    if (stop.withdrawn && stop.state === 'done') return { ...stop, order };
    const hop = planned.get(stop.id);
    const { meters, seconds, approximate, polyline } = hop ? legOf(hop) : NO_LEG;
    const leg = { legMeters: meters, legSeconds: seconds, approximate, polyline };
    const arrivals = stop.arrivals.map((arrival) => ({ ...arrival, driven: drivenTo(arrival.id) }));
    return { ...stop, order, ...leg, arrivals };
  });
  return {
    ...route,
    stops,
    totalMeters: stops.reduce((sum, stop) => sum + stop.legMeters, 0),
    totalSeconds: stops.reduce((sum, stop) => sum + stop.legSeconds, 0),
    drivenToEnd: drivenTo(END),
  };
}
