import Joi from 'joi';
import { field } from '../common';
import { pointFields } from '../geo';
import { addressField } from '../students';
import { MAX_STOPS, ROUTE_STATE_LABELS, STOP_STATE_LABELS } from './types';
import type { RouteInput, StopInput, StopUpdate } from './types';

const place = Joi.object({ ...pointFields, label: field.text(300).empty('') }).allow(null);

export const routeDetailFields = {
  name: field.text(60).label('Name'),
  date: field.date().label('Date'),
  start: place,
  end: place,
};

export const routeStateField = field.oneOf(Object.keys(ROUTE_STATE_LABELS));

export const routeSchema = Joi.object<RouteInput>({
  id: field.id().empty(null),
  name: routeDetailFields.name.required(),
  date: routeDetailFields.date.empty(null).required(),
});

export const routeDateSchema = Joi.object<Pick<RouteInput, 'date'>>({
  date: routeSchema.extract('date'),
});

export const placeSearchSchema = Joi.object<{ address: string }>({
  address: addressField.required(),
});

export const stopAddressSchema = Joi.object<Pick<StopInput, 'address'>>({
  address: addressField.allow('', null),
});

export const stopsField = field
  .list(stopAddressSchema.append({ assignmentId: field.id().required() }), MAX_STOPS)
  .label('The stop list')
  .required();

export const stopUpdateSchema = Joi.object<StopUpdate>({
  state: field.oneOf(Object.keys(STOP_STATE_LABELS)).required(),
  arrivedAt: field.instant().empty(null),
});
