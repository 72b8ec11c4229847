import type { StudentFilters } from '@porchlight/domain';
import { useServices } from '../useClient';
import { usePagedQuery } from '../useServerData';

export function useStudents(filters: StudentFilters, limit = 50) {
  const { students } = useServices();
  return usePagedQuery(['students', 'list', filters, limit], (cursor) =>
    students.list({ ...filters, limit, cursor }),
  );
}

export type StudentList = ReturnType<typeof useStudents>;
