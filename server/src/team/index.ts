import { handOverSchema, invitationSchema, pageFields, userEditSchema } from '@porchlight/domain';
import type { PageRequest } from '@porchlight/domain';
import Joi from 'joi';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import { createUserCommand } from './createUserCommand';
import { listTeam } from './listTeam';
import { handOver, invite, resendInvitation, updateUser } from './service';

export const team: Feature = {
  commands: [createUserCommand],
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/users',
      summary: 'List the team, with caseloads and last sync',
      access: 'coordinator',
      query: Joi.object<PageRequest>(pageFields),
      handle: ({ context, caller, query }) => listTeam(context, caller, query),
    }),
    endpoint({
      method: 'POST',
      url: '/users',
      summary: 'Invite someone by a mailed code',
      access: 'coordinator',
      body: invitationSchema,
      status: 201,
      handle: ({ context, caller, body }) => invite(context, caller, body),
    }),
    endpoint({
      method: 'POST',
      url: '/users/:id/invitation',
      summary: 'Mail the invitation again, with a new code',
      access: 'coordinator',
      status: 202,
      handle: ({ context, caller, params }) => resendInvitation(context, caller, params.id),
    }),
    endpoint({
      method: 'PATCH',
      url: '/users/:id',
      summary: 'Rename, change the role of, deactivate or reactivate someone',
      access: 'coordinator',
      body: userEditSchema,
      handle: ({ context, caller, params, body }) => updateUser(context, caller, params.id, body),
    }),
    endpoint({
      method: 'POST',
      url: '/users/:id/handover',
      summary: "Give all of someone's open work and follow-ups to an advocate",
      access: 'coordinator',
      body: handOverSchema,
      handle: ({ context, caller, params, body }) =>
        handOver(context, caller, params.id, body.advocateId),
    }),
  ],
};
