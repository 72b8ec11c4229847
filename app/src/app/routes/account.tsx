import type { Pages } from '../pages';

export const accountPages: Pages = {};
