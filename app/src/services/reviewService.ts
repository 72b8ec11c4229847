import type {
  LateNote,
  LateNoteDecision,
  LateNoteDetail,
  LateNoteFilters,
  Page,
  ProposalDecision,
  ReviewCounts,
  Student,
} from '@porchlight/domain';
import type { Api } from '../api/types';

export const reviewService = (api: Api) => ({
  counts: () => api.get<ReviewCounts>('/review'),
  lateNotes: (filters: LateNoteFilters, cursor?: string) =>
    api.get<Page<LateNoteDetail>>('/late-notes', { ...filters, cursor }),
  decideLateNote: (id: string, decision: LateNoteDecision) =>
    api.patch<LateNote>(`/late-notes/${id}`, decision),
  proposals: (cursor?: string) => api.get<Page<Student>>('/proposals', { cursor }),
  decideProposal: (studentId: string, proposalId: string, decision: ProposalDecision) =>
    api.patch<Student>(`/students/${studentId}/proposals/${proposalId}`, decision),
});
