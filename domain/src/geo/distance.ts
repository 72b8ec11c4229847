import type { Leg, MaybePoint, Point } from './types';

export const METERS_PER_MILE = 1609.344;
const EARTH_RADIUS_METERS = 6_371_008.8;
// About 18 mph as the crow flies, which is what town driving comes to.
const STRAIGHT_LINE_METERS_PER_SECOND = 8;

const radians = (degrees: number) => (degrees * Math.PI) / 180;

export function haversineMeters(from: Point, to: Point): number {
  const chord =
    Math.sin(radians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(radians(from.lat)) *
      Math.cos(radians(to.lat)) *
      Math.sin(radians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(chord)));
}

export function straightLeg(from: Point, to: Point): Leg {
  const meters = Math.round(haversineMeters(from, to));
  const seconds = Math.round(meters / STRAIGHT_LINE_METERS_PER_SECOND);
  return { meters, seconds, approximate: meters > 0, polyline: null };
}

export function straightTable(points: Point[]): number[][] {
  return points.map((from) => points.map((to) => straightLeg(from, to).meters));
}

export function pointOf({ lat, lng }: MaybePoint): Point | null {
  return lat === null || lng === null ? null : { lat, lng };
}
