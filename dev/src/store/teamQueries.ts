import { groupBy, isOverdue } from '@porchlight/domain';
import type { Tables } from '@porchlight/server/store/types';
import type { TeamQueries } from '@porchlight/server/team/store';

export const teamQueries = (db: Tables): TeamQueries => ({
  async caseloads(today) {
    const open = await db.assignments.find({ status: 'assigned' });
    return [...groupBy(open, ({ advocateId }) => advocateId)].map(([id, held]) => ({
      id,
      openCount: held.length,
      overdueCount: held.filter((assignment) => isOverdue(assignment, today)).length,
    }));
  },
});
