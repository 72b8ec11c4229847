import { unique, withoutUndefined, type StudentFilters } from '@porchlight/domain';
import { sql } from 'kysely';
import { scopedCondition, type Sql } from '../store/postgresTable';
import type { Scope, Where } from '../store/types';
import type { StudentRow } from './rows';
import { searchTests } from './searchTests';

export interface StudentQueries {
  /** In the order of `searchText`, then id. Every word of `q` must be somewhere in that text. */
  search(
    filters: StudentFilters,
    page: { after?: [searchText: string, id: string]; limit: number },
  ): Promise<StudentRow[]>;
  /** Those whose number is one of these once its leading zeros are dropped. */
  withBareNumbers(bareNumbers: string[]): Promise<StudentRow[]>;
  /** Call after adding many students, outside the write. */
  refreshStatistics(): Promise<void>;
}

export function exactFilters({ school, grade, noLocation }: StudentFilters): Where<StudentRow> {
  return withoutUndefined({ school, grade, lat: noLocation ? null : undefined });
}

export const studentQueries = (db: Sql, scope: Scope): StudentQueries => ({
  async search(filters, { after, limit }) {
    // Ids first, so that a search reads the index and not the much wider table.
    let query = db
      .selectFrom('students')
      .select('id')
      .where(scopedCondition('students', scope, exactFilters(filters)));
    for (const test of searchTests('students', filters.q)) query = query.where(test);
    if (after) query = query.where(sql<boolean>`("searchText", id) > (${sql.join(after)})`);
    const { rows } = await sql<StudentRow>`
      select * from students
      where ${scopedCondition('students', scope)}
        and id = any(array${query.orderBy('searchText').orderBy('id').limit(limit)})
      order by "searchText", id
    `.execute(db);
    return rows;
  },
  // Until a new district has been analyzed, PostgreSQL takes it to be tiny and would scan all of
  // it for each chunk of an import. "offset 0" makes it look the numbers up first.
  async withBareNumbers(bareNumbers) {
    const { rows } = await sql<StudentRow>`
      select students.*
      from unnest(${unique(bareNumbers)}::text[]) as bare,
        lateral (select * from students where ltrim("numberKey", '0') = bare offset 0) as students
      where ${scopedCondition('students', scope)}
    `.execute(db);
    return rows;
  },
  // For the same reason every other request would scan it, until autovacuum next came round.
  async refreshStatistics() {
    await sql`
      do $$ begin
        if (pg_stat_get_last_analyze_time('students'::regclass) > now() - interval '3 seconds')
          is not true
        then analyze (skip_locked) students ("districtId", id);
        end if;
      end $$
    `.execute(db);
  },
});
