import { searchAmong, sortAssignments } from '@porchlight/domain';
import type { AssignmentFilters, PlainDate } from '@porchlight/domain';
import { findAssignments } from '@porchlight/server/assignments/load';
import type { BrowsingQueries } from '@porchlight/server/browsing/store';
import type { Tables } from '@porchlight/server/store/types';

export function browsingQueries(tables: Tables): BrowsingQueries {
  const matching = async ({ q, status, ...others }: AssignmentFilters, today: PlainDate) =>
    searchAmong(await findAssignments(tables, {}), others, today)(q, status);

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
