import { expect, test } from 'vitest';
import { sampleDay, TODAY, visit } from '../../test/sampleDay';
import { chooseDay, nextWeekday, visitsWithoutADay } from '.';

const plan = (visits, size) =>
  chooseDay(visits, size, TODAY).map((home) => home.map(({ id }) => id).join(''));
const due = (day, student = {}) => ({ dueDate: `2025-03-${day}`, student });

test('takes the most overdue first, then their neighbours before what is due sooner', () => {
  const visits = [
    visit('a', 10, due(13)),
    visit('b', 1, due(11)),
    visit('c', 19, due(30)),
    visit('d', 20, due(10)),
  ];
  expect(plan(visits, 1)).toEqual(['d']);
  expect(plan(visits, 3)).toEqual(['d', 'b', 'c']);
  expect(plan(visits, 8)).toEqual(['d', 'b', 'c', 'a']);
});

test('with nothing overdue it starts from what is due first, and leaves no location for last', () => {
  const visits = [visit('a', 9, due(20)), visit('b', null, due(15)), visit('c', 1, due(14))];
  expect(plan(visits, 3)).toEqual(['c', 'a', 'b']);
});

test('brings a sibling along, and passes over a household that does not fit', () => {
  const home = { address: '12 Elm Street' };
  const visits = [
    visit('a', 1, due(10)),
    visit('b', 2, due(11, home)),
    visit('c', 2, due(30, home)),
    visit('d', 8),
  ];
  expect(plan(visits, 3)).toEqual(['a', 'bc']);
  expect(plan(visits, 2)).toEqual(['a', 'd']);
});

test('plans only open home visits', () => {
  expect(
    plan([visit('a', 1, { type: 'phone_call' }), visit('b', 1, { status: 'completed' })], 5),
  ).toEqual([]);
});

test('a visit left on a route is planned again once that route’s date has passed', () => {
  const visits = [visit('a', 1), visit('b', 2)];
  const { route } = sampleDay(visits, 'a');
  expect(visitsWithoutADay(visits, [route], TODAY)).toEqual([visits[1]]);
  expect(visitsWithoutADay(visits, [route], '2025-03-13')).toEqual(visits);
});

test('the day after Friday is Monday', () => {
  expect(['2025-03-13', '2025-03-14'].map(nextWeekday)).toEqual(['2025-03-14', '2025-03-17']);
});
