export * from './arriving';
export * from './following';
export * from './legs';
export * from './places';
export * from './progress';
export * from './schemas';
export * from './stopList';
export * from './types';
