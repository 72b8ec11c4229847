import {
  assignmentMatcher,
  byId,
  happenedAt,
  methodOf,
  textMatcher,
  withoutUndefined,
} from '@porchlight/domain';
import type { Attempt, Span } from '@porchlight/domain';
import type { Selection } from '@porchlight/server/reports/selection';
import type { Tables } from '@porchlight/server/store/types';

export const holds = (attempt: Attempt) => (span: Span) =>
  span.starts <= happenedAt(attempt) && happenedAt(attempt) < span.ends;

export async function selectedAssignments(tables: Tables, selection: Selection) {
  const matches = assignmentMatcher(selection, selection.today);
  const hasWords = textMatcher(selection.q);
  return (await tables.assignments.find({})).filter(
    (row) => matches(row) && hasWords(row.searchText) && (!selection.reached || row.firstContactAt),
  );
}

export async function selectedAttempts(tables: Tables, selection: Selection) {
  const { spans, madeBy, contactMade, absenceReason } = selection;
  const assignments = byId(await selectedAssignments(tables, selection));
  const attempts = await tables.attempts.find(
    withoutUndefined({ voided: false, createdBy: madeBy, contactMade, absenceReason }),
  );
  return attempts.flatMap((attempt) => {
    const assignment = assignments.get(attempt.assignmentId);
    if (!assignment || (spans && !spans.some(holds(attempt)))) return [];
    const method = methodOf(attempt, assignment.type);
    if (selection.method && selection.method !== method) return [];
    return { ...attempt, method, school: assignment.school };
  });
}
