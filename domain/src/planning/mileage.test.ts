import { expect, test } from 'vitest';
import { milesNorth, sampleDay, visit, ZONE } from '../../test/sampleDay';
import { mileageCsv, tripsIn } from '.';

const office = { ...milesNorth(0), label: '1 Office Way' };
const drive = (miles, ends = {}) =>
  sampleDay(miles.map((distance, index) => visit('abcd'[index], distance)))
    .change('routeDetails', ends)
    .start();
const tripsOf = (day, month = '2025-03') => tripsIn(month, [day.route], ZONE);

test.each([
  ['one pin', [4.2, 4.2, 4.2]],
  ['pins a few steps apart', [4.2, 4.21, 4.2]],
  ['a pin for only one', [null, 4.2, null]],
])('three siblings 4.2 miles away, with %s, are one door and 4.2 miles', (_, miles) => {
  expect(tripsOf(drive(miles, { start: office }).arrive('abc'))).toMatchObject([
    { doors: 1, miles: 4.2 },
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

test('a leg belongs to the day it was driven in the district, not to the route’s date', () => {
  const day = drive([1, 3], { start: office })
    .arrive('a', '2025-07-01T01:30:00.000Z')
    .arrive('b', '2025-07-01T16:00:00.000Z');
  expect(tripsOf(day, '2025-03')).toEqual([]);
  expect(tripsOf(day, '2025-06')).toMatchObject([{ date: '2025-06-30', miles: 1 }]);
  expect(tripsOf(day, '2025-07')).toMatchObject([{ date: '2025-07-01', miles: 2 }]);
});
