import {
  ABSENCE_REASON_LABELS,
  DAY_PARTS,
  formatDate,
  gradeLabel,
  TYPE_LABELS,
  WEEKDAYS,
} from '@porchlight/domain';
import type { DateRange, RecordFilters, User } from '@porchlight/domain';

export function formatRange({ from, to }: DateRange): string {
  if (from === to) return formatDate(to);
  const isOneYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isOneYear ? 'MMM D' : undefined)} – ${formatDate(to)}`;
}

export function recordsTitle({ unit, reached, overdue, contactMade }: RecordFilters): string {
  if (unit === 'student') return reached ? 'Students reached' : 'Students referred';
  if (unit === 'door') return 'Doors visited';
  if (unit === 'attempt') return contactMade ? 'Contacts' : 'Attempts';
  if (overdue) return 'Overdue work';
  return reached ? 'First contacts' : 'Assignments';
}

/** A few words for each filter that is set. */
export function filterLabels(filters: Partial<RecordFilters>, staff: User[] = []): string[] {
  const { year, school, grade, method, absenceReason, weekday, dayPart } = filters;
  const { from = filters.dueFrom, to = filters.dueTo, madeBy = filters.advocateId } = filters;
  return [
    from && to ? `${filters.dueFrom ? 'Due ' : ''}${formatRange({ from, to })}` : year,
    school,
    grade !== undefined && gradeLabel(grade),
    madeBy && (staff.find(({ id }) => id === madeBy)?.name ?? 'One person'),
    method && `${TYPE_LABELS[method]}s`,
    absenceReason && ABSENCE_REASON_LABELS[absenceReason],
    weekday !== undefined && `${WEEKDAYS[weekday]}s`,
    dayPart !== undefined && DAY_PARTS[dayPart]?.label,
  ].flatMap((label) => label || []);
}
