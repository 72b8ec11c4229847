import type { Api } from '../api/types';

export const accountService = (_api: Api) => ({});
