import {
  lateNoteDecisionSchema,
  lateNoteQuerySchema,
  proposalDecisionSchema,
  proposalQuerySchema,
  type ReviewCounts,
} from '@porchlight/domain';
import type { Feature } from '../feature';
import { endpoint } from '../http/endpoint';
import type { Tables } from '../store/types';
import { decideLateNote, listLateNotes } from './lateNotes';
import { decideProposal, listStudentsWithProposals } from './proposals';

const countWaiting = async (db: Tables): Promise<ReviewCounts> => ({
  lateNotes: await db.lateNotes.count({ state: 'waiting' }),
  studentsWithProposals: await db.students.count({ hasProposals: true }),
});

export const review: Feature = {
  endpoints: [
    endpoint({
      method: 'GET',
      url: '/review',
      summary: 'How much waits for a coordinator to decide',
      access: 'coordinator',
      handle: ({ context, caller }) => countWaiting(context.store.scoped(caller.scope)),
    }),
    endpoint({
      method: 'GET',
      url: '/late-notes',
      summary: 'Outcomes that arrived after their assignment was closed, moved or deleted',
      access: 'coordinator',
      query: lateNoteQuerySchema,
      handle: ({ context, caller, query }) =>
        listLateNotes(context.store.scoped(caller.scope), query),
    }),
    endpoint({
      method: 'PATCH',
      url: '/late-notes/:id',
      summary: 'File a late note into the history, or dismiss it',
      access: 'coordinator',
      body: lateNoteDecisionSchema,
      handle: ({ context, caller, params, body }) =>
        decideLateNote(context, caller, params.id, body),
    }),
    endpoint({
      method: 'GET',
      url: '/proposals',
      summary: 'The students for whom a new address or phone has been proposed',
      access: 'coordinator',
      query: proposalQuerySchema,
      handle: ({ context, caller, query }) =>
        listStudentsWithProposals(context.store.scoped(caller.scope), query),
    }),
    endpoint({
      method: 'PATCH',
      url: '/students/:id/proposals/:proposalId',
      summary: 'Accept or decline a proposed address or phone',
      access: 'coordinator',
      body: proposalDecisionSchema,
      handle: ({ context, caller, params, body }) =>
        decideProposal(context, caller, { ...params, ...body }),
    }),
  ],
};
