// Made-up people and records for the tests of attempts and their review.
import { randomUUID } from 'node:crypto';
import {
  appendStops,
  newAssignment,
  newRoute,
  newStudent,
  outcomeSchema,
  recordAttempt,
  validate,
} from '../src';

const person = (name, role) => ({ id: randomUUID(), districtId: 'district', name, role });
const avery = person('Avery Sample', 'advocate');
export const blake = person('Blake Sample', 'advocate');
export const casey = person('Casey Sample', 'coordinator');

/** That hour of March 10, 2025, in UTC. */
export const hour = (number) => new Date(Date.UTC(2025, 2, 10, number)).toISOString();

export const actingAt = (number, user = avery) => ({
  user,
  now: hour(number),
  timeZone: 'America/Los_Angeles',
});

export function visitTo(fields = {}) {
  const student = newStudent(
    { firstName: 'Sam', lastName: 'Example', address: '12 Sample Street', ...fields },
    { id: randomUUID() },
    null,
  );
  const referral = { id: randomUUID(), type: 'home_visit', dueDate: '2025-03-10' };
  return newAssignment(referral, { student, advocate: avery }, hour(0));
}

export const missed = (fields = {}) =>
  validate(outcomeSchema, { at: hour(17), contactMade: false, ...fields });

export const reached = (fields = {}) =>
  missed({ contactMade: true, personContacted: 'Mother', absenceReason: 'illness', ...fields });

export const withOutcome = (assignment, outcome, acting = actingAt(20)) =>
  recordAttempt(assignment, { id: randomUUID(), assignmentId: assignment.id, ...outcome }, acting);

export function routeThrough(visits, addresses = {}) {
  const route = newRoute({ id: randomUUID(), name: 'Morning round', date: '2025-03-10' }, avery);
  const stops = visits.map(({ id }) => ({ assignmentId: id, address: addresses[id] }));
  const assignments = new Map(visits.map((visit) => [visit.id, visit]));
  return appendStops(route, stops, { assignments, locate: () => null });
}
