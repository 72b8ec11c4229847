import { compareText, dateIn, groupBy } from '@porchlight/domain';
import type { Instant, LateNoteDetail, LateNoteFilters, Student } from '@porchlight/domain';
import type { RefusedChange } from '../../client';
import { useClient, useQueue, useSession } from '../useClient';
import { usePagedQuery } from '../useServerData';

type Matter = { id: string; at: Instant } & (
  | { kind: 'refused'; refused: RefusedChange }
  | { kind: 'lateNote'; note: LateNoteDetail }
  | { kind: 'proposals'; student: Student }
);

/** A day's heading has its date for an id. */
export type AttentionRow = Matter | { kind: 'day' | 'unreadable'; id: string };

const UNREADABLE: AttentionRow = { kind: 'unreadable', id: 'unreadable' };

function underDays(matters: Matter[], timeZone: string): AttentionRow[] {
  const newestFirst = matters.sort((a, b) => compareText(b.at, a.at));
  return [...groupBy(newestFirst, ({ at }) => dateIn(timeZone, at))].flatMap(([id, ofDay]) => [
    { kind: 'day' as const, id },
    ...ofDay,
  ]);
}

const refusedMatter = (refused: RefusedChange): Matter => ({
  kind: 'refused',
  id: `refused:${refused.change.id}`,
  at: refused.refusedAt,
  refused,
});

const lateNoteMatter = (note: LateNoteDetail): Matter => ({
  kind: 'lateNote',
  id: note.id,
  at: note.attempt.receivedAt,
  note,
});

const proposalMatters = (student: Student): Matter[] =>
  student.proposals.slice(-1).map(({ at }) => ({ kind: 'proposals', id: student.id, at, student }));

/** Everybody's refused changes and, for a coordinator, the district's late notes and proposals. */
export function useAttention(state: LateNoteFilters['state']) {
  const client = useClient();
  const { review } = client.services;
  const { isCoordinator, district } = useSession();
  const refused = useQueue((queue) => queue.refused);
  const hasUnreadable = useQueue((queue) => queue.hasUnreadable);
  const notes = usePagedQuery(
    ['review', 'lateNotes', state],
    (cursor) => review.lateNotes({ state }, cursor),
    isCoordinator,
  );
  const proposed = usePagedQuery(['review', 'proposals'], review.proposals, isCoordinator);
  const lists = isCoordinator ? [notes, proposed] : [];

  const matters = notes.isStale ? [] : (notes.items ?? []).map(lateNoteMatter);
  if (state === 'waiting') {
    matters.push(...refused.map(refusedMatter), ...(proposed.items ?? []).flatMap(proposalMatters));
  }
  const rows = underDays(matters, district.timeZone);
  return {
    rows: hasUnreadable ? [UNREADABLE, ...rows] : rows,
    isLoaded: lists.every(({ items, isStale }) => items && !isStale),
    error: notes.error ?? proposed.error,
    refresh: () => Promise.all([client.syncNow(), ...lists.map((list) => list.refetch())]),
    hasMore: notes.hasMore || (state === 'waiting' && proposed.hasMore),
    loadMore: () => lists.forEach((list) => list.loadMore()),
  };
}

export type Attention = ReturnType<typeof useAttention>;
