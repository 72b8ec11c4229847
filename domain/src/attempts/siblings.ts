import { isClosed, isOpen, type AssignmentWithStudent } from '../assignments';
import { compareText, householdKey } from '../common';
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
  const door = householdKey(doorAddress(visit, route));
  if (!door || visit.type !== 'home_visit') return [];
  // The house number rules out nearly all of a large caseload, for far less than a key costs.
  const houseNumber = /\d+/.exec(door)?.[0] ?? '';
  const isAtDoor = (address: string) =>
    address.includes(houseNumber) && householdKey(address) === door;
  return [...caseload]
    .filter((other) => other.id !== visit.id && other.advocateId === visit.advocateId)
    .filter((other) => !isClosed(other) && isAtDoor(doorAddress(other, route)))
    .sort((a, b) => compareText(a.student.firstName, b.student.firstName));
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
