// What a contact history says. It has no address, phone or safety note: it may go to a parent who
// must not learn them.
import {
  compareText,
  countOf,
  describeAttempt,
  formatDate,
  formatInstant,
  gradeLabel,
  happenedAt,
  methodOf,
  STATUS_LABELS,
  studentName,
  TYPE_LABELS,
} from '@porchlight/domain';
import type {
  AssignmentDetail,
  AssignmentType,
  Attempt,
  District,
  Instant,
  Outcome,
  Revision,
  StatusChange,
  Student,
} from '@porchlight/domain';
import { LEFT_OUT } from '../mentions/names';
import type { Paragraph } from './pdf';

export interface History {
  district: Pick<District, 'name' | 'timeZone'>;
  student: Student;
  assignments: AssignmentDetail[];
  printedBy: string;
  printedAt: Instant;
}

type Clock = (at: Instant) => string;

const ABOUT_GAPS: Paragraph[] = [
  ['heading', 'Text that was left out'],
  [
    'small',
    'Passages that seem to name another student are left out, and each gap is marked. Some may concern this student too. The district holds the full text, and you may ask it to review them.',
  ],
];

function summaryOf(outcome: Outcome): string {
  const followUp = outcome.followUpDate && `Follow up by ${formatDate(outcome.followUpDate)}`;
  return [describeAttempt(outcome), followUp].filter(Boolean).join(' · ');
}

function aboutRevision(revision: Revision, clock: Clock): Paragraph[] {
  const { at, byName, reason, voided, before } = revision;
  const change = `${clock(at)} by ${byName}. Reason: ${reason}`;
  if (voided) return [['aside', `Voided ${change}`]];
  const earlier = `Until then it read: ${clock(before.at)} · ${summaryOf(before)}`;
  return [['aside', [`Corrected ${change}`, earlier, before.notes].filter(Boolean).join('\n')]];
}

function aboutAttempt(attempt: Attempt, type: AssignmentType, clock: Clock): Paragraph[] {
  const { at, receivedAt, createdByName, voided, clockSuspect, notes, revisions } = attempt;
  const made = `${TYPE_LABELS[methodOf(attempt, type)]} by ${createdByName}`;
  const doubt = clockSuspect ? ' The device’s clock was off, so its time may be wrong.' : '';
  return [
    ['event', `${clock(at)} · ${made}${voided ? ' · VOID, not counted' : ''}`],
    [voided ? 'struck' : 'body', summaryOf(attempt)],
    [voided ? 'struck' : 'body', notes],
    ['small', `Received by the server ${clock(receivedAt)}.${doubt}`],
    ...revisions.flatMap((revision) => aboutRevision(revision, clock)),
  ];
}

function aboutStatusChange({ status, at, byName, note }: StatusChange, clock: Clock): Paragraph[] {
  return [
    ['event', `${clock(at)} · Status changed to ${STATUS_LABELS[status]} by ${byName}`],
    ['body', note ?? ''],
  ];
}

function aboutAssignment(assignment: AssignmentDetail, clock: Clock): Paragraph[] {
  const { type, academicYear, status, dueDate, advocateName, grade, school } = assignment;
  const events = [
    ...assignment.attempts.map((one) => ({
      at: happenedAt(one),
      told: aboutAttempt(one, type, clock),
    })),
    ...assignment.statusChanges.map((one) => ({ at: one.at, told: aboutStatusChange(one, clock) })),
  ].sort((a, b) => compareText(a.at, b.at));
  const due = `Due ${formatDate(dueDate)}`;
  return [
    ['heading', `${academicYear} · ${TYPE_LABELS[type]} · ${STATUS_LABELS[status]}`],
    ['small', [due, `Advocate: ${advocateName}`, gradeLabel(grade), school].join(' · ')],
    ['event', `${clock(assignment.createdAt)} · Referred`],
    ['body', assignment.referralReason],
    ...events.flatMap(({ told }) => told),
  ];
}

export function historyParagraphs(history: History): Paragraph[] {
  const { district, student, printedBy, printedAt } = history;
  const clock: Clock = (at) => formatInstant(district.timeZone, at);
  const assignments = [...history.assignments].sort(
    (a, b) => compareText(a.academicYear, b.academicYear) || compareText(a.createdAt, b.createdAt),
  );
  const attempts = assignments.flatMap((one) => one.attempts).filter(({ voided }) => !voided);
  const totals = [
    countOf(assignments.length, 'referral'),
    countOf(attempts.length, 'attempt'),
    countOf(attempts.filter(({ contactMade }) => contactMade).length, 'contact'),
  ];
  const told = assignments.flatMap((assignment) => aboutAssignment(assignment, clock));
  const { studentNumber, grade, school } = student;
  return [
    ['overline', `${district.name} · Contact history`],
    ['title', studentName(student)],
    ['body', `Student number ${studentNumber} · ${gradeLabel(grade)} · ${school}`],
    ['body', totals.join(' · ')],
    ['small', `Printed ${clock(printedAt)} by ${printedBy}. Times are in ${district.timeZone}.`],
    ...told,
    ...(told.some(([, text]) => text.includes(LEFT_OUT)) ? ABOUT_GAPS : []),
  ];
}
