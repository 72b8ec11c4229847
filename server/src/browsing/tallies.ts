// Reads `tallies`, which a trigger on `assignments` keeps.
import { NO_COUNTS, searchWords, TYPE_LABELS } from '@porchlight/domain';
import type { AssignmentFilters, StatusCounts } from '@porchlight/domain';
import { sql } from 'kysely';
import type { Sql } from '../store/postgresTable';
import { EVERY_DISTRICT, type Scope } from '../store/types';

export const searchTests = (table: 'assignments' | 'tallies', q?: string) =>
  searchWords(q).map((word) => sql`${sql.id(table, 'searchText')} like ${`%${word}%`}`);

/** A tally covers every advocate's work, so it is only for those who see a whole district. */
export function talliesFor(db: Sql, scope: Scope) {
  if (scope === EVERY_DISTRICT || scope.advocateId) return undefined;
  const inDistrict = sql`"districtId" = ${scope.districtId}`;
  const matching = (q?: string) =>
    sql`from tallies where ${sql.join([inDistrict, ...searchTests('tallies', q)], sql` and `)}`;

  return {
    async studentIds(q: string, limit: number): Promise<string[]> {
      const query = sql<{ id: string }>`select "studentId" as id ${matching(q)} limit ${limit}`;
      return (await query.execute(db)).rows.map(({ id }) => id);
    },

    /** Undefined when a filter asks for more than a tally knows. */
    async counts({ q, type, ...others }: AssignmentFilters): Promise<StatusCounts | undefined> {
      if (Object.values(others).some((value) => value !== undefined && value !== false)) return;
      const types = type ? [type] : Object.keys(TYPE_LABELS);
      const sums = Object.keys(NO_COUNTS).map((status) => {
        const columns = types.map((one) => sql.id(`${one} ${status}`));
        return sql`coalesce(sum(${sql.join(columns, sql` + `)}), 0) as ${sql.id(status)}`;
      });
      return (await sql<StatusCounts>`select ${sql.join(sums)} ${matching(q)}`.execute(db)).rows[0];
    },
  };
}
