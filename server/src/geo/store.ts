export type GeoQueries = object;

export const geoQueries = (): GeoQueries => ({});
