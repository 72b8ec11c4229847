import type { Api } from '../api/types';

export const rosterService = (_api: Api) => ({});
