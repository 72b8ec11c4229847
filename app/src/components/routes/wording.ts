import { formatDate, groupBy, studentName, unique } from '@porchlight/domain';
import type { AssignmentWithStudent, Door, PlainDate, Route, RouteInput } from '@porchlight/domain';

export const shortDay = (date: PlainDate) => formatDate(date, 'ddd, MMM D');

export const suggestedName = (date: PlainDate) => `${formatDate(date, 'dddd')} visits`;

/** The route's name once it has moved to that date: "Monday visits" must not land on a Tuesday. */
export const nameOn = (date: PlainDate, route: RouteInput) =>
  route.name === suggestedName(route.date) ? suggestedName(date) : route.name;

export const alreadyOn = ({ name, date }: Route) => `Already on “${name}”, ${shortDay(date)}`;

/** As on its pin: "3", or "3–5" for siblings. */
export const doorNumber = (door: Door) =>
  door.length > 1 ? `${door[0].order}–${door.at(-1)?.order}` : String(door[0].order);

export function doorName(visits: AssignmentWithStudent[]): string {
  return (
    unique(visits.map(({ student }) => studentName(student))).join(', ') || 'Details not available'
  );
}

/** A shared last name once: "Ana & Ben Example". */
export function shortDoorName(visits: AssignmentWithStudent[]): string {
  return [...groupBy(visits, ({ student }) => student.lastName)]
    .map(([lastName, family]) => {
      const firstName = unique(family.map(({ student }) => student.firstName)).join(' & ');
      return studentName({ firstName, lastName });
    })
    .join(', ');
}
