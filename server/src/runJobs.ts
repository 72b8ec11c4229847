import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';
import type { Job } from './feature';

/** Repeats each job until the returned function is called, which waits for those under way. */
export function runJobs(context: Context, jobs: Job[]): () => Promise<unknown> {
  const stopping = new AbortController();
  const rested = (ms: number) => sleep(ms, true, { signal: stopping.signal }).catch(() => false);
  const loops = jobs.map(async ({ name, everyMs, run }) => {
    while (await rested(everyMs)) {
      await run(context).catch((error: unknown) => context.reportFault(error, name));
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
