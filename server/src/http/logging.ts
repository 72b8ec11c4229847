// A log line is built from a fixed list of fields, never from what a request or a row held: URLs
// carry search text, and a database error's message can quote a name.
import type { FastifyInstance, FastifyServerOptions } from 'fastify';

export interface LogDestination {
  write: (line: string) => void;
}

type Fault = Error & { code?: string };

function describeFault(error: Fault) {
  const frames =
    String(error?.stack)
      .replace(error?.message, '')
      .match(/^\s+at .*/gm) ?? [];
  return { type: error?.name, code: error?.code, message: '', stack: frames.join('\n') };
}

// The compressor reports a cancelled download as an error, and gives it no code.
const CALLER_HUNG_UP = /^premature close$/i;

/** The fault in a call to the logger, in any of the forms that Fastify and its plugins use. */
function faultIn(first: unknown, isAboutRequest: () => boolean): Fault | undefined {
  if (first instanceof Error) return first;
  // Fastify's warnings about a request quote its URL. The stack still says which warning it was.
  if (typeof first === 'string') return isAboutRequest() ? new Error() : undefined;
  return (first as { err?: Fault } | undefined)?.err;
}

export function loggerFor(stream: LogDestination | undefined): FastifyServerOptions['logger'] {
  if (!stream) return false;
  return {
    stream,
    serializers: { err: describeFault, req: () => ({}) },
    hooks: {
      logMethod(args, log) {
        const [first] = args;
        const err = faultIn(first, () => 'reqId' in this.bindings());
        if (!err) return log.apply(this, args);
        const { during } = first as { during?: string };
        if (!CALLER_HUNG_UP.test(err.message)) log.call(this, { err, during }, 'fault');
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
