import { expect, test } from 'vitest';
import { isRing, joinWays, polygonsOf } from './rings';

const square = (from, to) => [
  [from, from],
  [to, from],
  [to, to],
  [from, to],
  [from, from],
];

test('a shore in pieces that run either way becomes one ring', () => {
  const [ring, ...others] = joinWays([
    [1, 2, 3],
    [1, 6, 5],
    [3, 4, 5],
  ]);
  expect(others).toEqual([]);
  expect(isRing(ring)).toBe(true);
  expect(ring.slice(1).sort()).toEqual([1, 2, 3, 4, 5, 6]);
});

test('a shore that the extract cut short is joined from both ends', () => {
  expect(
    joinWays([
      [2, 3],
      [1, 2],
      [3, 4],
    ]),
  ).toEqual([[4, 3, 2, 1]]);
});

test('an island goes to the lake that it lies in', () => {
  const [pond, lake, island] = [square(0, 1), square(2, 9), square(4, 5)];
  expect(polygonsOf([pond, lake], [island])).toEqual([[pond], [lake, island]]);
});
