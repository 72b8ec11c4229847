import fc from 'fast-check';
import { expect, test } from 'vitest';
import { asTheCrowFlies, milesNorth, sampleDay, stopsFor, visit } from '../../test/sampleDay';
import { barredContacts, calleesOf } from '../attempts';
import {
  doorsOf,
  householdVisit,
  pendingDoors,
  plannedVisits,
  shortestOrder,
  toAddStops,
  toMoveDoor,
  toMoveRest,
  toReaddress,
  toRemoveStops,
  toReorder,
  toVisitNext,
  visitIdsOf,
} from '.';

const at = (id, miles, address) => visit(id, miles, { student: { address } });
const street = () => [
  at('a', 3, '12 Elm Street, Apt 2'),
  at('b', 1, '40 Oak Ave'),
  at('c', 3, '12 ELM ST #2'),
  at('d', 3, '12 Elm Street, Apt 3'),
  at('e', 1.2, '40 Oak Avenue, Springfield, CA 95814'),
  at('f', null, ''),
  at('g', null, ''),
];
const doorsIn = (day) => doorsOf(day.route).map((door) => visitIdsOf(door).join(''));

test('a door is one address and unit, however it is spelled, and never a blank one', () => {
  const day = sampleDay(street(), []);
  day.save(toAddStops(day.route, stopsFor('abcdefg'), day.visits));
  expect(doorsIn(day)).toEqual(['ac', 'be', 'd', 'f', 'g']);
});

test('siblings stay next to each other through every add, drag, move and optimization', async () => {
  const ids = fc.shuffledSubarray([...'abcdefg'], { minLength: 1 });
  const optimize = async (route) => {
    const { doors } = await shortestOrder(pendingDoors(route), milesNorth(0), asTheCrowFlies);
    return toVisitNext(route, visitIdsOf(doors.flat()));
  };
  const edit = fc.oneof(
    ids.map((some) => (route, visits) => toAddStops(route, stopsFor(some), visits)),
    ids.map((some) => (route) => toReorder(route, some)),
    ids.map((some) => (route) => toVisitNext(route, some)),
    ids.map(
      ([one, other]) =>
        (route) =>
          toMoveDoor(route, one, other ? 1 : -1),
    ),
    ids.map(
      ([one]) =>
        (route) =>
          toRemoveStops(route, [one]),
    ),
    fc.constant(optimize),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(edit), async (edits) => {
      const day = sampleDay(street(), 'abd');
      for (const changesFor of edits) {
        day.save(await changesFor(day.route, day.visits));
        expect(day.order).not.toMatch(/a.+c|c.+a|b.+e|e.+b/);
      }
    }),
    { seed: 1, numRuns: 150 },
  );
});

test('adding needs no new order, which could conflict, unless a sibling is further up', () => {
  const { route, visits } = sampleDay(street(), 'ab');
  const entitiesFor = (id) => toAddStops(route, stopsFor(id), visits).map(({ entity }) => entity);
  expect(entitiesFor('e')).toEqual(['addedStops']);
  expect(entitiesFor('c')).toEqual(['addedStops', 'stopList']);
});

test('a stop’s own address decides its door, and survives reordering', () => {
  const day = sampleDay(street(), 'bad');
  day.save(toReaddress(day.route, ['d'], '40 oak ave.'));
  expect(doorsIn(day)).toEqual(['bd', 'a']);
  day.save(toMoveDoor(day.route, 'd', 1));
  expect(doorsIn(day)).toEqual(['a', 'bd']);
  day.save(toReaddress(day.route, ['d'], null));
  expect(day.route.stops[2]).toMatchObject({ address: null, ...milesNorth(3) });
});

test('a door at the end of the list cannot move off it', () => {
  const { route } = sampleDay(street(), 'ab');
  expect([toMoveDoor(route, 'a', -1), toMoveDoor(route, 'b', 1)]).toEqual([[], []]);
});

test('"Go here next" comes straight after what is finished', () => {
  const day = sampleDay(street(), 'abdf').start().arrive('a');
  expect(day.save(toVisitNext(day.route, ['f'])).order).toBe('afbd');
});

const tomorrow = { id: 'rest', name: 'The rest', date: '2025-03-13' };

test('the rest of a day moves with its own addresses, their pins and its start point', () => {
  const day = sampleDay(street(), 'abdf').change('routeDetails', { start: milesNorth(0) });
  day
    .save(toReaddress(day.route, ['f'], '9 Far Road'))
    .change('pin', { assignmentId: 'f', address: '9 Far Road', ...milesNorth(7) })
    .start()
    .arrive('a')
    .skip('d');
  day.save(toMoveRest(day.route, tomorrow));

  expect(day.order).toBe('ad');
  expect(day.context.routes.get('rest')).toMatchObject({
    ...tomorrow,
    state: 'draft',
    start: milesNorth(0),
    stops: [
      { assignmentId: 'b', address: null },
      { assignmentId: 'f', address: '9 Far Road', ...milesNorth(7) },
    ],
  });
  expect([...plannedVisits(day.context.routes.values()).keys()]).toEqual(['b', 'f']);
  expect(plannedVisits(day.context.routes.values(), 'rest').size).toBe(0);
});

test('a route with nothing finished moves whole, and leaves no empty one behind', () => {
  const day = sampleDay(street(), 'ab').start();
  day.save(toMoveRest(day.route, tomorrow));
  expect([day.context.routes.size, day.route.date, day.order]).toEqual([1, tomorrow.date, 'ab']);
});

test('a warning or a pin on one sibling holds for the door', () => {
  const barred = { name: 'Lee Example', doNotContact: true };
  const safetyNote = { text: 'Dog in the yard', date: '2025-01-05' };
  const siblings = [
    visit('a', null),
    ...[...'bc'].map((id) => visit(id, 2, { student: { safetyNote, contacts: [barred] } })),
  ];
  expect(householdVisit(siblings)).toMatchObject({
    id: 'a',
    student: { safetyNote, ...milesNorth(2) },
  });
  expect(barredContacts(householdVisit(siblings).student)).toEqual([barred]);
});

test('a door has every sibling’s guardian, and the pin that somebody placed', () => {
  const { student } = householdVisit([
    visit('a', 1, { student: { guardianName: 'Pat', guardianPhone: '' } }),
    visit('b', 2, {
      student: { guardianName: 'Kim', guardianPhone: '202-555-0111', pinPlaced: true },
    }),
  ]);
  expect(student).toMatchObject(milesNorth(2));
  expect(calleesOf(student)).toMatchObject([{ name: 'Kim' }]);
});

test('a child whom the visit is not for adds their warnings, and none of their contacts', () => {
  const barred = { name: 'Lee Example', doNotContact: true };
  const safetyNote = { text: 'Dog in the yard', date: '2025-01-05' };
  const other = visit('b', 1, { student: { safetyNote, contacts: [barred, { name: 'Kim' }] } });
  expect(householdVisit([visit('a', 1)], [other]).student).toMatchObject({
    safetyNote,
    contacts: [barred],
  });
});
