export type ReportQueries = object;

export const reportQueries = (): ReportQueries => ({});
