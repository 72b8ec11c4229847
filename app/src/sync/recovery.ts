// A server that was restored from a backup has forgotten what came after it. The cache still holds
// the user's own share of that, so it is sent again under the same ids.
import { byId, outcomeOf } from '@porchlight/domain';
import type { AssignmentDetail, Attempt, Instant, NewChange } from '@porchlight/domain';
import type { Profile } from './cacheHead';

const RECENT_MS = 30 * 24 * 60 * 60_000;

type Lost = NewChange<'attempt' | 'revision'>;

/** The changes that built an attempt, oldest first, each with who made it and when. */
function stepsOf(attempt: Attempt, studentId: string, timeZone: string) {
  const { id, assignmentId, doorId, byPhone, revisions } = attempt;
  const version = (index: number) => revisions[index]?.before ?? outcomeOf(attempt, timeZone);
  const recorded: Lost = {
    entity: 'attempt',
    payload: { ...version(0), id, assignmentId, studentId, byPhone, ...(doorId && { doorId }) },
  };
  const corrections = revisions.map(({ by, at, reason, voided, ...revision }, index) => {
    const about = { id: revision.id, assignmentId, attemptId: id, reason, voided };
    const change: Lost = { entity: 'revision', payload: { ...version(index + 1), ...about } };
    return { id: revision.id, by, at, change };
  });
  return [{ id, by: attempt.createdBy, at: attempt.receivedAt, change: recorded }, ...corrections];
}

/** The user's recent outcomes and corrections that are in `cached` and not in `reloaded`. */
export function lostChanges(
  cached: Iterable<AssignmentDetail>,
  reloaded: AssignmentDetail[],
  { user, district }: Profile,
  now: Instant,
): Lost[] {
  const attempts = reloaded.flatMap((assignment) => assignment.attempts);
  const kept = byId([...attempts, ...attempts.flatMap(({ revisions }) => revisions)]);
  const isRecent = (at: Instant) => Date.parse(now) - Date.parse(at) < RECENT_MS;
  return [...cached]
    .flatMap(({ attempts, studentId }) =>
      attempts.flatMap((attempt) => stepsOf(attempt, studentId, district.timeZone)),
    )
    .filter(({ id, by, at }) => by === user.id && !kept.has(id) && isRecent(at))
    .map(({ change }) => change);
}
