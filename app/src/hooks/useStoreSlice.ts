import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';
import { nextPaint } from '../platform/nextPaint';

const holds = new Set<Promise<unknown>>();

/** Screens hear of the stores' changes only once the confirmation is painted and `moveOn` has run. */
export async function confirmFirst(saveAndConfirm: () => Promise<unknown>, moveOn?: () => void) {
  const hold = saveAndConfirm().then(nextPaint).then(moveOn);
  holds.add(hold);
  await hold.finally(() => holds.delete(hold));
}

export function useStoreSlice<State, Slice>(
  store: StoreApi<State>,
  select: (state: State) => Slice,
): Slice {
  const subscribe = useCallback(
    (redraw: () => void) =>
      store.subscribe(() => (holds.size > 0 ? Promise.allSettled(holds).then(redraw) : redraw())),
    [store],
  );
  return useSyncExternalStore(subscribe, () => select(store.getState()));
}
