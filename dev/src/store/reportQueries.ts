import { groupBy } from '@porchlight/domain';
import type { ReportQueries } from '@porchlight/server/reports/store';
import type { Tables } from '@porchlight/server/store/types';
import { mentionQueries } from './reports/mentions';
import { recordQueries } from './reports/records';
import { sumQueries } from './reports/sums';

export const reportQueries = (tables: Tables): ReportQueries => ({
  ...mentionQueries(tables),
  ...recordQueries(tables),
  ...sumQueries(tables),

  async auditEntries({ where, studentId, after, limit }) {
    const exports = groupBy(await tables.disclosures.find({}), ({ exportId }) => exportId);
    const rows = await tables.audit.find(where, { orderBy: ['at', 'id'], descending: true, after });
    return rows
      .flatMap((row) => {
        const exported = exports.get(row.recordId ?? '')?.flatMap((part) => part.studentIds) ?? [];
        if (studentId && row.studentId !== studentId && !exported.includes(studentId)) return [];
        return { ...row, studentCount: exported.length };
      })
      .slice(0, limit);
  },
});
