import { GRADES, type StudentFilters } from '@porchlight/domain';
import { useCallback, useState } from 'react';
import type { LooseParams } from '../navigation';

/** School, grade and "No location" live in the URL. The search does not, since it names a child. */
export function useStudentFilters(params: LooseParams, setParams: (params: LooseParams) => void) {
  const [text, setText] = useState('');
  const chosen = {
    school: params?.school || undefined,
    grade: GRADES.find((grade) => String(grade) === params?.grade),
    noLocation: params?.noLocation === 'true' || undefined,
  };
  const filters: StudentFilters = { q: text.trim() || undefined, ...chosen };
  const change = useCallback(
    (changes: Partial<typeof chosen>) =>
      setParams(
        Object.fromEntries(
          Object.entries(changes).map(([name, value]) => [name, value?.toString()]),
        ),
      ),
    [setParams],
  );
  function clear() {
    setText('');
    change({ school: undefined, grade: undefined, noLocation: undefined });
  }
  const isNarrowed = Object.values(filters).some((value) => value !== undefined);
  return { text, chosen, filters, isNarrowed, setText, change, clear };
}

export type StudentSearch = ReturnType<typeof useStudentFilters>;
