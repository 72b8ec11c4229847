import { setTimeout as sleep } from 'node:timers/promises';
import type { Context } from './context';
import type { Job } from './feature';

/** Repeats each job until the returned function is called, which waits for those under way. */
export function runJobs(context: Context, jobs: Job[]): () => Promise<unknown> {
  const stopping = new AbortController();
  const rested = (ms: number) => sleep(ms, true, { signal: stopping.signal }).catch(() => false);
  const loops = jobs.map(async ({ name, everyMs, run }) => {
    // First at the start, or a process that is restarted often would never reach a rare job.
    do {
      await run(context).catch((error: unknown) => context.reportFault(error, name));
    } while (await rested(everyMs));
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
