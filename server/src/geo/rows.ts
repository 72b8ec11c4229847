import type { Bounds, Instant, Point } from '@porchlight/domain';

/** A district has at most one map, and any number of address files. */
export interface GeoImportRow {
  districtId: string;
  id: string;
  source: 'map' | 'addresses';
  importedAt: Instant;
  /** Where most of a map's roads lie. */
  bounds: Bounds | null;
  /** The router's graph was built for it. */
  hasRoads: boolean;
}

export interface AddressPointRow extends Point {
  districtId: string;
  id: string;
  importId: string;
  /** House number and street, as they are compared. */
  key: string;
  unit: string;
  city: string;
  zip: string;
}

/** Names, each with the grid cells where it was seen. */
export type Sightings = [name: string, cells: number[]][];

/** The names in one import. They are read once and kept in memory; the points are not. */
export interface GeoNames {
  streets: string[];
  /** The keys of the streets whose houses are numbered like 88-49. */
  hyphenatedStreets: string[];
  cities: Sightings;
  zips: Sightings;
  counties: Sightings;
  /** The cities that the map marks as places. The others are named only by addresses. */
  towns: string[];
  neighbourhoods: string[];
  states: string[];
}

export interface GeoRows {
  geoImports: GeoImportRow;
  geoNames: { districtId: string; id: string; names: GeoNames };
  addressPoints: AddressPointRow;
}
