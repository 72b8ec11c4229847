import { groupBy, isOpen, isOverdue } from '@porchlight/domain';
import type { Tables } from '@porchlight/server/store/types';
import type { TeamQueries } from '@porchlight/server/team/store';

export const teamQueries = (db: Tables): TeamQueries => ({
  async caseloads(today) {
    const work = (await db.assignments.find({})).filter((one) => isOpen(one) || one.followUpDate);
    return [...groupBy(work, ({ advocateId }) => advocateId)].map(([id, held]) => ({
      id,
      openCount: held.filter(isOpen).length,
      overdueCount: held.filter((assignment) => isOverdue(assignment, today)).length,
      followUpCount: held.filter((assignment) => !isOpen(assignment)).length,
    }));
  },
});
