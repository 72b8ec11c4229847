export { homeOf } from './households';
export * from './referrals';
export * from './split';
