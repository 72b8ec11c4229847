import { batchSchema, feedRequestSchema } from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { pull, push } from './service';

// A full batch of the longest notes, in a script that takes three bytes a character.
const BATCH_BODY_LIMIT = 2 * 1024 * 1024;

export const sync: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/sync',
      summary: 'What has changed since a cursor',
      access: 'staff',
      query: feedRequestSchema,
      handle: ({ context, caller, query }) => pull(context, caller, query),
    }),
    endpoint({
      method: 'POST',
      url: '/sync',
      summary: 'Apply queued changes in order',
      access: 'staff',
      body: batchSchema,
      bodyLimit: BATCH_BODY_LIMIT,
      handle: ({ context, caller, body }) => push(context, caller, body),
    }),
  ],
};
