export * from './history';
export * from './record';
export * from './revise';
export * from './schemas';
export * from './types';
