import type { Pages } from '../pages';

export const attentionPages: Pages = {};
