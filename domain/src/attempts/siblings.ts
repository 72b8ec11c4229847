import { isClosed, isOpen, type AssignmentWithStudent } from '../assignments';
import { compareText, groupByHome } from '../common';
import { stopFor, type Route } from '../routes';

/** Where the advocate knocks: the stop's own address if it has one, or else the student's. */
export function doorAddress({ id, student }: AssignmentWithStudent, route?: Route): string {
  return (route && stopFor(route, id)?.address) ?? student.address;
}

/** The advocate's other work behind the same door that is not closed, by first name. */
export function othersAtDoor<Visit extends AssignmentWithStudent>(
  visit: Visit,
  caseload: Iterable<Visit>,
  route?: Route,
): Visit[] {
  if (visit.type !== 'home_visit') return [];
  const ownAddresses = new Map(route?.stops.map((stop) => [stop.assignmentId, stop.address]));
  const addressOf = ({ id, student }: Visit) => ownAddresses.get(id) ?? student.address;
  // The house number rules out nearly all of a large caseload, for far less than reading costs.
  const houseNumber = /\d+/.exec(addressOf(visit))?.[0] ?? '';
  const candidates = [...caseload]
    .filter((other) => addressOf(other).includes(houseNumber) && !isClosed(other))
    .filter((other) => other.id !== visit.id && other.advocateId === visit.advocateId);
  const [home = []] = groupByHome([visit, ...candidates], addressOf);
  return home.slice(1).sort((a, b) => compareText(a.student.firstName, b.student.firstName));
}

/** Those of them that one form can cover: visits that are open, or have a follow-up outstanding. */
export function siblingsAtDoor<Visit extends AssignmentWithStudent>(
  visit: Visit,
  caseload: Iterable<Visit>,
  route?: Route,
): Visit[] {
  return othersAtDoor(visit, caseload, route).filter(
    (other) => other.type === 'home_visit' && (isOpen(other) || other.followUpDate !== null),
  );
}
