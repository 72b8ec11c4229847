import type { Feature } from '../feature';

export const browsing: Feature = {};
