import { useServices } from '../useClient';
import { usePagedQuery } from '../useServerData';

/** A student's assignments from every year, newest first. */
export function useStudentWork(studentId: string) {
  const { assignments } = useServices();
  return usePagedQuery(['assignments', 'ofStudent', studentId], (cursor) =>
    assignments.list({ studentId, sort: 'dueDate', descending: true, cursor }),
  );
}

export type StudentWork = ReturnType<typeof useStudentWork>;
