import { GRADES, type StudentFilters } from '@porchlight/domain';
import { useState } from 'react';
import type { LooseParams } from '../navigation';

/** School, grade and "No location" live in the URL. The search does not, since it names a child. */
export function useStudentFilters(params: LooseParams, setParams: (params: LooseParams) => void) {
  const [text, setText] = useState('');
  const filters: StudentFilters = {
    q: text.trim() || undefined,
    school: params?.school || undefined,
    grade: GRADES.find((grade) => String(grade) === params?.grade),
    noLocation: params?.noLocation === 'true' || undefined,
  };
  function change(changes: Omit<StudentFilters, 'q'>) {
    const { school, grade, noLocation } = { ...filters, ...changes };
    setParams({ school, grade: grade?.toString(), noLocation: noLocation ? 'true' : undefined });
  }
  function clear() {
    setText('');
    change({ school: undefined, grade: undefined, noLocation: false });
  }
  const isNarrowed = Object.values(filters).some((value) => value !== undefined);
  return { text, filters, isNarrowed, setText, change, clear };
}

export type StudentSearch = ReturnType<typeof useStudentFilters>;
