import { recordsNamedBy, type WorkingSet } from '@porchlight/domain';
import { dequal } from 'dequal';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Client, EndReason, QueueState, SessionState, WorkState } from '../client/types';
import type { CacheHead } from '../sync/cacheHead';
import type { OutboxContents } from '../sync/outbox';

export type Stores = Client['stores'];

export const createStores = (): Stores => ({
  session: createStore<SessionState>(() => ({ phase: 'opening' })),
  work: createStore<WorkState>(() => ({
    ready: false,
    assignments: new Map(),
    routes: new Map(),
    unopenedIds: new Set(),
  })),
  queue: createStore<QueueState>(() => ({
    pending: [],
    waitingIds: new Set(),
    refused: [],
    hasUnreadable: false,
    online: true,
    syncing: false,
    failure: null,
    lastSentAt: null,
    lastReceivedAt: null,
    cursor: '',
  })),
});

// The maps of records keep their identity by themselves, and are too large to compare.
const isSame = (a: unknown, b: unknown) => (a instanceof Map ? a === b : dequal(a, b));

/** Sets only the fields that differ, so that a sync with no news redraws nothing. */
function setChanged<State extends object>(store: StoreApi<State>, fields: Partial<State>): void {
  const state = store.getState();
  const changed = Object.entries(fields).filter(
    ([name, value]) => !isSame(Reflect.get(state, name), value),
  );
  if (changed.length > 0) store.setState(Object.fromEntries(changed) as Partial<State>);
}

export function showSignedIn(
  stores: Stores,
  { user, district, cursor, reachedAt, unopenedIds }: CacheHead,
  { pending, refused, unreadable, lastSentAt }: OutboxContents,
  { assignments, routes }: WorkingSet,
): void {
  const ready = cursor !== '' || assignments.size > 0;
  const waitingIds = new Set(
    pending.map(recordsNamedBy).flatMap((named) => named.assignmentIds.concat(named.routeId ?? [])),
  );
  const lastReceivedAt = ready ? reachedAt : null;
  setChanged(stores.work, { ready, assignments, routes, unopenedIds: new Set(unopenedIds) });
  setChanged(stores.queue, {
    pending,
    waitingIds,
    refused,
    hasUnreadable: unreadable.length > 0,
    lastSentAt,
    lastReceivedAt,
    cursor,
  });
  setChanged(stores.session, { phase: 'signedIn', user, district });
}

export function showSignedOut(stores: Stores, reason?: EndReason): void {
  stores.session.setState({ phase: 'signedOut', reason }, true);
  stores.work.setState(stores.work.getInitialState());
  stores.queue.setState(stores.queue.getInitialState());
}
