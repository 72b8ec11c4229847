// A server that was restored from a backup has forgotten what came after it. The cache still holds
// the user's own share of that, so it is sent again under the same ids.
import { outcomeOf } from '@porchlight/domain';
import type { AssignmentDetail, Attempt, Instant } from '@porchlight/domain';
import type { Cache } from './cache';
import type { Outbox, SentChange } from './outbox';

const RECENT_MS = 30 * 24 * 60 * 60_000;

/** The changes that built an attempt, oldest first, each with who made it and when. */
function stepsOf(attempt: Attempt, studentId: string, timeZone: string) {
  const { id, assignmentId, doorId, byPhone, revisions } = attempt;
  const version = (index: number) => revisions[index]?.before ?? outcomeOf(attempt, timeZone);
  const recorded: SentChange = {
    entity: 'attempt',
    payload: { ...version(0), id, assignmentId, studentId, byPhone, ...(doorId && { doorId }) },
  };
  const corrections = revisions.map(({ by, at, reason, voided, ...revision }, index) => {
    const about = { id: revision.id, assignmentId, attemptId: id, reason, voided };
    const change: SentChange = { entity: 'revision', payload: { ...version(index + 1), ...about } };
    return { id: revision.id, by, at, change };
  });
  return [{ id, by: attempt.createdBy, at: attempt.receivedAt, change: recorded }, ...corrections];
}

async function recentWork(cache: Cache, now: Instant): Promise<SentChange[]> {
  await cache.load(() => true);
  const { user, district } = cache.head;
  return [...cache.records.assignments.values()]
    .flatMap(({ attempts, studentId }) =>
      attempts.flatMap((attempt) => stepsOf(attempt, studentId, district.timeZone)),
    )
    .filter(({ by, at }) => by === user.id && Date.parse(now) - Date.parse(at) < RECENT_MS)
    .map(({ change }) => change);
}

/** Keeps the user's own recent words, and none of the students' details, past a wipe of the cache. */
export async function noteRecentWork(cache: Cache, outbox: Outbox, now: Instant): Promise<void> {
  const recent = await recentWork(cache, now);
  await outbox.edit(({ unconfirmed }) => ({ unconfirmed: [...unconfirmed, ...recent] }));
}

/** Puts the recent work that is missing from `reloaded` at the front of the queue. */
export async function requeueLostWork(
  { cache, outbox, newId }: { cache: Cache; outbox: Outbox; newId: () => string },
  reloaded: AssignmentDetail[],
  now: Instant,
): Promise<void> {
  const recent = await recentWork(cache, now);
  const attempts = reloaded.flatMap((assignment) => assignment.attempts);
  const kept = [...attempts, ...attempts.flatMap(({ revisions }) => revisions)];
  await outbox.edit(({ pending, refused, unconfirmed }) => {
    const lost = new Map([...unconfirmed, ...recent].map((change) => [change.payload.id, change]));
    for (const { id } of kept) lost.delete(id);
    for (const { id, payload } of [...pending, ...refused.map(({ change }) => change)]) {
      lost.delete(('id' in payload && payload.id) || id);
    }
    const again = [...lost.values()].map((one) => ({
      ...one,
      id: newId(),
      createdAt: now,
      tries: 0,
    }));
    return { pending: [...again, ...pending], unconfirmed: [] };
  });
}
