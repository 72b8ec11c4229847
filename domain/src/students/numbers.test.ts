import { expect, test } from 'vitest';
import { studentNumberMatcher } from './numbers';

const match = studentNumberMatcher(
  ['004512', '077', '0077', '88', '088', 'ab12', '0X1', '55'],
  (number) => number,
);

test.each([
  ['004512', { found: 'one', item: '004512', zerosRestored: false }],
  ['4512', { found: 'one', item: '004512', zerosRestored: true }],
  ['0055', { found: 'one', item: '55', zerosRestored: true }],
  ['88', { found: 'one', item: '88', zerosRestored: false }],
  ['AB12', { found: 'one', item: 'ab12', zerosRestored: false }],
  ['77', { found: 'several' }],
  ['X1', { found: 'none' }],
  ['45120', { found: 'none' }],
])('matches %s', (written, expected) => expect(match(written)).toEqual(expected));
