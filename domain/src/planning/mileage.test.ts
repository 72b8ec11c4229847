import { expect, test } from 'vitest';
import { milesNorth, NO_ANSWER, onRoads, sampleDay, visit, ZONE } from '../../test/sampleDay';
import { mileageCsv, tripsIn } from '.';

const office = { ...milesNorth(0), label: '1 Office Way' };
const drive = (miles, ends = {}, fields = {}) =>
  sampleDay(miles.map((distance, index) => visit('abcd'[index], distance, fields)))
    .change('routeDetails', ends)
    .start();
const tripsOf = (day, month = '2025-03') => tripsIn(month, [day.route], ZONE);

test.each([
  ['one pin', [4.2, 4.2, 4.2]],
  ['pins that disagree', [4.2, 4.9, 4.2]],
  ['a pin for only one', [null, 4.2, null]],
])('three siblings 4.2 miles away, with %s, are one door and 4.2 miles', (_, miles) => {
  expect(tripsOf(drive(miles, { start: office }).arrive('abc'))).toMatchObject([
    { doors: 1, miles: 4.2 },
  ]);
});

test('a sibling with an outcome and a pin of their own is at the same door', () => {
  const student = { address: '12 Elm Street' };
  const day = drive([4.2, 4.9, 4.2], { start: office, end: office }, { student });
  expect(tripsOf(day.arrive('ac').arrive('b'))).toMatchObject([{ doors: 1, miles: 8.4 }]);
});

test('going back to a door that day is a second drive; a call, a second note or a later day is not', () => {
  const day = drive([1, 3], { end: office }).arrive('a').arrive('b');
  const outcome = { ...NO_ANSWER, routeId: undefined, assignmentId: 'a' };
  const again = (at, byPhone = false) => day.change('attempt', { ...outcome, id: at, at, byPhone });
  again('2025-03-12T19:00:00.000Z', true);
  again('2025-03-12T20:00:00.000Z');
  again('2025-03-12T20:05:00.000Z');
  again('2025-03-14T20:00:00.000Z');
  expect(tripsOf(day)).toMatchObject([
    {
      doors: 2,
      legs: [
        { from: 'Door 1', to: 'Door 2', miles: 2 },
        { from: 'Door 2', to: 'Door 1', miles: 2, arrivedAt: '2025-03-12T20:00:00.000Z' },
        { from: 'Door 1', to: 'Return point', miles: 1 },
      ],
    },
  ]);
});

test('a void reaches the mileage of a completed route, and leaves its list as it was', () => {
  const day = drive([1, 9, 3], { start: office }).arrive('a').arrive('b').arrive('c');
  const { totalMeters } = day.change('routeState', { state: 'completed' }).route;
  expect(tripsOf(day.revise('b', { voided: true }))).toMatchObject([{ doors: 2, miles: 3 }]);
  expect(day.route).toMatchObject({ totalMeters, stops: Array(3).fill({ state: 'done' }) });
});

test('a voided visit adds nothing, unless the advocate knocked again that day', () => {
  const day = drive([1, 9, 3], { start: office }).arrive('a').arrive('b').arrive('c').arrive('c');
  day.revise('b', { voided: true }).revise('c', { voided: true });
  expect(day.route.stops.map(({ state }) => state)).toEqual(['done', 'pending', 'done']);
  expect(tripsOf(day)).toMatchObject([{ doors: 2, miles: 3 }]);
});

test('a corrected time corrects the order visited', () => {
  const day = drive([1, 2, 5], { start: office }).arrive('a').arrive('c').arrive('b');
  expect(tripsOf(day)).toMatchObject([{ miles: 8 }]);
  expect(tripsOf(day.revise('b', { at: '2025-03-12T17:01:30.000Z' }))).toMatchObject([
    { miles: 5 },
  ]);
});

test('follows the order visited, counts nothing for a skip, and names nobody visited', () => {
  const day = drive([1, 20, 3, 30], { start: office, end: office })
    .arrive('c')
    .skip('b')
    .arrive('a');
  expect(mileageCsv(tripsOf(day), ZONE).split('\r\n')).toEqual([
    '\ufeffadvocate,date,from,to,arrived,miles,approximate',
    'Avery Sample,2025-03-12,Start point,Door 1,10:01,3.0,yes',
    'Avery Sample,2025-03-12,Door 1,Door 2,10:02,2.0,yes',
    'Avery Sample,2025-03-12,Door 2,Return point,,1.0,yes',
    '',
  ]);
});

test('without a start point the drive to the first door is not counted', () => {
  expect(tripsOf(drive([5, 7]).arrive('a').arrive('b'))).toMatchObject([{ doors: 2, miles: 2 }]);
});

test('a route that nobody drove is not in the log', () => {
  expect(tripsOf(drive([5], { start: office, end: milesNorth(3) }).skip('a'))).toEqual([]);
});

test('a door with no location is a labelled leg of no length', () => {
  const [{ legs }] = tripsOf(drive([1, null, 3]).arrive('a').arrive('b').arrive('c'));
  expect(legs).toMatchObject([{ miles: 0, approximate: true }, { miles: 2 }]);
});

test('the road that passes a door with no location by is labelled too', () => {
  const day = drive([1, null, 3, 4]).arrive('a').arrive('b').arrive('c').arrive('d');
  const [{ legs }] = tripsIn('2025-03', [onRoads(day.route)], ZONE);
  expect(legs.map(({ approximate }) => approximate)).toEqual([true, true, false]);
});

test('a leg belongs to the day it was driven in the district, not to the route’s date', () => {
  const day = drive([1, 3], { start: office })
    .arrive('a', '2025-07-01T01:30:00.000Z')
    .arrive('b', '2025-07-01T16:00:00.000Z');
  expect(tripsOf(day, '2025-03')).toEqual([]);
  expect(tripsOf(day, '2025-06')).toMatchObject([{ date: '2025-06-30', miles: 1 }]);
  expect(tripsOf(day, '2025-07')).toMatchObject([{ date: '2025-07-01', miles: 3 }]);
});

test('a route that runs over two days has no drive between their doors', () => {
  const legsWith = (ends) =>
    tripsOf(
      drive([1, 2, 7], ends).arrive('a').arrive('b').arrive('c', '2025-03-13T16:00:00.000Z'),
    ).map(({ legs }) => legs.map(({ from, to, miles }) => `${from}>${to} ${miles}`));
  expect(legsWith({})).toEqual([['Door 1>Door 2 1'], []]);
  expect(legsWith({ start: office, end: office })).toEqual([
    ['Start point>Door 1 1', 'Door 1>Door 2 1', 'Door 2>Return point 2'],
    ['Start point>Door 1 7', 'Door 1>Return point 7'],
  ]);
});
