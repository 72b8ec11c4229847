import { groupBy, searchWords } from '../common';
import { numberKeyOf, studentName, studentNumberMatcher } from '../students';
import type { Student, StudentChanges, StudentInput } from '../students';
import { missingDetails, rosterChanges, studentInputOf, type ReplacedDetail } from './merging';
import type { RosterChunk, RosterEntry, RosterResult } from './types';

export type RosterStep =
  | { action: 'create'; input: StudentInput }
  | { action: 'update'; student: Student; changes: StudentChanges }
  | { action: 'none' };

type Planned = RosterStep & { result: RosterResult };

const problem = (message: string): Planned => ({
  action: 'none',
  result: { status: 'problem', message },
});

/** A wholly different name means a wrong number, which would give one child another's history. */
function couldBe(entry: RosterEntry, student: Student): boolean {
  if (!entry.firstName || !entry.lastName || entry.lastName === student.lastName) return true;
  const known = searchWords(studentName(student));
  return searchWords(studentName(entry)).some((word) => known.includes(word));
}

/** What to do with each entry, given the students whose numbers could match. */
export function planRoster(
  { students: entries, defaultSchool }: RosterChunk,
  known: Student[],
  replaced: (ReplacedDetail & { studentId: string })[],
): Planned[] {
  const match = studentNumberMatcher(known, ({ studentNumber }) => studentNumber);
  const replacedFor = groupBy(replaced, ({ studentId }) => studentId);
  const seen = new Set<string>();

  function create(written: RosterEntry): Planned {
    const entry = { ...written, school: written.school || defaultSchool };
    const input = studentInputOf(entry);
    return input?.school
      ? { action: 'create', input, result: { status: 'new' } }
      : problem(missingDetails(entry));
  }

  function update(entry: RosterEntry, student: Student, zerosRestored: boolean): Planned {
    if (!couldBe(entry, student)) {
      return problem(
        `Student ${student.studentNumber} is on record under another name. Check the number, or edit their name first.`,
      );
    }
    const changes = rosterChanges(student, entry, replacedFor.get(student.id) ?? []);
    const fields = Object.keys(changes);
    return fields.length > 0
      ? { action: 'update', student, changes, result: { status: 'changed', fields, zerosRestored } }
      : { action: 'none', result: { status: 'unchanged', fields, zerosRestored } };
  }

  return entries.map((entry) => {
    const matched = match(entry.studentNumber);
    if (matched.found === 'several' && !entry.zerosMatter) {
      return problem(
        `${entry.studentNumber} is ambiguous: without its leading zeros it fits several students. Format the column as Text and export it again.`,
      );
    }
    const isKnown = matched.found === 'one' && !(matched.zerosRestored && entry.zerosMatter);
    const key = numberKeyOf((isKnown ? matched.item : entry).studentNumber);
    if (seen.has(key)) return problem('An earlier row has the same student number.');
    seen.add(key);
    return isKnown ? update(entry, matched.item, matched.zerosRestored) : create(entry);
  });
}
