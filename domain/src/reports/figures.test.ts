import { expect, test } from 'vitest';
import { formatShare } from './figures';

test.each([
  [0, 0, '–'],
  [0, 5, '0%'],
  [1, 1000, '<1%'],
  [2, 3, '67%'],
  [999, 1000, '>99%'],
  [5, 5, '100%'],
])('%i of %i reads %s', (part, whole, shown) => expect(formatShare(part, whole)).toBe(shown));
