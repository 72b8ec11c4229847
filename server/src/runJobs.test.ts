import { expect, test, vi } from 'vitest';
import { runJobs } from './runJobs';

test('an hourly job runs in a process that lives for a moment', async () => {
  const run = vi.fn(async () => {});
  await runJobs({}, [{ name: 'pruning', everyMs: 3_600_000, run }])();
  expect(run).toHaveBeenCalledOnce();
});

test('a job that fails is reported and run again', async () => {
  const [reportFault, fault] = [vi.fn(), new Error('away')];
  const run = vi.fn(async () => {}).mockRejectedValueOnce(fault);
  const stop = runJobs({ reportFault }, [{ name: 'pruning', everyMs: 1, run }]);
  await new Promise((ranAgain) => run.mockImplementation(async () => ranAgain()));
  await stop();
  expect(reportFault.mock.calls).toEqual([[fault, 'pruning']]);
});
