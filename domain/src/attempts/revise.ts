import type { Acting, User } from '../accounts';
import { assertNotClosed, isClosed, type AssignmentDetail } from '../assignments';
import { changedFields, refuse, validate, withoutUndefined } from '../common';
import { outcomeOf, withAttempt } from './history';
import { isInFuture } from './record';
import { outcomeSchema } from './schemas';
import type { Attempt, Outcome, RevisionInput } from './types';

export function mayRevise(assignment: AssignmentDetail, attempt: Attempt, user: User): boolean {
  if (attempt.voided) return false;
  return user.role === 'coordinator' || (attempt.createdBy === user.id && !isClosed(assignment));
}

function amended(before: Outcome, changes: RevisionInput, timeZone: string): Outcome {
  const takesContactBack = before.contactMade && changes.contactMade === false;
  const merged = {
    ...before,
    ...(takesContactBack && { personContacted: null, absenceReason: null }),
    ...withoutUndefined(changes),
  };
  const after = outcomeOf(validate(outcomeSchema, merged), timeZone);
  if (changedFields(before, after).length === 0) {
    throw refuse.invalid({ reason: 'Nothing has changed. Change a field or void the attempt.' });
  }
  return after;
}

/** The attempt amended or voided, with the version that this replaces. It checks nobody's right. */
export function revisedAttempt(
  attempt: Attempt,
  input: RevisionInput & { id: string },
  { user, now, timeZone }: Acting,
): Attempt {
  const { id, reason, voided = false } = input;
  const before = outcomeOf(attempt, timeZone);
  const after = voided ? before : amended(before, input, timeZone);
  const revision = { id, at: now, by: user.id, byName: user.name, reason, voided, before };
  return {
    ...attempt,
    ...after,
    voided,
    clockSuspect:
      after.at === before.at ? attempt.clockSuspect : isInFuture(after.at, attempt.receivedAt),
    revisions: [...attempt.revisions, revision],
  };
}

export function reviseAttempt(
  assignment: AssignmentDetail,
  input: RevisionInput & { id: string; attemptId: string },
  acting: Acting,
): AssignmentDetail {
  const attempt = assignment.attempts.find(({ id }) => id === input.attemptId);
  if (!attempt) throw refuse.notFound('attempt');
  if (attempt.revisions.some(({ id }) => id === input.id)) return assignment;
  if (attempt.voided) throw refuse.conflict('voided', 'This attempt was voided.', assignment);
  if (!mayRevise(assignment, attempt, acting.user)) {
    if (attempt.createdBy === acting.user.id) assertNotClosed(assignment);
    throw refuse.wrongRole('Only its author or a coordinator can correct an attempt.');
  }
  return withAttempt(assignment, revisedAttempt(attempt, input, acting), acting);
}
