import rateLimit from '@fastify/rate-limit';
import type { FastifyInstance, FastifyRequest } from 'fastify';

export const DEFAULT_BODY_LIMIT = 256 * 1024;

// Requests a minute, for each route and server process. Guessing at one account is slowed apart
// from these, so the figure for an address leaves room for a whole district behind it.
const PER_ADDRESS = 3000;
const PER_USER = 30_000;
const PER_USER_WHEN_COSTLY = 300;

const COSTLY = /^\/(exports|reports)\/|^\/geo\/(legs|matrix)$|\.pdf$/;
// Polling costs no more than checking a limit would. A limit on refreshing would let one stranger
// cut off every signed-in device behind the same address.
const UNLIMITED = ['GET /health', 'GET /sync', 'POST /auth/refresh'];

export function rateLimitFor(method: string, url: string, isPublic: boolean) {
  if (UNLIMITED.includes(`${method} ${url}`)) return false;
  if (isPublic) return { max: PER_ADDRESS };
  return { max: COSTLY.test(url) ? PER_USER_WHEN_COSTLY : PER_USER };
}

export async function limitRates(api: FastifyInstance): Promise<void> {
  await api.register(rateLimit, {
    global: false,
    timeWindow: 60_000,
    keyGenerator: (request: FastifyRequest) => request.caller?.user.id ?? request.ip,
  });
}
