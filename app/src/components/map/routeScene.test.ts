import polyline from '@mapbox/polyline';
import { expect, test } from 'vitest';
import { routeLines, stopPins } from './routeScene';

const routeOf = (stops, start = null) => ({
  state: 'in_progress',
  start,
  stops: stops.map(([lat, fields], index) => ({
    id: `stop ${index + 1}`,
    order: index + 1,
    address: null,
    homeAddress: '',
    lat,
    lng: lat,
    state: 'pending',
    legMeters: 100,
    polyline: null,
    ...fields,
  })),
});
const DONE = { state: 'done', arrivedAt: '2026-03-02T17:00:00.000Z' };

test('stops at one place share a pin, which is done only when all of them are', () => {
  const pins = stopPins(
    routeOf([[1, DONE], [2, DONE], [2], [null], [3], [4, { state: 'skipped' }], [3]]),
  );
  expect(pins.map(({ text, label }) => [text, label])).toEqual([
    ['1', 'Stop 1, done'],
    ['2–3', 'Stops 2 and 3'],
    ['5+', 'Stops 5 and 7'],
    ['6', 'Stop 6, skipped'],
  ]);
});

test('siblings share a pin even when their records disagree about it', () => {
  const home = { homeAddress: '12 Elm St' };
  const route = routeOf([
    [1, home],
    [2, { ...home, pinPlaced: true }],
    [null, home],
  ]);
  expect(stopPins(route)).toMatchObject([{ text: '1–3', point: { lat: 2 } }]);
});

test('the line follows roads, is dashed where there are none, and passes skipped stops by', () => {
  const road = polyline.encode(
    [
      [1, 1],
      [1.5, 2],
      [3, 3],
    ],
    6,
  );
  const lines = routeLines(
    routeOf([[1, DONE], [2, { state: 'skipped' }], [3, { polyline: road }], [null], [5]], {
      lat: 0,
      lng: 0,
    }),
  );
  expect(
    lines.map(({ points, dashed, faded }) => [points.map(({ lat }) => lat), dashed, faded]),
  ).toEqual([
    [[0, 1], true, true],
    [[1, 1.5, 3], false, false],
    [[3, 5], true, false],
  ]);
});
