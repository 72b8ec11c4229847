export type GeoRows = unknown;
