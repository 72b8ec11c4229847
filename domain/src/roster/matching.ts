import { groupBy } from '../common';
import { numberKeyOf, studentNumberMatcher } from '../students';
import type { Student, StudentChanges, StudentInput } from '../students';
import { missingDetails, rosterChanges, studentInputOf, type ReplacedDetail } from './merging';
import { sameName } from './sameness';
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

const couldBe = ({ firstName, lastName }: RosterEntry, student: Student) =>
  (!firstName && !lastName) ||
  sameName(firstName, student.firstName) ||
  sameName(lastName, student.lastName);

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
    if (zerosRestored && !couldBe(entry, student)) {
      return problem(
        `${entry.studentNumber} differs only in leading zeros from ${student.studentNumber}, who has another name. Check the number.`,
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
