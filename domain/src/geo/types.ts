export interface Point {
  lat: number;
  lng: number;
}

export interface MaybePoint {
  lat: number | null;
  lng: number | null;
}

export interface Distance {
  meters: number;
  /** A straight line in place of a road. */
  approximate: boolean;
}

export interface Leg extends Distance {
  seconds: number;
  /** The road's shape, encoded with precision 6. A straight line has none. */
  polyline: string | null;
}

export interface DistanceTable {
  meters: number[][];
  approximate: boolean;
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

/** The street map that a district imported. */
export interface DistrictMap {
  /** Changes with each import. */
  id: string;
  bounds: Bounds;
}

/** A house on a map or in an address file, as it is written there. */
export interface AddressPoint extends Point {
  number: string;
  street: string;
  unit: string;
  city: string;
  state: string;
  zip: string;
}
