import type { Sql } from '../store/postgresTable';
import type { Scope } from '../store/types';
import { auditQueries, type AuditQueries } from './queries/audit';
import { mentionQueries, type MentionQueries } from './queries/mentions';
import { recordQueries, type RecordQueries } from './queries/records';
import { sumQueries, type SumQueries } from './queries/sums';

export type ReportQueries = AuditQueries & MentionQueries & RecordQueries & SumQueries;

export const reportQueries = (db: Sql, scope: Scope): ReportQueries => ({
  ...auditQueries(db, scope),
  ...mentionQueries(db, scope),
  ...recordQueries(db, scope),
  ...sumQueries(db, scope),
});
