import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../useClient';

export const studentKey = (id: string | undefined) => ['students', 'one', id];

/** Asks for nothing while there is no id. */
export function useStudent(id: string | undefined) {
  const { students } = useServices();
  return useQuery({ queryKey: studentKey(id), queryFn: id ? () => students.get(id) : skipToken });
}
