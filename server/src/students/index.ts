import type { Feature } from '../feature';

export const students: Feature = {};
