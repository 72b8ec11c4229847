import Joi from 'joi';
import type { User } from '../accounts';
import type { AssignmentInput, AssignmentType } from '../assignments';
import { field, searchWords } from '../common';
import { REFERRAL_FILE_LIMITS, type Problem, type ReferralFileRow } from '../files';
import { studentName, studentNumberField, studentNumberMatcher, type Student } from '../students';

export interface OpenWork {
  student: Pick<Student, 'id' | 'address'>;
  type: AssignmentType;
  advocateId: string;
}

/** The students whom some numbers could mean, and what is open for them and their siblings. */
export interface ReferralLookup {
  students: Student[];
  openWork: OpenWork[];
}

export const referralLookupSchema = Joi.object<{ studentNumbers: string[] }>({
  studentNumbers: field
    .list(studentNumberField, REFERRAL_FILE_LIMITS.maxRows)
    .label('One batch of referrals')
    .required(),
});

/** For the rows that do not give their own. */
export type ReferralDefaults = Pick<AssignmentInput, 'type' | 'dueDate' | 'referralReason'>;

export interface Referral extends ReferralDefaults {
  line: number;
  student: Student;
  advocateId?: string;
  zerosRestored: boolean;
  /** The student already has an open assignment of this type. */
  hasOpenWork: boolean;
}

type Advocate = Pick<User, 'id' | 'name' | 'email'>;

const nameKey = (name: string) => searchWords(name).sort().join(' ');

function advocateFinder(advocates: Advocate[]) {
  const keys = advocates.map(({ name }) => nameKey(name));
  return (written: string) => {
    const [address, key] = [written.toLowerCase(), nameKey(written)];
    return advocates.filter(({ email }, index) => email === address || keys[index] === key);
  };
}

export const workKey = (studentId: string, type: AssignmentType) => `${studentId} ${type}`;

/** Each row becomes a referral, or a problem that says why it cannot. */
export function matchReferrals(
  rows: ReferralFileRow[],
  { students, openWork }: ReferralLookup,
  advocates: Advocate[],
  defaults: ReferralDefaults,
): { referrals: Referral[]; problems: Problem[] } {
  const findStudent = studentNumberMatcher(students, ({ studentNumber }) => studentNumber);
  const findAdvocates = advocateFinder(advocates);
  const open = new Set(openWork.map(({ student, type }) => workKey(student.id, type)));
  const referrals = new Map<string, Referral>();

  /** Returns what is wrong with the row, if it cannot be taken. */
  function take({ line, studentNumber, advocate, type = defaults.type, ...row }: ReferralFileRow) {
    const match = findStudent(studentNumber);
    if (match.found === 'none')
      return `No student has the number ${studentNumber}. Check it, or add the student.`;
    if (match.found === 'several')
      return `${studentNumber} fits several students. Write it with its leading zeros.`;
    const [named, namesake] = advocate ? findAdvocates(advocate) : [];
    if (advocate && !named)
      return `"${advocate}" is not an active advocate. Use a name or email from the Team tab.`;
    if (namesake) return `Several advocates are called "${advocate}". Use the email address.`;
    const key = workKey(match.item.id, type);
    const earlier = referrals.get(key);
    if (earlier) return `${studentName(match.item)} is already on line ${earlier.line}.`;
    referrals.set(key, {
      line,
      student: match.item,
      type,
      dueDate: row.dueDate ?? defaults.dueDate,
      referralReason: row.reason ?? defaults.referralReason,
      advocateId: named?.id,
      zerosRestored: match.zerosRestored,
      hasOpenWork: open.has(key),
    });
    return null;
  }
  const problems = rows.flatMap((row) => {
    const message = take(row);
    return message ? { line: row.line, message } : [];
  });
  return { referrals: [...referrals.values()], problems };
}
