export * from './bulk';
export * from './editing';
export * from './schemas';
export * from './status';
export * from './types';
