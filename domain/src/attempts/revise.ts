import type { Acting, User } from '../accounts';
import { assertNotClosed, isClosed, type AssignmentDetail } from '../assignments';
import { changedFields, refuse, validate, withoutUndefined } from '../common';
import { outcomeOf, withAttempt } from './history';
import { outcomeSchema } from './schemas';
import type { Attempt, RevisionInput } from './types';

export function mayRevise(assignment: AssignmentDetail, attempt: Attempt, user: User): boolean {
  if (attempt.voided) return false;
  return user.role === 'coordinator' || (attempt.createdBy === user.id && !isClosed(assignment));
}

/** Amends or voids an attempt, and keeps the version that it replaces. */
export function reviseAttempt(
  assignment: AssignmentDetail,
  input: RevisionInput & { id: string; attemptId: string },
  acting: Acting,
): AssignmentDetail {
  const { user, now, timeZone } = acting;
  const attempt = assignment.attempts.find(({ id }) => id === input.attemptId);
  if (!attempt) throw refuse.notFound('attempt');
  if (attempt.revisions.some(({ id }) => id === input.id)) return assignment;
  if (attempt.voided) throw refuse.conflict('voided', 'This attempt was voided.', assignment);
  if (!mayRevise(assignment, attempt, user)) {
    assertNotClosed(assignment);
    throw refuse.wrongRole('Only its author or a coordinator can correct an attempt.');
  }

  const { id, reason, voided = false } = input;
  const before = outcomeOf(attempt, timeZone);
  const after = voided
    ? before
    : outcomeOf(validate(outcomeSchema, { ...before, ...withoutUndefined(input) }), timeZone);
  if (!voided && changedFields(before, after).length === 0) {
    throw refuse.invalid({ reason: 'Nothing has changed. Change a field or void the attempt.' });
  }
  const revision = { id, at: now, by: user.id, byName: user.name, reason, voided, before };
  const revisions = [...attempt.revisions, revision];
  return withAttempt(assignment, { ...attempt, ...after, voided, revisions }, acting);
}
