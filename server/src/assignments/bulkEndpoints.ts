import { bulkCreateSchema, bulkEditSchema, referralLookupSchema } from '@porchlight/domain';
import { endpoint } from '../http/endpoint';
import { createMany, editMany } from './bulk';
import { lookUpReferrals } from './referrals';

// Room for a full list in which every referral reason is as long as it can be.
const BULK_BODY_BYTES = 2 * 1024 * 1024;

export const bulkEndpoints = [
  endpoint({
    method: 'POST',
    url: '/referrals/lookup',
    summary: 'The students behind some student numbers, and their households’ open work',
    access: 'coordinator',
    body: referralLookupSchema,
    handle: ({ context, caller, body }) =>
      lookUpReferrals(context.store.scoped(caller.scope), body.studentNumbers),
  }),
  endpoint({
    method: 'POST',
    url: '/assignments/bulk',
    summary: 'Assign many visits or calls, with a result for each',
    access: 'coordinator',
    body: bulkCreateSchema,
    bodyLimit: BULK_BODY_BYTES,
    handle: async ({ context, caller, body }) => ({
      results: await createMany(context, caller, body.assignments),
    }),
  }),
  endpoint({
    method: 'PATCH',
    url: '/assignments/bulk',
    summary: 'Reassign, reschedule or close many assignments, with a result for each',
    access: 'coordinator',
    body: bulkEditSchema,
    handle: async ({ context, caller, body }) => ({
      results: await editMany(context, caller, body),
    }),
  }),
];
