import type { OpenCounts, PlainDate } from '@porchlight/domain';
import { sql } from 'kysely';
import { scopedCondition, type Sql } from '../store/postgresTable';
import type { Scope } from '../store/types';

export interface TeamQueries {
  /** One for each user who holds open work or a follow-up, of any year. */
  caseloads(today: PlainDate): Promise<(OpenCounts & { id: string })[]>;
}

export const teamQueries = (db: Sql, scope: Scope): TeamQueries => ({
  // Each half has an index of its own.
  async caseloads(today) {
    const held = sql`from assignments where ${scopedCondition('assignments', scope)}`;
    const { rows } = await sql<OpenCounts & { id: string }>`
      select "advocateId" as id,
        count("dueDate") as "openCount",
        count(*) filter (where "dueDate" < ${today}) as "overdueCount",
        count(*) filter (where "dueDate" is null) as "followUpCount"
      from (
        select "advocateId", "dueDate" ${held} and status = 'assigned'
        union all
        select "advocateId", null ${held} and status = 'completed' and "followUpDate" is not null
      ) work
      group by 1
    `.execute(db);
    return rows;
  },
});
