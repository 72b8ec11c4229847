export * from './editing';
export * from './naming';
export * from './schemas';
export * from './types';
