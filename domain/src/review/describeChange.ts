// A queued or refused change in words, with all that the person typed.
import {
  ABSENCE_REASON_LABELS,
  describeAttempt,
  describeFollowUp,
  NO_CONTACT_RESULT_LABELS,
  type Outcome,
} from '../attempts';
import { countOf, formatDate, formatInstant } from '../common';
import { ROUTE_STATE_LABELS, STOP_STATE_LABELS, type Place, type StopInput } from '../routes';
import { studentName } from '../students';
import type { Change, ChangeEntity, ChangePayloads } from '../sync';
import type { HeldRecords } from './types';

export interface ChangeInWords {
  title: string;
  /** The student or the route, while the device still holds it. */
  subject?: string;
  lines: string[];
}

interface Known extends HeldRecords {
  timeZone: string;
}

type Line = string | false | null | undefined;
type Wordings = {
  [Entity in ChangeEntity]: (payload: ChangePayloads[Entity], known: Known) => [string, ...Line[]];
};

function nameOf(assignmentId: string, { assignments }: Known): string | undefined {
  const student = assignments.get(assignmentId)?.student;
  return student && studentName(student);
}

function correctedLines(fields: Partial<Outcome>, { timeZone }: Known): Line[] {
  const { at, contactMade, personContacted, absenceReason, result, notes } = fields;
  return [
    contactMade !== undefined && `Contact made: ${contactMade ? 'Yes' : 'No'}`,
    personContacted && `Person contacted: ${personContacted}`,
    absenceReason && `Absence reason: ${ABSENCE_REASON_LABELS[absenceReason]}`,
    result && NO_CONTACT_RESULT_LABELS[result],
    at && formatInstant(timeZone, at),
    notes,
    fields.followUp === false && 'No follow-up needed',
    fields.followUpDate && describeFollowUp({ followUpDate: fields.followUpDate }),
  ];
}

const stopLines = (stops: StopInput[], known: Known) =>
  stops.map(({ assignmentId, address }, index) =>
    [`${index + 1}. ${nameOf(assignmentId, known) ?? 'A visit that is no longer yours'}`, address]
      .filter(Boolean)
      .join(', at '),
  );

const placeLine = (name: string, place: Place | null | undefined) =>
  place !== undefined && `${name}: ${place ? (place.label ?? 'a pin on the map') : 'none'}`;

const WORDINGS: Wordings = {
  attempt: (outcome, { timeZone }) => [
    'Outcome',
    describeAttempt(outcome),
    formatInstant(timeZone, outcome.at),
    outcome.notes,
    outcome.followUp && describeFollowUp(outcome),
  ],
  revision: (revision, known) => [
    revision.voided ? 'Voided attempt' : 'Correction',
    ...correctedLines(revision, known),
    `Reason: ${revision.reason}`,
  ],
  pin: () => ['Pin set at the door'],
  proposal: ({ address, guardianPhone }) => [
    'Proposed details',
    address && `New address: ${address}`,
    guardianPhone && `New phone: ${guardianPhone}`,
  ],
  route: ({ name, date }) => ['New route', `${name}, ${formatDate(date)}`],
  routeDetails: ({ name, date, start, end }) => [
    'Route details',
    name && `Name: ${name}`,
    date && `Date: ${formatDate(date)}`,
    placeLine('Start point', start),
    placeLine('Return point', end),
  ],
  routeState: ({ state }) => [`Route marked ${ROUTE_STATE_LABELS[state]}`],
  routeDeletion: () => ['Route deleted'],
  stopList: ({ stops }, known) => ['Stop list', ...stopLines(stops, known)],
  addedStops: ({ stops }, known) => [
    `${countOf(stops.length, 'stop')} added`,
    ...stopLines(stops, known),
  ],
  stop: ({ state, assignmentId }, known) => [
    `Stop marked ${STOP_STATE_LABELS[state]}`,
    nameOf(assignmentId, known),
  ],
};

function wordingOf<Entity extends ChangeEntity>(
  { entity, payload }: { entity: Entity; payload: ChangePayloads[Entity] },
  known: Known,
) {
  const word: Wordings[Entity] = WORDINGS[entity];
  return word(payload, known);
}

function subjectOf({ entity, payload }: Change, known: Known): string | undefined {
  if (entity === 'route') return undefined;
  if (entity === 'stop') return known.routes.get(payload.routeId)?.name;
  if (!('assignmentId' in payload)) return known.routes.get(payload.routeId)?.name;
  if (!('studentId' in payload && payload.studentId)) return nameOf(payload.assignmentId, known);
  // By student, since the assignment may now be for another child.
  const about = [...known.assignments.values()].find(
    (held) => held.studentId === payload.studentId,
  );
  return about && studentName(about.student);
}

export function describeChange(change: Change, known: Known): ChangeInWords {
  const [title, ...lines] = wordingOf(change, known);
  return { title, subject: subjectOf(change, known), lines: lines.flatMap((line) => line || []) };
}
