import { isFollowUpDue, isOpen, isOverdue, type Assignment } from '../assignments';
import { groupBy, type PlainDate } from '../common';

/** What needs doing, whatever its year or type. */
export interface WorkSummary {
  isEmpty: boolean;
  /** Only years that have open work. */
  openByYear: Record<string, number>;
  overdue: number;
  followUpsDue: number;
}

export function summarizeWork(assignments: Assignment[], today: PlainDate): WorkSummary {
  const open = groupBy(assignments.filter(isOpen), ({ academicYear }) => academicYear);
  return {
    isEmpty: assignments.length === 0,
    openByYear: Object.fromEntries([...open].map(([year, { length }]) => [year, length])),
    overdue: assignments.filter((assignment) => isOverdue(assignment, today)).length,
    followUpsDue: assignments.filter((assignment) => isFollowUpDue(assignment, today)).length,
  };
}
