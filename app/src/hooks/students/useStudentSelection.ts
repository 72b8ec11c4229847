import { byId, type Student } from '@porchlight/domain';
import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';

const KEY = ['selectedStudents'];
const NOBODY: Student[] = [];

/**
 * The students ticked for assigning. They travel between pages in the query cache, which keeps
 * them out of the URL and is emptied at sign-out.
 */
export function useStudentSelection() {
  const cache = useQueryClient();
  const { data: students = NOBODY } = useQuery<Student[]>({ queryKey: KEY, queryFn: skipToken });
  const update = (change: (selected: Student[]) => Student[]) =>
    void cache.setQueryData<Student[]>(KEY, (selected = NOBODY) => change(selected));
  return {
    students,
    add: (more: Student[]) => update((selected) => [...byId([...selected, ...more]).values()]),
    remove: (id: string) => update((selected) => selected.filter((student) => student.id !== id)),
    clear: () => update(() => NOBODY),
  };
}
