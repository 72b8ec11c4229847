import type {
  Page,
  PageRequest,
  Student,
  StudentEdit,
  StudentFilters,
  StudentInput,
} from '@porchlight/domain';
import type { Api } from '../api/types';

export const studentService = (api: Api) => ({
  list: (query: StudentFilters & Partial<PageRequest>) =>
    api.get<Page<Student>>('/students', query),
  get: (id: string) => api.get<Student>(`/students/${encodeURIComponent(id)}`),
  create: (student: StudentInput) => api.post<Student>('/students', student),
  update: (id: string, edit: StudentEdit) => api.patch<Student>(`/students/${id}`, edit),
});
