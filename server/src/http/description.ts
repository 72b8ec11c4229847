import swagger from '@fastify/swagger';
import { PAYLOAD_SCHEMAS } from '@porchlight/domain';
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

// The converter writes two things that no value can meet: a pattern with its flag left in, and for
// a conditional field a choice between two schemas that both allow anything.
function mend(this: { type?: string }, keyword: string, value: unknown) {
  if (keyword === 'pattern' && typeof value === 'string') return value.replace(/\/i$/, '');
  return keyword === 'oneOf' && this.type ? undefined : value;
}

const jsonSchemaOf = (schema: unknown) =>
  schema && JSON.parse(JSON.stringify(toJsonSchema(schema as Joi.Schema, 'open-api'), mend));

/** Builds the OpenAPI description from the endpoints' own schemas, so that it cannot drift. */
export async function describeApi(api: FastifyInstance): Promise<void> {
  await api.register(swagger, {
    stripBasePath: false,
    openapi: {
      info: { title: 'Porchlight', version: '1' },
      components: {
        securitySchemes: { session: { type: 'http', scheme: 'bearer' } },
        schemas: Object.fromEntries(
          Object.entries(PAYLOAD_SCHEMAS).map(([entity, schema]) => [entity, jsonSchemaOf(schema)]),
        ),
      },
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
