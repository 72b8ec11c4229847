import type { ChangeResult, FeedPage, OutcomeEntry, PendingChange } from '@porchlight/domain';
import type { Outbox } from './outbox';

const NOTHING_SAID = {
  contactMade: false,
  personContacted: null,
  absenceReason: null,
  result: null,
  notes: '',
};

/** A full load names no removals, so there a refusal is the only news of an erasure. */
export function erasedIds(feed: FeedPage, batch: PendingChange[], results: ChangeResult[]) {
  const refused = batch.flatMap(({ entity, payload }, index) =>
    entity === 'attempt' && results[index]?.error?.code === 'student_erased'
      ? payload.assignmentId
      : [],
  );
  return [...(feed.erased ?? []), ...refused];
}

/**
 * The one case in which the user's words are dropped: the district has erased the student. A queued
 * outcome stays, emptied, so that its refusal tells its author why.
 */
export async function forgetErased(outbox: Outbox, assignmentIds: string[]): Promise<void> {
  const isAboutThem = ({ payload }: PendingChange) =>
    'assignmentId' in payload && assignmentIds.includes(payload.assignmentId);
  const emptied = (change: PendingChange): PendingChange[] =>
    change.entity === 'attempt'
      ? [{ ...change, payload: { ...change.payload, ...NOTHING_SAID } }]
      : [];

  await outbox.rewriteDrafts<Partial<OutcomeEntry>>((key, draft) => {
    if (assignmentIds.some((id) => key.includes(id))) return undefined;
    const siblings = draft?.siblings?.filter((one) => !assignmentIds.includes(one.assignmentId));
    return siblings ? { ...draft, siblings } : draft;
  });
  await outbox.edit(({ pending, refused }) => ({
    pending: pending.flatMap((change) => (isAboutThem(change) ? emptied(change) : change)),
    refused: refused.filter(({ change }) => !isAboutThem(change)),
  }));
}
