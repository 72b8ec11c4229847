// What an advocate does to a list of stops, as the changes to save. Each keeps siblings together.

import type { AssignmentWithStudent } from '../assignments';
import { pointOf } from '../geo';
import {
  pendingStops,
  type Route,
  type RouteInput,
  type RouteStop,
  type StopInput,
} from '../routes';
import type { NewChange } from '../sync';
import { doorsOf, withSiblingsTogether, type PlannedStop } from './doors';

export const visitIdsOf = (stops: StopInput[]) => stops.map(({ assignmentId }) => assignmentId);

const listOf = (route: Route, stops: StopInput[]): NewChange => ({
  entity: 'stopList',
  payload: { routeId: route.id, stops },
});

const bare = ({ assignmentId }: StopInput): StopInput => ({ assignmentId });

export const isSameOrder = (a: StopInput[], b: StopInput[]) =>
  visitIdsOf(a).join() === visitIdsOf(b).join();

export function toCreateRoute(route: Required<RouteInput>, stops: StopInput[] = []): NewChange[] {
  const creation: NewChange = { entity: 'route', payload: route };
  if (stops.length === 0) return [creation];
  return [creation, { entity: 'addedStops', payload: { routeId: route.id, stops } }];
}

/** Adding and ordering are two changes, since only a new order can meet a conflict. */
export function toAddStops(
  route: Route,
  stops: StopInput[],
  visits: ReadonlyMap<string, AssignmentWithStudent>,
): NewChange[] {
  const present = new Set(visitIdsOf(route.stops));
  const added = stops
    .filter(({ assignmentId }) => !present.has(assignmentId))
    .map(({ assignmentId, address }): PlannedStop => ({
      assignmentId,
      address: address || null,
      homeAddress: visits.get(assignmentId)?.student.address ?? '',
      state: 'pending',
    }));
  const appended = [...route.stops, ...added];
  const gathered = withSiblingsTogether(appended);
  const addition: NewChange = { entity: 'addedStops', payload: { routeId: route.id, stops } };
  return isSameOrder(appended, gathered)
    ? [addition]
    : [addition, listOf(route, gathered.map(bare))];
}

/** Stops that `visitIds` does not name follow those that it does. */
export function toReorder(route: Route, visitIds: string[]): NewChange[] {
  const ranks = new Map(visitIds.map((id, rank) => [id, rank]));
  const rankOf = ({ assignmentId }: StopInput) => ranks.get(assignmentId) ?? visitIds.length;
  const sorted = [...route.stops].sort((a, b) => rankOf(a) - rankOf(b));
  const stops = withSiblingsTogether(sorted);
  return isSameOrder(stops, route.stops) ? [] : [listOf(route, stops.map(bare))];
}

/** Moves the door that has this visit one place up or down. */
export function toMoveDoor(route: Route, visitId: string, by: -1 | 1): NewChange[] {
  const doors = doorsOf(route).map(visitIdsOf);
  const from = doors.findIndex((door) => door.includes(visitId));
  if (from < 0 || !doors[from + by]) return [];
  doors.splice(from + by, 0, ...doors.splice(from, 1));
  return toReorder(route, doors.flat());
}

/** Puts these straight after the finished stops, so that no leg leads back through one of those. */
export function toVisitNext(route: Route, visitIds: string[]): NewChange[] {
  const finished = visitIdsOf(route.stops.filter(({ state }) => state !== 'pending'));
  const next = visitIds.filter((id) => !finished.includes(id));
  return toReorder(route, [...finished, ...next]);
}

export function toRemoveStops(route: Route, visitIds: string[]): NewChange[] {
  const kept = route.stops.filter(({ assignmentId }) => !visitIds.includes(assignmentId));
  return [listOf(route, kept.map(bare))];
}

/** Null goes back to the student's own address. */
export function toReaddress(route: Route, visitIds: string[], address: string | null): NewChange[] {
  const readdress = <Stop extends StopInput>(stop: Stop): Stop =>
    visitIds.includes(stop.assignmentId) ? { ...stop, address } : stop;
  const stops = withSiblingsTogether(route.stops.map(readdress));
  return [listOf(route, stops.map(bare).map(readdress))];
}

/** The pending stops become the draft `rest`. A route with nothing finished moves whole. */
export function toMoveRest(route: Route, rest: Required<RouteInput>): NewChange[] {
  const { id: routeId, start, end } = route;
  const stops = pendingStops(route).map(({ assignmentId, address }) => ({ assignmentId, address }));
  if (stops.length === route.stops.length) {
    return [{ entity: 'routeDetails', payload: { routeId, name: rest.name, date: rest.date } }];
  }
  const ends: NewChange = { entity: 'routeDetails', payload: { routeId: rest.id, start, end } };
  // Looking a stop's own address up again would need signal, and lose a pin that was set by hand.
  const pins = pendingStops(route).flatMap(({ assignmentId, address, ...stop }): NewChange[] => {
    const point = pointOf(stop);
    if (!address || !point) return [];
    return [{ entity: 'pin', payload: { routeId: rest.id, assignmentId, address, ...point } }];
  });
  return [
    ...toCreateRoute(rest, stops),
    ...pins,
    ...(start || end ? [ends] : []),
    ...toRemoveStops(route, visitIdsOf(stops)),
  ];
}

export function toMarkStops(stops: RouteStop[], state: 'skipped' | 'pending'): NewChange[] {
  return stops.map(({ routeId, assignmentId }) => ({
    entity: 'stop',
    payload: { routeId, assignmentId, state },
  }));
}
