import type { Api } from '../api/types';

export const routeService = (_api: Api) => ({});
