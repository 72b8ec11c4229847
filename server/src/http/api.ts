import cookie from '@fastify/cookie';
import { check, refuse } from '@porchlight/domain';
import type { FastifyInstance } from 'fastify';
import type Joi from 'joi';
import type { Context } from '../context';
import { endpoints } from '../features';
import { API_HEADERS } from './browserSafety';
import { describeApi } from './description';
import { serveEndpoint } from './endpoint';
import { limitRates } from './limits';
import { logRequests } from './logging';

function acceptOnlyJson(api: FastifyInstance): void {
  const parseJson = api.getDefaultJsonParser('error', 'error');
  // Another site can send a form or plain text without asking first, but not JSON.
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) =>
      body === '' ? done(null, undefined) : void parseJson(request, body, done),
  );
}

export async function serveApi(api: FastifyInstance, context: Context): Promise<void> {
  await api.register(cookie);
  await limitRates(api);
  await describeApi(api);
  acceptOnlyJson(api);
  logRequests(api);
  api.setValidatorCompiler<Joi.Schema>(({ schema }) => (input) => {
    const checked = check(schema, input ?? {});
    return checked.fields ? { error: refuse.invalid(checked.fields) } : checked;
  });
  api.addHook('onRequest', (_request, reply, done) => {
    reply.headers(API_HEADERS);
    done();
  });
  api.addHook('onRoute', ({ config, url }) => {
    if (!config?.access) throw new Error(`${url} does not say who may call it.`);
  });
  for (const served of endpoints) serveEndpoint(api, context, served);
}
