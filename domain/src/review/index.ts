export * from './describeChange';
export * from './lateNotes';
export * from './proposals';
export * from './schemas';
export * from './secondChances';
export * from './types';
