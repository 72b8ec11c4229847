export * from './arranging';
export * from './dayPlan';
export * from './doors';
export * from './figures';
export * from './importing';
export * from './mileage';
export * from './mileageFile';
export * from './optimizing';
