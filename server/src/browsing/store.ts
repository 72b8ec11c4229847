import { foldText, NO_COUNTS } from '@porchlight/domain';
import type { AssignmentFilters, AssignmentStatus, PlainDate } from '@porchlight/domain';
import { sql } from 'kysely';
import { scopedCondition, type Sql } from '../store/postgresTable';
import { EVERY_DISTRICT, type Scope } from '../store/types';
import { assignmentFilterCondition, studentSearchCondition } from './conditions';
import { isQuickerInOrder, readingInOrder, sortingAll } from './listQuery';
import type { ListWindow, People } from './listQuery';
import { surveyTallies, type Survey } from './tallies';

export interface BrowsingQueries {
  /** Ids alone, so that sorting never has to leave the index. */
  ids(filters: AssignmentFilters, today: PlainDate, window: ListWindow): Promise<string[]>;
  survey(filters: AssignmentFilters, today: PlainDate): Promise<Survey>;
}

export function browsingQueries(db: Sql, scope: Scope): BrowsingQueries {
  const students = (q?: string): People => ({
    named: sql`select id "personId", "searchText" as name from students where ${studentSearchCondition(scope, q)}`,
    column: sql`"studentId"`,
  });

  // Names are folded here, by the domain's function, so that Ángel sorts with the other A's.
  async function advocates(): Promise<People> {
    const users = await db
      .selectFrom('users')
      .select(['id', 'name'])
      .where(scopedCondition('users', scope))
      .execute();
    const [ids, names] = [users.map(({ id }) => id), users.map(({ name }) => foldText(name))];
    return {
      named: sql`select unnest(${ids}::uuid[]) "personId", unnest(${names}::text[]) collate "C" as name`,
      column: sql`"advocateId"`,
    };
  }

  function amongStudents(filters: AssignmentFilters, today: PlainDate, survey?: Survey) {
    const condition = assignmentFilterCondition(scope, filters, today);
    return survey?.studentIds
      ? sql`${condition} and "studentId" = any(${survey.studentIds})`
      : condition;
  }

  async function pageQuery(filters: AssignmentFilters, today: PlainDate, window: ListWindow) {
    const team = window.sort === 'advocate' ? await advocates() : undefined;
    if (!isQuickerInOrder(filters, window)) {
      return sortingAll(amongStudents(filters, today, window.survey), window, team);
    }
    const people = window.sort === 'student' ? students(filters.q) : team;
    return readingInOrder(assignmentFilterCondition(scope, filters, today), window, people);
  }

  async function count(filters: AssignmentFilters, today: PlainDate, known?: Survey) {
    const { rows } = await sql<{ status: AssignmentStatus; count: number }>`
      select status, count(*) from assignments
      where ${amongStudents({ ...filters, status: undefined }, today, known)}
      group by status
    `.execute(db);
    const found = Object.fromEntries(rows.map((row) => [row.status, row.count]));
    return { ...known, counts: { ...NO_COUNTS, ...found } };
  }

  return {
    async ids(filters, today, window) {
      const query = await pageQuery(filters, today, window);
      return (await query.execute(db)).rows.map(({ id }) => id);
    },

    async survey(filters, today) {
      // A tally covers every advocate's work, so it is only for those who see a whole district.
      if (filters.year || scope === EVERY_DISTRICT || scope.advocateId)
        return count(filters, today);
      const { q, type, status, ...others } = filters;
      const isTallied = Object.values(others).every(
        (value) => value === undefined || value === false,
      );
      if (isTallied) return surveyTallies(db, scope.districtId, { q, type, status });
      return count(
        filters,
        today,
        q ? await surveyTallies(db, scope.districtId, { q, type }) : undefined,
      );
    },
  };
}
