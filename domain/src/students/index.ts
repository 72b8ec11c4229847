export * from './editing';
export * from './naming';
export * from './numbers';
export * from './schemas';
export * from './types';
