import type { AssignmentDetail } from '../assignments';
import { field, foldText, queryField, type PlainDate } from '../common';
import { searchTextOf } from './filters';

export const SORT_LABELS = {
  student: 'Student',
  grade: 'Grade',
  school: 'School',
  advocate: 'Advocate',
  dueDate: 'Due date',
  lastAttempt: 'Last attempt',
  status: 'Status',
};
export type AssignmentSort = keyof typeof SORT_LABELS;

export interface AssignmentOrder {
  sort: AssignmentSort;
  descending: boolean;
}

export const assignmentOrderFields = {
  sort: field.oneOf(Object.keys(SORT_LABELS)).insensitive().empty('').default('dueDate'),
  descending: queryField.flag().default(false),
};

/** Work that nobody has tried sorts before the oldest attempt. */
export const NEVER_ATTEMPTED = '1970-01-01T00:00:00.000Z';

const SORT_KEYS: Record<AssignmentSort, (assignment: AssignmentDetail) => string | number> = {
  student: searchTextOf,
  grade: ({ grade }) => grade,
  school: ({ school }) => school,
  advocate: ({ advocateName }) => foldText(advocateName),
  dueDate: ({ dueDate }) => dueDate,
  lastAttempt: ({ lastAttemptAt }) => lastAttemptAt ?? NEVER_ATTEMPTED,
  status: ({ status }) => status,
};

/** Where an assignment stands in a sorted list. Ties go by due date, then name. */
export type ListPosition = [key: string | number, dueDate: PlainDate, name: string, id: string];

export function listPosition(assignment: AssignmentDetail, sort: AssignmentSort): ListPosition {
  return [SORT_KEYS[sort](assignment), assignment.dueDate, searchTextOf(assignment), assignment.id];
}

function comparePositions(a: ListPosition, b: ListPosition): number {
  for (const index of [0, 1, 2, 3] as const) {
    if (a[index] !== b[index]) return a[index] < b[index] ? -1 : 1;
  }
  return 0;
}

/** With `after`, only those that come later than that position. */
export function sortAssignments(
  assignments: Iterable<AssignmentDetail>,
  { sort, descending }: AssignmentOrder,
  after?: ListPosition,
): AssignmentDetail[] {
  const direction = descending ? -1 : 1;
  return Array.from(assignments, (assignment) => ({
    assignment,
    position: listPosition(assignment, sort),
  }))
    .filter(({ position }) => !after || direction * comparePositions(position, after) > 0)
    .sort((a, b) => direction * comparePositions(a.position, b.position))
    .map(({ assignment }) => assignment);
}
