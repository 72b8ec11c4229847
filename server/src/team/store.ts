import type { OpenCounts, PlainDate } from '@porchlight/domain';
import { scopedCondition, type Sql } from '../store/postgresTable';
import type { Scope } from '../store/types';

export interface TeamQueries {
  /** One for each user who holds open work, of any year. */
  caseloads(today: PlainDate): Promise<(OpenCounts & { id: string })[]>;
}

export const teamQueries = (db: Sql, scope: Scope): TeamQueries => ({
  caseloads: (today) =>
    db
      .selectFrom('assignments')
      .select(({ fn }) => [
        'advocateId as id',
        fn.countAll<number>().as('openCount'),
        fn.countAll<number>().filterWhere('dueDate', '<', today).as('overdueCount'),
      ])
      .where(scopedCondition('assignments', scope, { status: 'assigned' }))
      .groupBy('advocateId')
      .execute(),
});
