import type { Clock } from '../platform/device.types';

// Often enough that new work seems to arrive by itself. An idle sync is one small request.
const IDLE_DELAY_MS = 20_000;
const FIRST_RETRY_MS = 1000;
// A weak signal can return without the device noticing, so the wait never grows past this.
const LONGEST_RETRY_MS = 60_000;

interface LoopParts {
  clock: Clock;
  closed: AbortSignal;
  sync: () => Promise<void>;
  onState: (state: { syncing: boolean; failure?: Error | null }) => void;
}

export const retryDelay = (failures: number) =>
  Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS);

/**
 * Runs one sync at a time, and sets a timer for the next. The function that it returns resolves
 * after a sync that began later than the call, and never rejects.
 */
export function createSyncLoop({ clock, closed, sync, onState }: LoopParts): () => Promise<void> {
  let latest = Promise.resolve();
  let isWaiting = false;
  let failures = 0;
  let cancelTimer = () => {};
  closed.addEventListener('abort', () => cancelTimer());

  async function run() {
    isWaiting = false;
    cancelTimer();
    if (closed.aborted) return;
    onState({ syncing: true });
    const failure = await sync().then(
      () => null,
      (error: Error) => error,
    );
    if (closed.aborted) return;
    failures = failure ? failures + 1 : 0;
    cancelTimer = clock.after(failure ? retryDelay(failures) : IDLE_DELAY_MS, syncNow);
    onState({ syncing: isWaiting, failure });
  }

  function syncNow() {
    if (!isWaiting) latest = latest.then(run);
    isWaiting = true;
    return latest;
  }
  return syncNow;
}
