import type { AssignmentDetail, AssignmentType } from '@porchlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useServices } from '../useClient';

/** The student's earliest open assignment of that type, if there is one. */
export function useOpenWork(studentId: string, type: AssignmentType): AssignmentDetail | undefined {
  const { assignments } = useServices();
  return useQuery({
    queryKey: ['assignments', 'open', studentId, type],
    queryFn: () => assignments.list({ studentId, type, status: 'assigned', limit: 1 }),
  }).data?.items[0];
}
