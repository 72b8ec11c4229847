export * from './applyChange';
export * from './assignmentChanges';
export * from './routeChanges';
export * from './schemas';
export * from './types';
export * from './workingSet';
