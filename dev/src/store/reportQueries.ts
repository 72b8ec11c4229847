import type { ReportQueries } from '@porchlight/server/reports/store';

export const reportQueries = (): ReportQueries => ({});
