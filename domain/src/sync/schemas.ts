import Joi from 'joi';
import { attemptSchema, revisionSchema } from '../attempts';
import { field, validate } from '../common';
import { pointFields } from '../geo';
import {
  routeDetailFields,
  routeSchema,
  routeStateField,
  stopsField,
  stopUpdateSchema,
} from '../routes';
import { addressField, phoneField } from '../students';
import { MAX_BATCH_LENGTH } from './types';
import type { BatchRequest, Change, ChangeEntity, FeedRequest } from './types';

const onAssignment = { assignmentId: field.id().required() };
const onRoute = { routeId: field.id().required() };
const basis = { version: field.version(), after: field.id() };

export const proposalSchema = Joi.object<{ address?: string; guardianPhone?: string }>({
  address: addressField.empty(''),
  guardianPhone: phoneField.empty(''),
})
  .or('address', 'guardianPhone')
  .messages({ 'object.missing': 'Enter a new address or phone number.' });

export const PAYLOAD_SCHEMAS: Record<ChangeEntity, Joi.ObjectSchema> = {
  attempt: attemptSchema.append(onAssignment),
  revision: revisionSchema.append({ ...onAssignment, attemptId: field.id().required() }),
  pin: Joi.object({
    ...onAssignment,
    ...pointFields,
    routeId: field.id(),
    address: addressField.allow('').required(),
  }),
  proposal: proposalSchema.append({ ...onAssignment, studentId: field.id() }),
  route: routeSchema,
  routeDetails: Joi.object({ ...onRoute, ...basis, ...routeDetailFields }),
  routeState: Joi.object({ ...onRoute, state: routeStateField.required(), at: field.instant() }),
  routeDeletion: Joi.object(onRoute),
  stopList: Joi.object({ ...onRoute, ...basis, stops: stopsField }),
  addedStops: Joi.object({ ...onRoute, ...basis, stops: stopsField }),
  stop: stopUpdateSchema.append({ ...onRoute, ...onAssignment }),
};

const entitySchema = Joi.object<{ entity: ChangeEntity }>({
  entity: field.oneOf(Object.keys(PAYLOAD_SCHEMAS)).required(),
});

export function validateChange(change: BatchRequest['changes'][number]): Change {
  const { entity } = validate(entitySchema, { entity: change.entity });
  return {
    id: change.id,
    entity,
    payload: validate(PAYLOAD_SCHEMAS[entity], change.payload ?? {}),
  };
}

export const feedRequestSchema = Joi.object<FeedRequest>({
  since: Joi.string().max(300).allow('').empty(null),
  records: Joi.boolean(),
  year: field.academicYear().pattern(/^[12]/),
});

export const batchSchema = feedRequestSchema.append<BatchRequest>({
  changes: field
    .list(
      Joi.object({
        id: Joi.string().max(100).required(),
        entity: Joi.any().description('Names the schema, in components, that its payload follows'),
        payload: Joi.any(),
      }),
      MAX_BATCH_LENGTH,
    )
    .label('A batch of changes')
    .required(),
  // However wrong the device's clock is, its notes must get through.
  sentAt: Joi.string().max(40),
  unlessReset: Joi.boolean(),
});
