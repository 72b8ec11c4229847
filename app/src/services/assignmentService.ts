import type {
  AssignmentDetail,
  AssignmentEdit,
  AssignmentInput,
  AssignmentPage,
  AssignmentQuery,
  AssignmentView,
  BulkEdit,
  BulkResult,
  ReferralLookup,
  WorkSummary,
} from '@porchlight/domain';
import type { Api } from '../api/types';

type BulkReply = { results: BulkResult[] };

export const assignmentService = (api: Api) => ({
  list: (query: Partial<AssignmentQuery>) => api.get<AssignmentPage>('/assignments', query),
  ids: (view: AssignmentView) => api.get<{ ids: string[] }>('/assignments/ids', view),
  summary: () => api.get<WorkSummary>('/assignments/summary'),
  get: (id: string) => api.get<AssignmentDetail>(`/assignments/${id}`),
  create: (input: AssignmentInput) => api.post<AssignmentDetail>('/assignments', input),
  update: (id: string, edit: AssignmentEdit) =>
    api.patch<AssignmentDetail>(`/assignments/${id}`, edit),
  remove: (id: string) => api.delete(`/assignments/${id}`),
  lookUpReferrals: (studentNumbers: string[]) =>
    api.post<ReferralLookup>('/referrals/lookup', { studentNumbers }),
  createMany: (assignments: AssignmentInput[]) =>
    api.post<BulkReply>('/assignments/bulk', { assignments }),
  editMany: (edit: BulkEdit) => api.patch<BulkReply>('/assignments/bulk', edit),
});
