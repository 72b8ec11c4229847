import type { Acting } from '../accounts';
import { isClosed, withStatus, type AssignmentDetail, type StatusChange } from '../assignments';
import { compareText, dateIn, type Instant, type PlainDate } from '../common';
import type { Attempt, Outcome } from './types';

/** Only the reported fields, without those that do not apply. */
export function outcomeOf(source: Outcome, timeZone: string): Outcome {
  const { at, contactMade, personContacted, absenceReason, notes, followUp } = source;
  return {
    at,
    contactMade,
    personContacted,
    absenceReason,
    result: contactMade ? null : source.result,
    notes,
    followUp,
    followUpDate: followUp ? (source.followUpDate ?? dateIn(timeZone, at)) : null,
  };
}

/** Nothing happens after the server has heard of it, whatever a fast clock says. */
export function happenedAt({ at, receivedAt }: Pick<Attempt, 'at' | 'receivedAt'>): Instant {
  return at < receivedAt ? at : receivedAt;
}

export function compareAttempts(a: Attempt, b: Attempt): number {
  return (
    compareText(happenedAt(a), happenedAt(b)) ||
    compareText(a.at, b.at) ||
    compareText(a.receivedAt, b.receivedAt) ||
    compareText(a.id, b.id)
  );
}

/** A close ends a follow-up for good, unless a correction made since has set a new date. */
function followUpFrom(last: Attempt, { statusChanges }: AssignmentDetail): PlainDate | null {
  const redated = last.revisions.filter(({ before }) => before.followUpDate !== last.followUpDate);
  const setAt = redated.at(-1)?.at ?? last.receivedAt;
  const isEnded = statusChanges.some((change) => isClosed(change) && change.at > setAt);
  return isEnded ? null : last.followUpDate;
}

/** Puts the attempt in the history, and brings the status and the summary in line with it. */
export function withAttempt(
  assignment: AssignmentDetail,
  attempt: Attempt,
  acting: Acting,
): AssignmentDetail {
  const others = assignment.attempts.filter(({ id }) => id !== attempt.id);
  const attempts = [...others, attempt].sort(compareAttempts);
  const standing = attempts.filter(({ voided }) => !voided);
  const firstContact = standing.find(({ contactMade }) => contactMade);
  const last = standing.at(-1);
  const summarized = {
    ...assignment,
    attempts,
    attemptCount: standing.length,
    firstContactAt: firstContact ? happenedAt(firstContact) : null,
    lastAttemptAt: last ? happenedAt(last) : null,
    updatedAt: acting.now,
    version: assignment.version + 1,
  };
  if (isClosed(assignment)) return summarized;
  return withStatus(
    { ...summarized, followUpDate: last ? followUpFrom(last, assignment) : null },
    firstContact ? 'completed' : 'assigned',
    acting,
  );
}

/** Attempts and status changes together, newest first. */
export function timelineOf({
  attempts,
  statusChanges,
}: AssignmentDetail): (Attempt | StatusChange)[] {
  const timeOf = (event: Attempt | StatusChange) =>
    'status' in event ? event.at : happenedAt(event);
  return [...attempts, ...statusChanges]
    .sort((a, b) => compareText(timeOf(a), timeOf(b)))
    .reverse();
}

export const isOnlyContact = ({ attempts }: AssignmentDetail, { id }: Attempt) =>
  attempts.every((attempt) => (attempt.contactMade && !attempt.voided) === (attempt.id === id));
