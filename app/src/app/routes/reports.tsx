import type { Pages } from '../pages';

export const reportsPages: Pages = {};
