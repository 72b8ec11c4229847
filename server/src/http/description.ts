import swagger from '@fastify/swagger';
import type { FastifyInstance } from 'fastify';
import type Joi from 'joi';
import toJsonSchema from 'joi-to-json';

const text = { type: 'string' } as const;

const REFUSAL = {
  description:
    '401 no session, 403 wrong role, 404 missing or out of scope, 409 conflict, 413 too large, 422 invalid, 429 too often, 503 no database',
  type: 'object',
  properties: {
    error: {
      type: 'object',
      properties: {
        code: text,
        message: text,
        fields: { type: 'object', additionalProperties: text },
      },
    },
    current: { type: 'object', description: "The server's copy, after a conflict" },
  },
};

const jsonSchemaOf = (schema: unknown) => schema && toJsonSchema(schema as Joi.Schema, 'open-api');

/** Builds the OpenAPI description from the endpoints' own schemas, so that it cannot drift. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    stripBasePath: false,
    openapi: {
      info: { title: 'Porchlight', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform({ schema, url, route }) {
      const { access, status = 200 } = route.config ?? {};
      const ids = [...url.matchAll(/:(\w+)/g)].map(([, name]) => [
        name,
        { ...text, format: 'uuid' },
      ]);
      return {
        url,
        schema: {
          summary: schema.summary,
          description: `Who may call: ${access}`,
          security: access === 'public' ? [] : [{ session: [] }],
          params: { type: 'object', properties: Object.fromEntries(ids) },
          querystring: jsonSchemaOf(schema.querystring),
          body: jsonSchemaOf(schema.body),
          response: {
            [status]: { description: schema.summary, type: status === 204 ? 'null' : 'object' },
            default: REFUSAL,
          },
        },
      };
    },
  });
}
