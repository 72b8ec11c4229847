import compress from '@fastify/compress';
import { refuse } from '@porchlight/domain';
import Fastify, { LogController } from 'fastify';
import { createContext, type OutsideParts } from './context';
import { jobs } from './features';
import { serveApi } from './http/api';
import { protectBrowsers } from './http/browserSafety';
import { answerError } from './http/errors';
import { DEFAULT_BODY_LIMIT } from './http/limits';
import { loggerFor, type LogDestination } from './http/logging';
import { serveWebApp } from './http/webApp';
import { runJobs } from './runJobs';

// The largest body, over a weak signal.
const REQUEST_TIMEOUT_MS = 120_000;
// A smaller reply fits in a connection's first packets as it is.
const COMPRESS_FROM_BYTES = 8192;
// After each chunk the compressor waits for this thread, which an export keeps busy.
const LARGE_CHUNKS = { chunkSize: 64 * 1024 };

export interface ServerParts extends Omit<OutsideParts, 'reportFault'> {
  /** The folder of the web build, when this server is to serve it. */
  webRoot?: string;
  /** Where log lines go. Without it there are none. */
  logTo?: LogDestination;
}

export async function createServer({ webRoot, logTo, ...parts }: ServerParts) {
  const server = Fastify({
    logger: loggerFor(logTo),
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: parts.settings.trustProxy,
    bodyLimit: DEFAULT_BODY_LIMIT,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
  });
  const context = createContext({
    ...parts,
    reportFault: (err, during) => server.log.error({ err, during }),
  });

  server.setErrorHandler(answerError);
  await protectBrowsers(server, parts.settings.publicUrl);
  await server.register(compress, {
    encodings: ['br', 'gzip'],
    globalDecompression: false,
    threshold: COMPRESS_FROM_BYTES,
    zlibOptions: LARGE_CHUNKS,
    brotliOptions: LARGE_CHUNKS,
  });
  await server.register((api) => serveApi(api, context), { prefix: '/api' });
  if (webRoot) await serveWebApp(server, webRoot);
  else server.setNotFoundHandler(() => Promise.reject(refuse.notFound('page')));

  const stopJobs = runJobs(context, jobs);
  // Otherwise a connection that finishes its request during shutdown is kept alive for a minute.
  server.addHook('preClose', async () => void (server.server.keepAliveTimeout = 1));
  server.addHook('onClose', async () => {
    await stopJobs();
    await context.geo.close();
  });
  return { server, context };
}
