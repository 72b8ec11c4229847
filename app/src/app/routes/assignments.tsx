import type { Pages } from '../pages';

export const assignmentsPages: Pages = {};
