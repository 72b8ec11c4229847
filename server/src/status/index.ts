import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';

export const status: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/health',
      summary: 'Whether the database answers',
      access: 'public',
      async handle({ context }) {
        await context.store.ping();
        return { service: 'porchlight', status: 'ok' };
      },
    }),
    endpoint({
      method: 'GET',
      url: '/openapi.json',
      summary: 'This description',
      access: 'public',
      handle: async ({ request }) => request.server.swagger(),
    }),
  ],
};
