export { homeOf } from './households';
export * from './split';
