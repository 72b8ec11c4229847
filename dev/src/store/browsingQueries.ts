import { filterAssignments, sortAssignments } from '@porchlight/domain';
import type { AssignmentFilters, PlainDate } from '@porchlight/domain';
import { findAssignments } from '@porchlight/server/assignments/load';
import type { BrowsingQueries } from '@porchlight/server/browsing/store';
import type { Tables } from '@porchlight/server/store/types';

export function browsingQueries(tables: Tables): BrowsingQueries {
  const matching = async (filters: AssignmentFilters, today: PlainDate) =>
    filterAssignments(await findAssignments(tables, {}), filters, today);

  return {
    async ids(filters, today, { after, limit, ...order }) {
      const { items } = await matching(filters, today);
      return sortAssignments(items, order, after)
        .slice(0, limit)
        .map(({ id }) => id);
    },
    survey: matching,
  };
}
