import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { milesNorth, onRoads, sampleDay, stopsFor, visit } from '../../test/sampleDay';
import { Refusal } from '../common';
import { haversineMeters, pointOf } from '../geo';
import {
  approximateHops,
  followAssignment,
  measureRoute,
  replaceStops,
  stopFor,
  withdrawStop,
} from '.';

const threeStops = () => sampleDay([visit('a', 1), visit('b', 2), visit('c', 4)]);

const drivesTo = (stops) => stops.flatMap(({ arrivals }) => arrivals.map(({ driven }) => driven));

const lengthOf = (places) =>
  places
    .filter((place) => place && pointOf(place))
    .reduce(
      (sum, to, index, path) => sum + (index && Math.round(haversineMeters(path[index - 1], to))),
      0,
    );

test('after any changes, legs follow the list and mileage follows the order visited', () => {
  const id = fc.constantFrom(...'abcdef');
  const place = fc.option(fc.nat(9).map(milesNorth));
  const change = fc.oneof(
    fc
      .shuffledSubarray([...'abcdef'])
      .map((ids) => (day) => day.change('stopList', { stops: stopsFor(ids) })),
    fc.array(id).map((ids) => (day) => day.change('addedStops', { stops: stopsFor(ids) })),
    fc
      .record({ start: place, end: place })
      .map((ends) => (day) => day.change('routeDetails', ends)),
    id.map((assignmentId) => (day) => day.change('stop', { assignmentId, state: 'pending' })),
    id.map((one) => (day) => day.skip(one)),
    id.map((one) => (day, visited) => stopFor(day.arrive(one).route, one) && visited.push(one)),
  );
  fc.assert(
    fc.property(fc.array(change, { size: 'medium', maxLength: 30 }), (changes) => {
      const day = sampleDay(
        [1, 5, null, 3, 3, 8].map((miles, index) => visit('abcdef'[index], miles)),
      ).start();
      const visited = [];
      for (const apply of changes) {
        const before = day.route;
        try {
          apply(day, visited);
        } catch (error) {
          expect(error).toBeInstanceOf(Refusal);
          expect(day.route).toBe(before);
        }
        const { start, end, stops, totalMeters, drivenToEnd } = day.route;
        const path = visited.map((one) => stopFor(day.route, one));
        const driven = [...drivesTo(stops), drivenToEnd];

        expect(path.map((stop) => stop?.state)).toEqual(path.map(() => 'done'));
        expect(stops.map(({ order }) => order)).toEqual(stops.map((_, index) => index + 1));
        expect(totalMeters).toBe(
          lengthOf([start, ...stops.filter(({ state }) => state !== 'skipped')]),
        );
        expect(driven.reduce((sum, leg) => sum + (leg?.meters ?? 0), 0)).toBe(
          path.length && lengthOf([start, ...path, end]),
        );
      }
    }),
    { seed: 1, numRuns: 200 },
  );
});

test('a road leg survives a reordering that leaves its ends neighbours', () => {
  const day = threeStops();
  const { stops } = replaceStops(onRoads(day.route), stopsFor('cab'), day.context);
  expect(stops.map(({ polyline }) => polyline)).toEqual([null, null, 'shape']);
  expect(stops.map(({ approximate }) => approximate)).toEqual([false, true, false]);
});

test('siblings whose pins disagree are driven to once, at the pin that somebody placed', () => {
  const day = sampleDay([
    visit('a', 0),
    visit('b', 9, { student: { address: '12 Elm St' } }),
    visit('c', 2, { student: { address: '12 Elm St, Springfield', pinPlaced: true } }),
  ]);
  expect(day.route.stops.map(({ legMeters }) => legMeters)).toEqual([
    0,
    lengthOf([milesNorth(0), milesNorth(2)]),
    0,
  ]);
});

describe('when its assignment changes, a stop', () => {
  const after = (route, ...changed) => stopFor(changed.reduce(followAssignment, route), 'b');

  test.each([
    [{ status: 'pending_closed' }, { state: 'skipped', skipReason: 'closed' }],
    [{ type: 'phone_call' }, { state: 'skipped', skipReason: 'not_a_visit' }],
    [{ status: 'completed' }, { state: 'done', arrivedAt: null }],
  ])('leaves the drive on %o', (fields, stop) => {
    expect(after(threeStops().route, visit('b', 2, fields))).toMatchObject({
      ...stop,
      legMeters: 0,
      arrivals: [],
    });
  });

  test('loses its skip reason when the visit is reopened', () => {
    const stop = after(
      threeStops().route,
      visit('b', 2, { status: 'pending_closed' }),
      visit('b', 2),
    );
    expect(stop).toMatchObject({ state: 'skipped', skipReason: null });
  });

  test('is pending again when a contact made elsewhere is voided', () => {
    expect(
      after(threeStops().route, visit('b', 2, { status: 'completed' }), visit('b', 2)).state,
    ).toBe('pending');
  });

  test('follows a new address only until it has been visited', () => {
    const moved = visit('b', 30, { student: { address: '9 Far Road', pinPlaced: true } });
    expect(after(threeStops().route, moved)).toMatchObject(milesNorth(30));
    expect(after(threeStops().start().arrive('b').route, moved)).toMatchObject(milesNorth(2));
  });

  test('follows a pin that is set at the door after the visit', () => {
    const pinned = visit('b', 2.5, { student: { pinPlaced: true } });
    expect(after(threeStops().start().arrive('b').route, pinned)).toMatchObject(milesNorth(2.5));
  });
});

describe('a withdrawn stop', () => {
  const driven = () => threeStops().start().arrive('a').arrive('b').arrive('c').route;

  test('keeps its metres, and neither its place nor the lines that lead there', () => {
    const route = onRoads(driven());
    const withdrawn = withdrawStop(route, 'b', 'moved');
    const { stops, totalMeters } = measureRoute(withdrawn, withdrawn);
    expect(totalMeters).toBe(route.totalMeters);
    expect(drivesTo(stops)).toEqual(drivesTo(route.stops));
    expect(stops[1]).toMatchObject({ state: 'done', lat: null, lng: null, polyline: null });
    expect(JSON.stringify(stops)).not.toContain('b Sample Street');
    expect(stops[2].polyline).toBeNull();
  });

  test('does not have the leg that left it measured again from somewhere else', () => {
    expect(approximateHops(withdrawStop(driven(), 'b', 'deleted'))).toEqual([]);
  });

  test('that was visited never takes the home of a new student', () => {
    const other = visit('b', 7, { student: { pinPlaced: true } });
    expect(
      stopFor(followAssignment(withdrawStop(driven(), 'b', 'moved'), other), 'b').lat,
    ).toBeNull();
  });
});
