import {
  addressField,
  field,
  MAX_STOPS,
  pointSchema,
  TILE_ZOOMS,
  type Point,
} from '@porchlight/domain';
import Joi from 'joi';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { commands } from './commands';
import { describeMap, readTile, type Tile } from './maps';
import { retryWaitingRoutes } from './roads/routeLegs';

/** A full route, with its start and its end. */
const MAX_POINTS = MAX_STOPS + 2;

const pointsSchema = Joi.object<{ points: Point[] }>({
  points: field.list(pointSchema, MAX_POINTS).required(),
});

const tileIndex = Joi.number()
  .integer()
  .min(0)
  .less(2 ** TILE_ZOOMS.max)
  .required();

export const geo: Feature = {
  commands,
  jobs: [{ name: 'measuring routes', everyMs: 5000, run: retryWaitingRoutes }],
  endpoints: [
    endpoint({
      method: 'POST',
      url: '/geo/geocode',
      summary: 'The location of an address, or null where there is any doubt',
      access: 'staff',
      body: Joi.object<{ address: string }>({ address: addressField.required() }),
      async handle({ context, caller, body }) {
        const [location = null] = await context.geo.locate(caller.district.id, [body.address]);
        return { location };
      },
    }),
    endpoint({
      method: 'POST',
      url: '/geo/legs',
      summary: 'The drive from each point to the next',
      access: 'staff',
      body: pointsSchema,
      handle: async ({ context, caller, body }) => ({
        legs: await context.geo.legs(caller.district.id, body.points),
      }),
    }),
    endpoint({
      method: 'POST',
      url: '/geo/matrix',
      summary: 'The driving distance from every point to every other',
      access: 'staff',
      body: pointsSchema,
      handle: ({ context, caller, body }) => context.geo.matrix(caller.district.id, body.points),
    }),
    endpoint({
      method: 'GET',
      url: '/geo/map',
      summary: 'The district’s street map, if it has imported one',
      access: 'staff',
      handle: async ({ context, caller }) => ({
        map: await describeMap(context, caller.district.id),
      }),
    }),
    endpoint({
      method: 'GET',
      url: '/geo/tile',
      summary: 'One vector tile of the street map',
      access: 'staff',
      query: Joi.object<Tile & { map: string }>({
        map: field.id().required(),
        z: tileIndex.max(TILE_ZOOMS.max),
        x: tileIndex,
        y: tileIndex,
      }),
      async handle({ context, caller, query: { map, ...tile }, reply }) {
        const bytes = await readTile(context, caller.district.id, map, tile);
        reply.type('application/vnd.mapbox-vector-tile').header('content-encoding', 'gzip');
        return bytes;
      },
    }),
  ],
};
