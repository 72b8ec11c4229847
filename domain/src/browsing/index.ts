export * from './filters';
export * from './list';
