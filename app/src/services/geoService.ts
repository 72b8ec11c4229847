import type { Api } from '../api/types';

export const geoService = (_api: Api) => ({});
