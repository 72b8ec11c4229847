import type { Api } from '../api/types';

export const syncService = (_api: Api) => ({});
