import type { Api } from '../api/types';

export const teamService = (_api: Api) => ({});
