import { assignmentQuerySchema, assignmentViewSchema } from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { getWorkSummary, listAssignmentIds, listAssignments } from './service';

export const browsing: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/assignments',
      summary: 'Assignments that match the filters, with counts by status',
      access: 'staff',
      query: assignmentQuerySchema,
      handle: ({ context, caller, query }) => listAssignments(context, caller, query),
    }),
    endpoint({
      method: 'GET',
      url: '/assignments/ids',
      summary: 'The ids of the assignments that match the filters, for a bulk change',
      access: 'coordinator',
      query: assignmentViewSchema,
      handle: async ({ context, caller, query }) => ({
        ids: await listAssignmentIds(context, caller, query),
      }),
    }),
    endpoint({
      method: 'GET',
      url: '/assignments/summary',
      summary: 'How much work is open in each year, overdue, and due a follow-up',
      access: 'staff',
      handle: ({ context, caller }) => getWorkSummary(context, caller),
    }),
  ],
};
