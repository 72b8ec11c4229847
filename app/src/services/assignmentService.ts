import type {
  AssignmentDetail,
  AssignmentEdit,
  AssignmentInput,
  AssignmentPage,
  AssignmentQuery,
} from '@porchlight/domain';
import type { Api } from '../api/types';

export const assignmentService = (api: Api) => ({
  list: (query: Partial<AssignmentQuery>) => api.get<AssignmentPage>('/assignments', query),
  get: (id: string) => api.get<AssignmentDetail>(`/assignments/${id}`),
  create: (input: AssignmentInput) => api.post<AssignmentDetail>('/assignments', input),
  update: (id: string, edit: AssignmentEdit) =>
    api.patch<AssignmentDetail>(`/assignments/${id}`, edit),
  remove: (id: string) => api.delete(`/assignments/${id}`),
});
