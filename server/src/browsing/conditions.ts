import { withoutUndefined } from '@porchlight/domain';
import type { AssignmentFilters, PlainDate } from '@porchlight/domain';
import { sql, type RawBuilder } from 'kysely';
import { scopedCondition } from '../store/postgresTable';
import type { Scope } from '../store/types';
import { searchTests } from '../students/searchTests';

export const studentSearchCondition = (scope: Scope, q?: string) =>
  sql.join([scopedCondition('students', scope), ...searchTests('students', q)], sql` and `);

/** The domain's filters, on the table `assignments`. */
export function assignmentFilterCondition(
  scope: Scope,
  filters: AssignmentFilters,
  today: PlainDate,
): RawBuilder<boolean> {
  const { year: academicYear, type, status, school, grade, advocateId, studentId } = filters;
  const exact = withoutUndefined({
    academicYear,
    type,
    status,
    school,
    grade,
    advocateId,
    studentId,
  });
  const tests = [
    scopedCondition('assignments', scope, exact),
    filters.dueFrom && sql`assignments."dueDate" >= ${filters.dueFrom}`,
    filters.dueTo && sql`assignments."dueDate" <= ${filters.dueTo}`,
    filters.overdue && sql`assignments.status = 'assigned' and assignments."dueDate" < ${today}`,
    filters.followUpDue && sql`assignments."followUpDate" <= ${today}`,
    ...searchTests('assignments', filters.q),
  ];
  return sql`${sql.join(tests.filter(Boolean), sql` and `)}`;
}
