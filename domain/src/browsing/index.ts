export * from './filters';
export * from './list';
export * from './order';
export * from './summary';
