import { describe, expect, test } from 'vitest';
import { actingAt, missed, reached, routeThrough, visitTo, withOutcome } from '../../test/casework';
import { byId, describeChange, mayReapply, reentryFor } from '..';

const sam = visitTo();
const ana = visitTo({ firstName: 'Ana' });
const route = routeThrough([sam, ana]);
const onRoute = { routeId: route.id };
const onSam = { assignmentId: sam.id, studentId: sam.studentId };
const givenToAna = { ...ana, id: sam.id };

const holding = (assignments, routes = [route]) => ({
  assignments: byId(assignments),
  routes: byId(routes),
  timeZone: 'America/Los_Angeles',
});
const change = (entity, payload) => ({ id: 'change', entity, payload });
const outcome = change('attempt', {
  ...onSam,
  ...reached({ notes: 'Back on Monday', followUp: true }),
});

describe('a change in words', () => {
  test.each([
    [
      'attempt',
      outcome.payload,
      'Outcome|Sam Example|Spoke with Mother · Illness|Mar 10, 2025, 10:00 AM|Back on Monday|Follow-up needed',
    ],
    [
      'revision',
      { ...onSam, notes: 'Tuesday', reason: 'Misheard' },
      'Correction|Sam Example|Tuesday|Reason: Misheard',
    ],
    [
      'proposal',
      { ...onSam, address: '9 Other Road' },
      'Proposed details|Sam Example|New address: 9 Other Road',
    ],
    [
      'routeDetails',
      { ...onRoute, name: 'East', start: null },
      'Route details|Morning round|Name: East|Start point: none',
    ],
    [
      'stop',
      { ...onRoute, ...onSam, state: 'skipped' },
      'Stop marked Skipped|Morning round|Sam Example',
    ],
    [
      'stopList',
      { ...onRoute, stops: [{ ...onSam, address: '9 Other Road' }, { assignmentId: ana.id }] },
      'Stop list|Morning round|1. Sam Example, at 9 Other Road|2. A visit that is no longer yours',
    ],
  ])('%s', (entity, payload, words) => {
    const { title, subject, lines } = describeChange(change(entity, payload), holding([sam]));
    expect([title, subject, ...lines].join('|')).toBe(words);
  });

  test('never puts a note under the name of the student who took its assignment over', () => {
    expect(describeChange(outcome, holding([givenToAna])).subject).toBeUndefined();
  });
});

describe('a refused outcome', () => {
  const closed = { ...sam, status: 'pending_closed' };
  const next = { ...sam, id: 'next', dueDate: '2025-04-01' };

  test('goes back to its own assignment, or else to another of that student’s', () => {
    expect(reentryFor(outcome, holding([next, sam]))).toBe(sam);
    expect(reentryFor(outcome, holding([closed, next]))).toBe(next);
  });

  test('has nowhere to go on a closed record or another child’s', () => {
    expect(reentryFor(outcome, holding([closed, ana]))).toBeUndefined();
    expect(reentryFor(outcome, holding([givenToAna]))).toBeUndefined();
  });

  test('is not entered twice once it has been filed', () => {
    const filed = withOutcome(sam, { ...missed(), id: outcome.id });
    expect(reentryFor(outcome, holding([filed]))).toBe('filed');
  });
});

test('a refused route edit can be applied again while its route is unfinished', () => {
  const rename = change('routeDetails', { ...onRoute, version: 0, name: 'East' });
  const held = holding([sam]);
  expect(mayReapply(rename, held, actingAt(20))).toBe(true);
  expect(held.routes.get(route.id)).toBe(route);
  expect(mayReapply(rename, holding([sam], [{ ...route, state: 'completed' }]), actingAt(20))).toBe(
    false,
  );
  expect(mayReapply(rename, holding([sam], []), actingAt(20))).toBe(false);
});
