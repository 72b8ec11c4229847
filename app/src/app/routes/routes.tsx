import type { Pages } from '../pages';

export const routesPages: Pages = {};
