export { createClient, type ClientParts } from './createClient';
export type * from './types';
