import { foldText, NEVER_ATTEMPTED, NO_COUNTS, withoutUndefined } from '@porchlight/domain';
import type {
  AssignmentFilters,
  AssignmentOrder,
  AssignmentSort,
  AssignmentStatus,
  ListPosition,
  PlainDate,
  StatusCounts,
} from '@porchlight/domain';
import { sql, type RawBuilder } from 'kysely';
import { scopedCondition, type Sql } from '../store/postgresTable';
import type { Scope } from '../store/types';
import { searchTests, talliesFor } from './tallies';

export interface ListWindow extends AssignmentOrder {
  after?: ListPosition;
  limit: number;
}

export interface BrowsingQueries {
  /** Ids alone, so that sorting never has to leave the index. */
  ids(filters: AssignmentFilters, today: PlainDate, window: ListWindow): Promise<string[]>;
  counts(filters: AssignmentFilters, today: PlainDate): Promise<StatusCounts>;
}

/** The domain's `assignmentMatcher`, on the table `assignments`. */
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

const SORT_KEYS: Record<AssignmentSort, RawBuilder<unknown>> = {
  student: sql`"searchText"`,
  grade: sql`grade`,
  school: sql`school`,
  advocate: sql`advocates.name collate "C"`,
  dueDate: sql`"dueDate"`,
  lastAttempt: sql`coalesce("lastAttemptAt", ${sql.lit(NEVER_ATTEMPTED)})`,
  status: sql`status`,
};

const FEW_STUDENTS = 1000;

export function browsingQueries(db: Sql, scope: Scope): BrowsingQueries {
  const tallies = talliesFor(db, scope);

  // Over all years there are several times more assignments than students, so a search that fits
  // few students is quicker by way of them.
  async function matching(filters: AssignmentFilters, today: PlainDate) {
    const condition = assignmentFilterCondition(scope, filters, today);
    if (!tallies || filters.year || !filters.q) return condition;
    const ids = await tallies.studentIds(filters.q, FEW_STUDENTS + 1);
    return ids.length > FEW_STUDENTS ? condition : sql`${condition} and "studentId" = any(${ids})`;
  }

  // Names are folded here, by the domain's function, so that Ángel sorts with the other A's.
  async function joinAdvocates() {
    const users = await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where(scopedCondition('users', scope))
      .execute();
    const [ids, names] = [users.map(({ id }) => id), users.map(({ name }) => foldText(name))];
    return sql`
      join unnest(${ids}::uuid[], ${names}::text[]) advocates ("advocateId", name)
      using ("advocateId")`;
  }

  return {
    async ids(filters, today, { sort, descending, after, limit }) {
      const position = [SORT_KEYS[sort], sql`"dueDate"`, sql`"searchText"`, sql`id`];
      const [direction, beyond] = descending ? [sql`desc`, sql`<`] : [sql`asc`, sql`>`];
      const { rows } = await sql<{ id: string }>`
        select id from assignments ${sort === 'advocate' ? await joinAdvocates() : sql``}
        where ${await matching(filters, today)}
          ${after ? sql`and (${sql.join(position)}) ${beyond} (${sql.join(after)})` : sql``}
        order by ${sql.join(position.map((part) => sql`${part} ${direction}`))}
        limit ${limit}
      `.execute(db);
      return rows.map(({ id }) => id);
    },

    async counts(filters, today) {
      const tallied = await tallies?.counts(filters);
      if (tallied) return tallied;
      const { rows } = await sql<{ status: AssignmentStatus; count: number }>`
        select status, count(*) from assignments
        where ${await matching(filters, today)}
        group by status
      `.execute(db);
      return { ...NO_COUNTS, ...Object.fromEntries(rows.map((row) => [row.status, row.count])) };
    },
  };
}
