export * from './actor';
export * from './chromium';
export * from './mailbox';
export * from './production';
export * from './scratch';
export * from './testDistrict';
