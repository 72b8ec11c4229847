import Joi from 'joi';
import type { Point } from './types';

export const latitude = Joi.number().unsafe().min(-90).max(90);
export const longitude = Joi.number().unsafe().min(-180).max(180);
export const pointFields = { lat: latitude.required(), lng: longitude.required() };
export const pointSchema = Joi.object<Point>(pointFields);
