import { expect, onTestFinished, test, vi } from 'vitest';
import { createStores } from '../stores';
import { refetchOnNews } from './refetchOnNews';

test('a page whose request always drops is tried ever less often, and at once after a calm', () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => void vi.useRealTimers());
  const { queue } = createStores();
  const dropAndReturn = () => [false, true].forEach((online) => queue.setState({ online }));
  const seconds = [];
  refetchOnNews(queue, () => seconds.push(Date.now() / 1000) < 5 && dropAndReturn());

  dropAndReturn();
  vi.advanceTimersByTime(60_000);
  dropAndReturn();
  vi.advanceTimersByTime(0);
  expect(seconds).toEqual([0, 1, 3, 7, 15, 60]);
});
