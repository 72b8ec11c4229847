export * from './describe';
export * from './history';
export * from './phones';
export * from './record';
export * from './revise';
export * from './schemas';
export * from './types';
