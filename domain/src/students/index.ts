export * from './naming';
export * from './schemas';
export * from './types';
