import type { Api } from '../api/types';

export const reportService = (_api: Api) => ({});
