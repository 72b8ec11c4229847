export * from './addressFile';
export * from './distance';
export * from './mercator';
export * from './schemas';
export * from './types';
