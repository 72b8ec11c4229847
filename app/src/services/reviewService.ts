import type { Api } from '../api/types';

export const reviewService = (_api: Api) => ({});
