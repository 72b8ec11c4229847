import type { Acting, User } from '../accounts';
import {
  academicYearOf,
  academicYearRange,
  addDays,
  changedFields,
  refuse,
  withoutUndefined,
} from '../common';
import type { Instant, PlainDate } from '../common';
import type { Student } from '../students';
import { assertNotClosed, isClosed, isOpen, moveStatus } from './status';
import type { Assignment, AssignmentDetail, AssignmentEdit, AssignmentInput } from './types';

/** The student and the advocate that an assignment is to have. */
export interface Parties {
  student: Student;
  advocate: Pick<User, 'id' | 'name'>;
}

/** A week from today, but no later than June 30, so that new work shows in this year's list. */
export function suggestedDueDate(today: PlainDate): PlainDate {
  const [inAWeek, yearEnd] = [addDays(today, 7), academicYearRange(academicYearOf(today)).to];
  return inAWeek < yearEnd ? inAWeek : yearEnd;
}

export function newAssignment(
  input: Pick<AssignmentInput, 'type' | 'dueDate' | 'referralReason'> & { id: string },
  { student, advocate }: Parties,
  now: Instant,
): AssignmentDetail {
  return {
    id: input.id,
    districtId: student.districtId,
    studentId: student.id,
    advocateId: advocate.id,
    type: input.type,
    dueDate: input.dueDate,
    referralReason: input.referralReason,
    academicYear: academicYearOf(input.dueDate),
    status: 'assigned',
    closeNote: null,
    statusChanges: [],
    grade: student.grade,
    school: student.school,
    attemptCount: 0,
    firstContactAt: null,
    lastAttemptAt: null,
    followUpDate: null,
    createdAt: now,
    updatedAt: now,
    version: 1,
    student,
    attempts: [],
    advocateName: advocate.name,
  };
}

/** Open work follows the student's grade and school; finished work keeps those that it had. */
export function withStudent<Kept extends Assignment>(assignment: Kept, student: Student) {
  const { grade, school } = isOpen(assignment) ? student : assignment;
  return { ...assignment, student, studentId: student.id, grade, school };
}

// Either change would alter what the attempts on record say happened.
const FIXED_BY_ATTEMPTS: Record<string, string> = {
  studentId: 'Its attempts are about this student. Create a new assignment for the other one.',
  type: 'Its type cannot change once it has attempts. Create a new assignment instead.',
};

function assertHistoryHolds(current: AssignmentDetail, changed: string[]): void {
  const message = changed.map((name) => FIXED_BY_ATTEMPTS[name]).find(Boolean);
  if (message && current.attempts.length > 0) {
    throw refuse.conflict('has_attempts', message, current);
  }
}

export function editAssignment(
  current: AssignmentDetail,
  { version, status, closeNote, ...fields }: AssignmentEdit,
  newParties: Partial<Parties>,
  acting: Acting,
): AssignmentDetail {
  if (version !== current.version) throw refuse.staleVersion('assignment', current);
  const changed = changedFields(current, fields);
  // A caller who sends the whole record back with one field changed is not asking for a move.
  const isMove = status !== undefined && (status !== current.status || changed.length === 0);
  const moved = isMove ? moveStatus(current, status, acting, closeNote) : current;
  if (changed.length > 0 && isClosed(moved)) assertNotClosed(current);
  if (!isMove && closeNote && closeNote !== current.closeNote) {
    assertNotClosed(current);
    throw refuse.invalid({ closeNote: 'A note goes with closing. Send the status too.' });
  }
  assertHistoryHolds(current, changed);
  const edited = {
    ...moved,
    ...withoutUndefined(fields),
    advocateName: newParties.advocate?.name ?? current.advocateName,
    updatedAt: acting.now,
    version: version + 1,
  };
  return withStudent(edited, newParties.student ?? current.student);
}
