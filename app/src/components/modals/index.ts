export * from './ActionSheet';
export * from './Dialog';
export * from './FormSheet';
export * from './LeaveGuard';
export * from './OptionSheet';
export { IsPageOnTop } from './Overlay';
export * from './Sheet';
