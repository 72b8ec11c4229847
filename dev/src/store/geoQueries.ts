import type { GeoQueries } from '@porchlight/server/geo/store';

export const geoQueries = (): GeoQueries => ({});
