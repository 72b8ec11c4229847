export * from './passwordAdvice';
export * from './schemas';
export * from './serverAddress';
export * from './team';
export * from './types';
