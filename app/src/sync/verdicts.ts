import { attemptIdOf, byId, withoutUndefined } from '@porchlight/domain';
import type { Change, ChangeResult, Instant } from '@porchlight/domain';
import type { OutboxContents, RefusedChange } from './outbox';

/** The device's own verdict on a change that was holding up the queue. */
export const undeliverable = ({ id }: Change): ChangeResult => ({
  id,
  status: 0,
  error: {
    code: 'undeliverable',
    message: 'This could not be sent after many tries. If it happens again, tell your coordinator.',
  },
});

/** The server has corrected its late note, so the copy here must not offer the withdrawn words. */
function corrected(refused: RefusedChange, { payload }: Change<'revision'>): RefusedChange[] {
  const { id, attemptId, reason, voided, ...fields } = payload;
  const { change } = refused;
  if (change.entity !== 'attempt' || attemptIdOf(change) !== attemptId) return [refused];
  if (voided) return [];
  const outcome = { ...change.payload, ...withoutUndefined(fields) };
  return [{ ...refused, change: { ...change, payload: outcome } }];
}

/** A note can be re-entered twice, from two tabs, and only its latest verdict counts. */
const isSameNote = (a: Change, b: Change) =>
  a.entity === 'attempt' &&
  b.entity === 'attempt' &&
  attemptIdOf(a) === attemptIdOf(b) &&
  a.payload.notes === b.payload.notes;

/** Takes the answered changes out of the queue, and puts the refused ones in Needs attention. */
export function withVerdicts(
  { pending, refused }: OutboxContents,
  results: ChangeResult[],
  now: Instant,
): Pick<OutboxContents, 'pending' | 'refused'> {
  const verdicts = byId(results);
  for (const change of pending) {
    const verdict = verdicts.get(change.id);
    if (!verdict) continue;
    refused = refused.filter((earlier) => !isSameNote(earlier.change, change));
    if (verdict.error) {
      refused = [...refused, { change, error: verdict.error, refusedAt: now }];
    } else if (change.entity === 'revision') {
      refused = refused.flatMap((one) => corrected(one, change));
    }
  }
  return { pending: pending.filter(({ id }) => !verdicts.has(id)), refused };
}
