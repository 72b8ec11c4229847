export * from './entries';
export { ROSTER_FIELDS, type ColumnMapping, type RosterField } from './fields';
export * from './mapping';
export * from './matching';
export * from './readRosterFile';
export * from './schemas';
export * from './settings';
export * from './summary';
export * from './types';
