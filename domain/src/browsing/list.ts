import type { AssignmentDetail, AssignmentStatus } from '../assignments';
import { pageFields, type Page, type PageRequest, type PlainDate } from '../common';
import { assignmentFiltersSchema, assignmentMatcher, searchTextOf, textMatcher } from './filters';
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

/** Applies every filter but the two that change with each key or chip, and then answers for those. */
export function searchAmong(
  assignments: AssignmentDetail[],
  filters: Omit<AssignmentFilters, 'q' | 'status'>,
  today: PlainDate,
) {
  const entries = assignments.filter(assignmentMatcher(filters, today)).map((assignment) => ({
    assignment,
    status: assignment.status,
    text: searchTextOf(assignment),
  }));

  return (q?: string, wanted?: AssignmentStatus): Omit<AssignmentPage, 'nextCursor'> => {
    const hasWords = textMatcher(q);
    const counts = { ...NO_COUNTS };
    const items: AssignmentDetail[] = [];
    for (const { assignment, status, text } of entries) {
      if (!hasWords(text)) continue;
      counts[status] += 1;
      if (!wanted || status === wanted) items.push(assignment);
    }
    return { counts, items };
  };
}

/** How many records a list holds in all, given its counts. */
export function listLength(counts: StatusCounts, status?: AssignmentStatus): number {
  return status ? counts[status] : Object.values(counts).reduce((sum, count) => sum + count);
}
