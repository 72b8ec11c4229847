import type { Feature } from '../feature';

export const geo: Feature = {};
