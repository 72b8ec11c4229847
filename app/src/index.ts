export { createApp } from './app/createApp';
export type { Notice, Notifier } from './platform/notifier';
