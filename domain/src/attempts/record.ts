import type { Acting } from '../accounts';
import { assertNotClosed, type AssignmentDetail } from '../assignments';
import { refuse, type Instant } from '../common';
import { outcomeOf, withAttempt } from './history';
import type { Attempt, AttemptInput } from './types';

// Wide enough for a slow upload and a phone that is a few minutes out.
export const CLOCK_TOLERANCE_MS = 10 * 60_000;

export const isInFuture = (at: Instant, now: Instant) =>
  Date.parse(at) - Date.parse(now) > CLOCK_TOLERANCE_MS;

export interface Recording extends Acting {
  /** The device's own time, sent with the batch, was far from the server's. */
  clockIsOff?: boolean;
}

export type PlacedAttempt = AttemptInput & { id: string; assignmentId: string };

export function newAttempt(input: PlacedAttempt, recording: Recording): Attempt {
  const { user, now, timeZone, clockIsOff } = recording;
  return {
    id: input.id,
    assignmentId: input.assignmentId,
    ...outcomeOf(input, timeZone),
    doorId: input.doorId ?? null,
    byPhone: input.byPhone ?? false,
    createdBy: user.id,
    createdByName: user.name,
    receivedAt: now,
    clockSuspect: clockIsOff || isInFuture(input.at, now),
    voided: false,
    revisions: [],
  };
}

export function assertSameStudent(assignment: AssignmentDetail, studentId?: string): void {
  if (studentId && studentId !== assignment.studentId) {
    throw refuse.conflict(
      'student_changed',
      'This assignment is now for a different student.',
      assignment,
    );
  }
}

export function recordAttempt(
  assignment: AssignmentDetail,
  input: PlacedAttempt,
  recording: Recording,
): AssignmentDetail {
  if (assignment.attempts.some(({ id }) => id === input.id)) return assignment;
  assertNotClosed(assignment);
  assertSameStudent(assignment, input.studentId);
  return withAttempt(assignment, newAttempt(input, recording), recording);
}
