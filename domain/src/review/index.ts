export * from './lateNotes';
export * from './proposals';
export * from './schemas';
export * from './types';
