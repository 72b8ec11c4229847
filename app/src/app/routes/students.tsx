import type { Pages } from '../pages';

export const studentsPages: Pages = {};
