import { countOf, MAX_PAGE_SIZE, REFERRAL_FILE_LIMITS } from '@porchlight/domain';
import type { Student, StudentFilters } from '@porchlight/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { useServices } from '../useClient';
import { useStudentSelection } from './useStudentSelection';

const MOST_AT_ONCE = REFERRAL_FILE_LIMITS.maxRows;

/** Selecting on the Students page. Ticks outlast a change of search, so a group can be gathered. */
export function useStudentTicking(filters: StudentFilters) {
  const services = useServices();
  const selection = useStudentSelection();
  const [started, setStarted] = useState(false);
  const ids = useMemo(() => new Set(selection.students.map(({ id }) => id)), [selection.students]);
  useFocusEffect(useCallback(() => () => setStarted(false), []));

  function assertRoomFor(students: Student[]) {
    if (ids.size + students.filter(({ id }) => !ids.has(id)).length <= MOST_AT_ONCE) return;
    throw new Error(
      `Up to ${countOf(MOST_AT_ONCE, 'student')} can be assigned at once. Narrow the list first.`,
    );
  }

  async function tickMatching() {
    const matching: Student[] = [];
    let cursor: string | undefined;
    do {
      const page = await services.students.list({ ...filters, limit: MAX_PAGE_SIZE, cursor });
      matching.push(...page.items);
      assertRoomFor(matching);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    selection.add(matching);
  }

  async function toggle(student: Student) {
    if (ids.has(student.id)) return selection.remove(student.id);
    assertRoomFor([student]);
    selection.add([student]);
  }

  function end() {
    setStarted(false);
    selection.clear();
  }
  return {
    isActive: started || ids.size > 0,
    ids,
    start: () => setStarted(true),
    toggle,
    tickMatching,
    end,
  };
}

export type StudentTicking = ReturnType<typeof useStudentTicking>;
