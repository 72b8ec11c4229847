import { randomUUID } from 'node:crypto';
import {
  field,
  pageFields,
  routeDetailFields,
  routeSchema,
  routeStateField,
  stopsField,
  stopUpdateSchema,
} from '@porchlight/domain';
import type { StopInput } from '@porchlight/domain';
import Joi from 'joi';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { applyNow } from '../sync/batch';
import { mileageEndpoints } from './mileageEndpoints';
import { getRoute } from './records';
import { changeRoute, listRouteAssignments, listRoutes, patchRoute } from './service';
import type { RoutePatch, RouteQuery } from './service';

const DETAILS = Object.keys(routeDetailFields);

const routeEditSchema = DETAILS.reduce(
  (schema, detail) => schema.with(detail, 'version'),
  Joi.object<RoutePatch>({
    ...routeDetailFields,
    version: field.version(),
    state: routeStateField,
  }).or('state', ...DETAILS),
);

export const routes: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/routes',
      summary: 'Routes, latest date first',
      access: 'staff',
      query: Joi.object<RouteQuery>({
        ...pageFields,
        advocateId: field.id(),
        state: routeStateField,
        from: field.date(),
        to: field.date(),
      }),
      handle: ({ context, caller, query }) => listRoutes(context, caller, query),
    }),
    endpoint({
      method: 'GET',
      url: '/routes/:id',
      summary: 'A route with its stops',
      access: 'staff',
      handle: ({ context, caller, params }) =>
        getRoute(context.store.scoped(caller.scope), params.id),
    }),
    endpoint({
      method: 'GET',
      url: '/routes/:id/assignments',
      summary: 'The assignments that a route visits',
      access: 'staff',
      handle: ({ context, caller, params }) => listRouteAssignments(context, caller, params.id),
    }),
    endpoint({
      method: 'POST',
      url: '/routes',
      summary: 'Create a route',
      access: 'advocate',
      body: routeSchema,
      status: 201,
      handle: ({ context, caller, body: { id = randomUUID(), name, date } }) =>
        changeRoute(context, caller, id, { entity: 'route', payload: { id, name, date } }),
    }),
    endpoint({
      method: 'PATCH',
      url: '/routes/:id',
      summary: 'Edit, start or complete a route',
      access: 'advocate',
      body: routeEditSchema,
      handle: ({ context, caller, params, body }) => patchRoute(context, caller, params.id, body),
    }),
    endpoint({
      method: 'DELETE',
      url: '/routes/:id',
      summary: 'Delete a draft route',
      access: 'advocate',
      status: 204,
      handle: ({ context, caller, params }) =>
        applyNow(context, caller, [{ entity: 'routeDeletion', payload: { routeId: params.id } }]),
    }),
    endpoint({
      method: 'PUT',
      url: '/routes/:id/stops',
      summary: 'Replace the list of stops',
      access: 'advocate',
      body: Joi.object<{ version: number; stops: StopInput[] }>({
        version: field.version().required(),
        stops: stopsField,
      }),
      handle: ({ context, caller, params: { id: routeId }, body }) =>
        changeRoute(context, caller, routeId, {
          entity: 'stopList',
          payload: { ...body, routeId },
        }),
    }),
    endpoint({
      method: 'POST',
      url: '/routes/:id/import',
      summary: 'Add stops at the end',
      access: 'advocate',
      body: Joi.object<{ stops: StopInput[] }>({ stops: stopsField }),
      handle: ({ context, caller, params: { id: routeId }, body }) =>
        changeRoute(context, caller, routeId, {
          entity: 'addedStops',
          payload: { ...body, routeId },
        }),
    }),
    endpoint({
      method: 'PATCH',
      url: '/routes/:id/stops/:assignmentId',
      summary: 'Mark a stop done, skip it, or undo a skip',
      access: 'advocate',
      body: stopUpdateSchema,
      handle: ({ context, caller, params: { id: routeId, assignmentId }, body }) =>
        changeRoute(context, caller, routeId, {
          entity: 'stop',
          payload: { ...body, routeId, assignmentId },
        }),
    }),
    ...mileageEndpoints,
  ],
};
