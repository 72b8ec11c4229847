import Joi from 'joi';
import type { Point } from './types';

export const latitude = Joi.number().unsafe().min(-90).max(90);
export const longitude = Joi.number().unsafe().min(-180).max(180);
export const pointFields = { lat: latitude.required(), lng: longitude.required() };
export const pointSchema = Joi.object<Point>(pointFields);

const COORDINATES = /^\(?(-?\d+\.\d+)°? ?([ns])?[,; ]+(-?\d+\.\d+)°? ?([ew])?\)?$/;

/** Latitude and longitude as map apps copy them: "47.61, -122.33" or "47.61° N, 122.33° W". */
export function readCoordinates(text: string): Point | null {
  const match = COORDINATES.exec(text.trim().toLowerCase().replaceAll('−', '-'));
  if (!match) return null;
  const [, lat, northOrSouth, lng, eastOrWest] = match;
  const point = {
    lat: northOrSouth === 's' ? -Math.abs(Number(lat)) : Number(lat),
    lng: eastOrWest === 'w' ? -Math.abs(Number(lng)) : Number(lng),
  };
  return pointSchema.validate(point).error ? null : point;
}
