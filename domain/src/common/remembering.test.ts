import { expect, test, vi } from 'vitest';
import { remembering } from './remembering';

test('it works once for each set of texts', () => {
  const work = vi.fn((a, b) => `${a}/${b}`);
  const joined = remembering(work);
  expect([joined('a', 'bc'), joined('ab', 'c'), joined('a', 'bc')]).toEqual([
    'a/bc',
    'ab/c',
    'a/bc',
  ]);
  expect(work).toHaveBeenCalledTimes(2);
});

test('it does not grow without end', () => {
  const boxed = remembering((text) => ({ text }));
  const first = boxed('first');
  for (let other = 0; other < 5000; other++) boxed(String(other));
  expect(boxed('first')).not.toBe(first);
});
