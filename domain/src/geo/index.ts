export * from './distance';
export * from './schemas';
export * from './types';
