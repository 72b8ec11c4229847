import type { Feature } from '../feature';

export const roster: Feature = {};
