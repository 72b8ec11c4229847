import { pageFields, refreshSchema, signInSchema } from '@porchlight/domain';
import type { PageRequest, SessionTokens } from '@porchlight/domain';
import Joi from 'joi';
import { endpoint } from '../http/endpoint';
import { assertOwnSite, refreshCookie, type Exchange } from './cookies';
import { listDevices, signOutDevice } from './devices';
import { findSession, refreshSession, signOut, type IssuedTokens } from './sessions';
import { signIn } from './signIn';
import { deviceName, withSource } from './source';

function withCookie(exchange: Exchange, { refreshToken, ...rest }: IssuedTokens): SessionTokens {
  refreshCookie(exchange).set(refreshToken);
  return rest;
}

export const sessionEndpoints = [
  endpoint({
    method: 'POST',
    url: '/auth/login',
    summary: 'Sign in',
    access: 'public',
    body: signInSchema,
    async handle(call) {
      const { context, body, request } = call;
      if (body.cookie) assertOwnSite(call);
      const device = deviceName(request.headers['user-agent']);
      return withSource(call, async (source) => {
        const tokens = await signIn(context, body, source, device);
        return body.cookie ? withCookie(call, tokens) : tokens;
      });
    },
  }),
  endpoint({
    method: 'POST',
    url: '/auth/refresh',
    summary: 'Trade the refresh token, from the body or the cookie, for new tokens',
    access: 'public',
    body: refreshSchema,
    async handle(call) {
      const { context, body } = call;
      if (body.refreshToken) return refreshSession(context, body);
      const refreshToken = refreshCookie(call).read();
      return withCookie(call, await refreshSession(context, { ...body, refreshToken }));
    },
  }),
  endpoint({
    method: 'POST',
    url: '/auth/logout',
    summary: 'End the session of the bearer token, the refresh token or the cookie',
    access: 'public',
    body: refreshSchema,
    status: 204,
    async handle(call) {
      const { context, body, request } = call;
      const cookie = refreshCookie(call);
      const inCookie = cookie.read();
      const refreshToken = body.refreshToken ?? inCookie;
      await signOut(context, { ...body, refreshToken }, request.headers.authorization);
      // A sign-out that was made offline can arrive when the cookie is already the next user's.
      if (inCookie && !(await findSession(context, { refreshToken: inCookie }))) cookie.clear();
    },
  }),
  endpoint({
    method: 'GET',
    url: '/auth/sessions',
    summary: 'List your signed-in devices',
    access: 'staff',
    query: Joi.object<PageRequest>(pageFields),
    handle: ({ context, caller, query }) => listDevices(context, caller, query),
  }),
  endpoint({
    method: 'DELETE',
    url: '/auth/sessions/:id',
    summary: 'Sign one of your devices out',
    access: 'staff',
    status: 204,
    handle: ({ context, caller, params }) => signOutDevice(context, caller, params.id),
  }),
];
