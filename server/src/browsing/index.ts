import { assignmentQuerySchema } from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { listAssignments } from './service';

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
  ],
};
