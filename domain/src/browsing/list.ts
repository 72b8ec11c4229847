import type { AssignmentDetail, AssignmentStatus } from '../assignments';
import { pageFields, type Page, type PageRequest, type PlainDate } from '../common';
import { assignmentFiltersSchema, assignmentMatcher, searchTextOf } from './filters';
import type { AssignmentFilters } from './filters';
import { assignmentOrderFields, type AssignmentOrder } from './order';

export type StatusCounts = Record<AssignmentStatus, number>;

export const NO_COUNTS: Readonly<StatusCounts> = {
  assigned: 0,
  completed: 0,
  completed_closed: 0,
  pending_closed: 0,
};

export interface AssignmentPage extends Page<AssignmentDetail> {
  /** Under every filter but `status`. */
  counts: StatusCounts;
}

/** The most that "all that match" selects. */
export const MAX_SELECTION = 10_000;

export type AssignmentView = AssignmentFilters & AssignmentOrder;
export type AssignmentQuery = AssignmentView & PageRequest;

export const assignmentViewSchema =
  assignmentFiltersSchema.append<AssignmentView>(assignmentOrderFields);

export const assignmentQuerySchema = assignmentViewSchema.append<AssignmentQuery>({
  ...pageFields,
  // It holds a name, which can be long in a script with several bytes a letter.
  cursor: pageFields.cursor.max(8000),
});

/** The assignments that pass the filters, in the order given, and their counts. */
export function filterAssignments(
  assignments: AssignmentDetail[],
  { status, ...others }: AssignmentFilters,
  today: PlainDate,
): Omit<AssignmentPage, 'nextCursor'> {
  const matches = assignmentMatcher(others, today);
  const counted = assignments.filter((assignment) =>
    matches(assignment, others.q ? searchTextOf(assignment) : ''),
  );
  const counts = { ...NO_COUNTS };
  for (const assignment of counted) counts[assignment.status] += 1;
  return { counts, items: counted.filter((assignment) => !status || assignment.status === status) };
}

/** How many records a list holds in all, given its counts. */
export function listLength(counts: StatusCounts, status?: AssignmentStatus): number {
  return status ? counts[status] : Object.values(counts).reduce((sum, count) => sum + count);
}
