import { Refusal } from '@porchlight/domain';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type { Context } from '../context';
import { LIFETIMES, SECOND } from './limits';

export interface Exchange {
  context: Context;
  request: FastifyRequest;
  reply: FastifyReply;
}

/**
 * SameSite alone would trust the district's other sites, which share its domain. A caller that
 * sends neither header is no browser, so nobody else's cookie can be riding along with it.
 */
export function assertOwnSite({ context, request }: Exchange): void {
  const { origin, 'sec-fetch-site': site } = request.headers;
  const { publicUrl } = context.settings;
  if (origin === publicUrl || site === 'same-origin' || (!origin && !site)) return;
  throw new Refusal(403, { code: 'cross_site', message: `Open Porchlight at ${publicUrl}.` });
}

function privateCookie(baseName: string, lifetimeMs: number) {
  return (exchange: Exchange) => {
    const { context, request, reply } = exchange;
    const secure = context.settings.publicUrl.startsWith('https:');
    // With the prefix, no other site on the district's domain can plant one.
    const name = secure ? `__Host-${baseName}` : baseName;
    const options = { path: '/', httpOnly: true, sameSite: 'strict', secure } as const;
    return {
      read() {
        const value = request.cookies[name];
        if (value) assertOwnSite(exchange);
        return value;
      },
      set: (value: string) =>
        void reply.setCookie(name, value, { ...options, maxAge: lifetimeMs / SECOND }),
      clear: () => void reply.clearCookie(name, options),
    };
  };
}

export const refreshCookie = privateCookie('porchlight_refresh', LIFETIMES.session);

/** Marks a device that someone has signed in on. It opens nothing by itself. */
export const deviceCookie = privateCookie('porchlight_device', LIFETIMES.familiarSource);
