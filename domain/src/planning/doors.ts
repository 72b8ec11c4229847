// A stop is one child's visit; a door is where the advocate parks. Siblings share a door.
import type { AssignmentWithStudent } from '../assignments';
import { barredContacts } from '../attempts';
import { groupBy, groupByHome, unique } from '../common';
import { isUnfinished, pendingStops, placedStops, sharedPoint, stopAddress } from '../routes';
import type { Route, RouteStop } from '../routes';
import type { Contact, Student } from '../students';

/** A stop of a route, or one that is about to be. */
export type PlannedStop = Pick<RouteStop, 'assignmentId' | 'address' | 'homeAddress' | 'state'>;

/** Stops at one home that are all in one state. */
export type Door = [RouteStop, ...RouteStop[]];

/** Splits a list wherever an item does not belong with the one before it. */
function inRuns<Item>(items: Item[], belongs: (item: Item, previous: Item) => boolean) {
  const runs: [Item, ...Item[]][] = [];
  items.forEach((item, index) => {
    const previous = items[index - 1];
    if (previous && belongs(item, previous)) runs.at(-1)?.push(item);
    else runs.push([item]);
  });
  return runs;
}

/** The route's list as it stands, with each run of siblings as one door. */
export function doorsOf({ stops }: Route): Door[] {
  return inRuns(placedStops(stops), (a, b) => a.homeId === b.homeId && a.state === b.state);
}

/** The doors still to visit, each once, however its stops are scattered. */
export function pendingDoors({ stops }: Route): Door[] {
  const pending = placedStops(stops).filter(({ state }) => state === 'pending');
  return [...groupBy(pending, ({ homeId }) => homeId).values()];
}

/** Brings each pending stop up to the first of its siblings. */
export const withSiblingsTogether = (stops: PlannedStop[]) =>
  groupByHome(stops, (stop) => (stop.state === 'pending' ? stopAddress(stop) : '')).flat();

/** For each visit that is waiting on an unfinished route, that route. */
export function plannedVisits(routes: Iterable<Route>, exceptRouteId?: string): Map<string, Route> {
  return new Map(
    [...routes]
      .filter((route) => isUnfinished(route) && route.id !== exceptRouteId)
      .flatMap((route) => pendingStops(route).map((stop) => [stop.assignmentId, route] as const)),
  );
}

export function visitsAt<Visit>(
  door: Door,
  visits: Pick<ReadonlyMap<string, Visit>, 'get'>,
): Visit[] {
  return door.flatMap((stop) => (stop.withdrawn ? [] : (visits.get(stop.assignmentId) ?? [])));
}

const guardianOf = ({ guardianName: name, guardianPhone: phone }: Student): Contact => ({
  name,
  phone,
  relationship: 'Guardian',
  doNotContact: false,
});

/**
 * The door's first visit, with what holds for the whole home: every number, the best pin, and
 * every warning, even one on the record of a child among `others`, whom the visit is not for.
 */
export function householdVisit(
  visits: AssignmentWithStudent[],
  others: AssignmentWithStudent[] = [],
): AssignmentWithStudent | undefined {
  const [first] = visits;
  if (!first || visits.length + others.length === 1) return first;
  const visited = visits.map(({ student }) => student);
  const everyone = [...visited, ...others.map(({ student }) => student)];
  const notes = everyone.flatMap(({ safetyNote }) => safetyNote ?? []);
  const date = notes
    .map((note) => note.date)
    .sort()
    .at(-1);
  const contacts = groupBy(
    [
      ...visited.slice(1).map(guardianOf),
      ...visited.flatMap((student) => student.contacts),
      ...everyone.flatMap(barredContacts),
    ],
    (contact) => JSON.stringify(contact),
  );
  const student = {
    ...first.student,
    ...sharedPoint(visited),
    safetyNote: date ? { date, text: unique(notes.map(({ text }) => text)).join('\n') } : null,
    contacts: [...contacts.values()].map(([contact]) => contact),
  };
  return { ...first, student };
}
