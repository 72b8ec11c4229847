export * from './referrals';
export * from './split';
