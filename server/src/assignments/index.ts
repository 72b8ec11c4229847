import { randomUUID } from 'node:crypto';
import {
  assignmentEditSchema,
  assignmentSchema,
  attemptSchema,
  revisionSchema,
} from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { applyNow } from '../sync/batch';
import { bulkEndpoints } from './bulkEndpoints';
import { getAssignment, getAttempt } from './load';
import { createAssignment, deleteAssignment, updateAssignment } from './service';

export const assignments: Feature = {
  endpoints: [
    ...bulkEndpoints,
    endpoint({
      method: 'GET',
      url: '/assignments/:id',
      summary: 'An assignment with its student and attempts',
      access: 'staff',
      handle: ({ context, caller, params }) =>
        getAssignment(context.store.scoped(caller.scope), params.id),
    }),
    endpoint({
      method: 'POST',
      url: '/assignments',
      summary: 'Assign a visit or a call',
      access: 'coordinator',
      body: assignmentSchema,
      status: 201,
      handle: ({ context, caller, body }) => createAssignment(context, caller, body),
    }),
    endpoint({
      method: 'PATCH',
      url: '/assignments/:id',
      summary: 'Edit, close or reopen an assignment',
      access: 'coordinator',
      body: assignmentEditSchema,
      handle: ({ context, caller, params, body }) =>
        updateAssignment(context, caller, params.id, body),
    }),
    endpoint({
      method: 'DELETE',
      url: '/assignments/:id',
      summary: 'Delete an assignment that nobody has worked on',
      access: 'coordinator',
      status: 204,
      handle: ({ context, caller, params }) => deleteAssignment(context, caller, params.id),
    }),
    endpoint({
      method: 'POST',
      url: '/assignments/:id/attempts',
      summary: 'Record an outcome',
      access: 'staff',
      body: attemptSchema,
      status: 201,
      async handle({ context, caller, params, body: { id = randomUUID(), ...outcome } }) {
        const payload = { ...outcome, id, assignmentId: params.id };
        await applyNow(context, caller, [{ entity: 'attempt', payload }]);
        return getAttempt(context.store.scoped(caller.scope), id);
      },
    }),
    endpoint({
      method: 'POST',
      url: '/assignments/:id/attempts/:attemptId/revisions',
      summary: 'Correct or void an attempt',
      access: 'staff',
      body: revisionSchema,
      status: 201,
      async handle({ context, caller, params: { id, attemptId }, body }) {
        const payload = { ...body, assignmentId: id, attemptId };
        await applyNow(context, caller, [{ entity: 'revision', payload }]);
        return getAttempt(context.store.scoped(caller.scope), attemptId);
      },
    }),
  ],
};
