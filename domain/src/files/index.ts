export * from './readReferralFile';
export * from './readRouteFile';
export { fileTooLarge } from './refusals';
export type { FileLimits, Problem, Table as FileTable } from './types';
export type { DateOrder } from './writtenDates';
