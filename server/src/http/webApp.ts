import fastifyStatic from '@fastify/static';
import { refuse } from '@porchlight/domain';
import type { FastifyInstance } from 'fastify';

const HAS_CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the web build. Any path that names no file is one of the app's own pages. */
export async function serveWebApp(server: FastifyInstance, root: string): Promise<void> {
  await server.register(fastifyStatic, {
    root,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.setHeader(
        'cache-control',
        HAS_CONTENT_HASH.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  server.setNotFoundHandler(({ method, url }, reply) => {
    const namesFile = /^[^?]*\.\w+(\?|$)/.test(url);
    if (namesFile || url.startsWith('/api/') || !['GET', 'HEAD'].includes(method))
      throw refuse.notFound('page');
    return reply.sendFile('index.html');
  });
}
