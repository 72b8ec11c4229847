import { Refusal, type Student } from '@porchlight/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useServices } from '../useClient';
import { useRefreshServerData } from '../useServerData';

const studentKey = (id: string | undefined) => ['students', 'one', id];

/** Asks for nothing while there is no id. */
export function useStudent(id: string | undefined) {
  const { students } = useServices();
  const { data, error, refetch, isLoading } = useQuery({
    queryKey: studentKey(id),
    queryFn: id ? () => students.get(id) : skipToken,
  });
  const wasErased = error instanceof Refusal && error.status === 404;
  return { data: wasErased ? undefined : data, error, refetch, isLoading };
}

/** Call with the server's reply to a save. Their page shows it at once, and the rest catch up. */
export function useShowSavedStudent() {
  const cache = useQueryClient();
  const refresh = useRefreshServerData();
  return (student: Student) => {
    cache.setQueryData(studentKey(student.id), student);
    refresh();
  };
}
