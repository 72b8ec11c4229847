// A log line is built from a fixed list of fields, never from what a request or a row held: URLs
// carry search text, and a database error's message can quote a name.
import type { FastifyInstance } from 'fastify';

export interface LogDestination {
  write: (line: string) => void;
}

function describeFault(error: Error & { code?: string }) {
  const frames =
    String(error?.stack)
      .replace(error?.message, '')
      .match(/^\s+at .*/gm) ?? [];
  return { type: error?.name, code: error?.code, message: '', stack: frames.join('\n') };
}

export function loggerFor(stream: LogDestination | undefined) {
  if (!stream) return false;
  return {
    stream,
    serializers: { err: describeFault, req: () => ({}) },
    hooks: {
      // Fastify's own warnings quote the URL or the error in their text.
      logMethod(this: unknown, [fields, text]: unknown[], log: (...args: never[]) => void) {
        const isFault =
          typeof fields === 'object' && fields && ('err' in fields || fields instanceof Error);
        Reflect.apply(log, this, isFault ? [fields, 'fault'] : [fields, text]);
      },
    },
  };
}

const POLLED = ['/api/health', '/api/sync'];

export function logRequests(api: FastifyInstance): void {
  api.addHook('onResponse', ({ method, routeOptions, caller, log }, reply, done) => {
    const route = routeOptions.url ?? '';
    const status = reply.statusCode;
    if (status !== 200 || method !== 'GET' || !POLLED.includes(route)) {
      log.info({
        method,
        route,
        status,
        ms: Math.round(reply.elapsedTime),
        userId: caller?.user.id,
      });
    }
    done();
  });
}
