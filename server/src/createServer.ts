import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import fastifyStatic from '@fastify/static';
import '@fastify/swagger';
import { check, refuse } from '@porchlight/domain';
import Fastify from 'fastify';
import type Joi from 'joi';
import { createContext, type OutsideParts } from './context';
import { endpoints, jobs } from './features';
import { serveEndpoint } from './http/endpoint';
import { answerError } from './http/errors';
import { runJobs } from './runJobs';

export interface ServerParts extends Omit<OutsideParts, 'reportFault'> {
  /** The folder of the web build, when this server is to serve it. */
  webRoot?: string;
  /** Where log lines go. Without it there are none. */
  logTo?: { write: (line: string) => void };
}

export async function createServer({ webRoot, logTo, ...parts }: ServerParts) {
  const server = Fastify({
    logger: logTo ? { stream: logTo } : false,
    disableRequestLogging: true,
  });
  const context = createContext({
    ...parts,
    reportFault: (err, during) => server.log.error({ err, during }, 'background work failed'),
  });

  server.setErrorHandler(answerError);
  server.setValidatorCompiler<Joi.Schema>(({ schema }) => (input) => {
    const checked = check(schema, input ?? {});
    return checked.fields ? { error: refuse.invalid(checked.fields) } : checked;
  });
  await server.register(cookie);
  await server.register(compress);
  await server.register(cors, {
    origin: [parts.settings.publicUrl],
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
  });
  await server.register(
    async (api) => endpoints.forEach((served) => serveEndpoint(api, context, served)),
    { prefix: '/api' },
  );
  if (webRoot) await server.register(fastifyStatic, { root: webRoot });
  server.setNotFoundHandler((request, reply) => {
    if (!webRoot || request.url.startsWith('/api/')) throw refuse.notFound('page');
    return reply.sendFile('index.html');
  });

  const stopJobs = runJobs(context, jobs);
  server.addHook('onClose', async () => {
    await stopJobs();
    await context.geo.close();
  });
  return { server, context };
}
