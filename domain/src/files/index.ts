export * from './readReferralFile';
export * from './readRouteFile';
export { fileTooLarge } from './refusals';
export { rosterSystemOf } from './systems';
export type { FileLimits, Problem, Table as FileTable } from './types';
export type { DateOrder } from './writtenDates';
