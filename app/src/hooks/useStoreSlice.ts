import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

const holds = new Set<Promise<unknown>>();

/** Screens hear of the stores' changes only after this, so that a save is confirmed first. */
export async function holdingRedraws(work: () => Promise<unknown>): Promise<void> {
  const hold = work();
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
