import { refuse, UUID_PATTERN, type Role } from '@porchlight/domain';
import type { FastifyInstance, FastifyReply, FastifyRequest, HTTPMethods } from 'fastify';
import type Joi from 'joi';
import { authenticate } from '../auth/authenticate';
import type { Caller, Context } from '../context';
import { rateLimitFor } from './limits';

/** Who may call. There is no default, so no route can be left open by accident. */
export type Access = Role | 'staff' | 'public';

type ParamsOf<Url> = Url extends `${string}:${infer Name}/${infer Rest}`
  ? Record<Name, string> & ParamsOf<Rest>
  : Url extends `${string}:${infer Name}`
    ? Record<Name, string>
    : unknown;

interface Call<Url, Who, Query, Body> {
  context: Context;
  caller: Who extends 'public' ? undefined : Caller;
  /** Every path parameter is a UUID. */
  params: ParamsOf<Url>;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

export interface Endpoint<Url = string, Who = Access, Query = unknown, Body = unknown> {
  method: HTTPMethods;
  url: Url;
  summary: string;
  access: Who;
  query?: Joi.ObjectSchema<Query>;
  body?: Joi.ObjectSchema<Body>;
  /** On success; 200 unless given. */
  status?: number;
  bodyLimit?: number;
  handle(call: Call<Url, Who, Query, Body>): Promise<unknown>;
}

declare module 'fastify' {
  interface FastifyRequest {
    caller?: Caller;
  }
  interface FastifyContextConfig extends Partial<Pick<Endpoint, 'access' | 'status'>> {}
}

/** Gives the handler the types that its URL, access and schemas imply. */
export function endpoint<Url extends string, Who extends Access, Query, Body>(
  definition: Endpoint<Url, Who, Query, Body>,
): Endpoint {
  return definition as Endpoint;
}

function idsIn(params: unknown): Record<string, string> {
  const ids = Object.entries(params as Record<string, string>);
  if (!ids.every(([, id]) => UUID_PATTERN.test(id))) throw refuse.notFound();
  return Object.fromEntries(ids.map(([name, id]) => [name, id.toLowerCase()]));
}

export function serveEndpoint(api: FastifyInstance, context: Context, served: Endpoint): void {
  const { method, url, summary, access, query, body, status = 200, bodyLimit } = served;
  api.route({
    method,
    url,
    bodyLimit,
    // A HEAD request would run, and audit, a whole export that nobody receives.
    exposeHeadRoute: access === 'public',
    config: { access, status, rateLimit: rateLimitFor(method, url, access === 'public') },
    schema: { summary, ...(query && { querystring: query }), ...(body && { body }) },
    // Before the body is read, so that a stranger costs nothing and learns nothing from a 422.
    async onRequest(request) {
      if (access === 'public') return;
      request.caller = await authenticate(context, request.headers.authorization);
      if (access !== 'staff' && access !== request.caller.user.role) throw refuse.wrongRole();
    },
    handler(request, reply) {
      reply.code(status);
      const { caller, params, query, body } = request;
      return served.handle({ context, caller, params: idsIn(params), query, body, request, reply });
    },
  });
}
