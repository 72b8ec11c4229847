import type { Pages } from '../pages';

export const outcomesPages: Pages = {};
