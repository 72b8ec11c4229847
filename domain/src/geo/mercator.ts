// The flat world of web maps: a square from 0 to 1, with its origin in the north-west.
import type { Bounds, Point } from './types';

/** The zoom levels at which street tiles are cut. Closer views enlarge the last. */
export const TILE_ZOOMS = { min: 6, max: 14 };

const MAX_LATITUDE = 85;

export interface FlatPoint {
  x: number;
  y: number;
}

export function flatten({ lat, lng }: Point): FlatPoint {
  const radians = (Math.max(-MAX_LATITUDE, Math.min(MAX_LATITUDE, lat)) * Math.PI) / 180;
  return { x: lng / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(radians)) / (2 * Math.PI) };
}

export function unflatten({ x, y }: FlatPoint): Point {
  const radians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI));
  return { lat: (radians * 180) / Math.PI, lng: (x - 0.5) * 360 };
}

export function boundsOf(points: Iterable<Point>): Bounds {
  const bounds = { west: 180, south: 90, east: -180, north: -90 };
  for (const { lat, lng } of points) {
    bounds.west = Math.min(bounds.west, lng);
    bounds.south = Math.min(bounds.south, lat);
    bounds.east = Math.max(bounds.east, lng);
    bounds.north = Math.max(bounds.north, lat);
  }
  return bounds;
}

export function cornersOf({ west, south, east, north }: Bounds): [Point, Point] {
  return [
    { lat: north, lng: west },
    { lat: south, lng: east },
  ];
}

export function centerOf({ west, south, east, north }: Bounds): Point {
  return { lat: (south + north) / 2, lng: (west + east) / 2 };
}

/** Six decimals place a point within four inches. */
export function roundPoint({ lat, lng }: Point): Point {
  return { lat: Math.round(lat * 1e6) / 1e6, lng: Math.round(lng * 1e6) / 1e6 };
}
