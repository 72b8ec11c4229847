import type { Client } from '../client';
import { retryDelay } from '../sync/syncLoop';

const SETTLED_AFTER_MS = 5000;

/** Calls `refetch` when the feed moves or the server is back. Returns a function that stops. */
export function refetchOnNews(queue: Client['stores']['queue'], refetch: () => unknown) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let relapses = 0;
  let dueAt = -Infinity;

  // One request that keeps failing while the rest work would take the app off and on line for ever.
  function onBack() {
    if (performance.now() < dueAt) return;
    relapses = performance.now() < dueAt + SETTLED_AFTER_MS ? relapses + 1 : 0;
    const delay = relapses > 0 ? retryDelay(relapses) : 0;
    dueAt = performance.now() + delay;
    timer = setTimeout(refetch, delay);
  }

  const unsubscribe = queue.subscribe((now, before) => {
    const hasMoved = before.cursor !== '' && now.cursor !== '' && now.cursor !== before.cursor;
    if (hasMoved) refetch();
    if (now.online && !before.online) onBack();
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
