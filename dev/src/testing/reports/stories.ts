// Generated casework that crowds around midnights, year ends and clock changes.
import { randomUUID } from 'node:crypto';
import {
  ABSENCE_REASON_LABELS,
  moveStatus,
  newAssignment,
  recordAttempt,
  reviseAttempt,
} from '@porchlight/domain';
import type { AbsenceReason, Student, User } from '@porchlight/domain';
import fc from 'fast-check';

const HOUR_MS = 3_600_000;

export const SCHOOLS = ['Lantern High', 'Álamo Middle'];
export const [ADVOCATES, STUDENTS] = [3, 60];

// Santiago's clocks skip a midnight on September 8, and Havana's repeat one on November 3.
export const TIME_ZONES = [
  'America/Los_Angeles',
  'Pacific/Guam',
  'Pacific/Pago_Pago',
  'Asia/Kolkata',
  'America/Santiago',
  'America/Havana',
];
const DAYS = [
  '2023-07-02',
  '2023-09-09',
  '2024-02-29',
  '2024-06-30',
  '2024-07-01',
  '2024-09-07',
  '2024-09-08',
  '2024-11-03',
  '2024-12-31',
  '2025-03-09',
  '2025-06-30',
];

export const anyDay = fc.constantFrom(...DAYS);
const oneIn = (odds: number) => fc.noBias(fc.nat(odds - 1)).map((draw) => draw === 0);

/** On the half hour, or a millisecond before. */
const anyTime = fc
  .tuple(anyDay, fc.noBias(fc.integer({ min: -24, max: 72 })), fc.nat(1))
  .map(([day, halves, early]) => Date.parse(day) + (halves * HOUR_MS) / 2 - early);

const anyAttempt = fc.record({
  at: anyTime,
  /** Negative when the phone's clock is fast. */
  hoursUntilReceived: fc.constantFrom(0, 0, 0, 30, -72),
  author: fc.nat(ADVOCATES - 1),
  contactMade: oneIn(3),
  reason: fc.constantFrom(...(Object.keys(ABSENCE_REASON_LABELS) as AbsenceReason[])),
  hasReasonAnyway: oneIn(4),
  byPhone: oneIn(5),
  door: fc.option(fc.nat(9), { freq: 2 }),
  voided: oneIn(6),
});

export const anyStory = fc.record({
  student: fc.nat(STUDENTS - 1),
  holder: fc.nat(ADVOCATES - 1),
  school: fc.constantFrom(...SCHOOLS),
  grade: fc.constantFrom(0, 5),
  type: fc.constantFrom('home_visit', 'phone_call'),
  dueDate: anyDay,
  createdAt: anyTime,
  attempts: fc.array(anyAttempt, { maxLength: 8 }),
  closed: oneIn(4),
});

type Story = typeof anyStory extends fc.Arbitrary<infer Value> ? Value : never;

export const doorIdOf = (door: number) => `00000000-0000-4000-8000-00000000000${door}`;

/** Plays the story through the domain's rules. `attemptIds` are in the story's order. */
export function enact(story: Story, students: Student[], team: User[], timeZone: string) {
  const acting = (member: number, time: number) => ({
    user: team[member] as User,
    now: new Date(time).toISOString(),
    timeZone,
  });
  const referring = acting(story.holder, story.createdAt);
  const student = {
    ...(students[story.student] as Student),
    school: story.school,
    grade: story.grade,
  };
  const input = { ...story, id: randomUUID(), referralReason: 'Absent' };
  let assignment = newAssignment(input, { student, advocate: referring.user }, referring.now);

  const attemptIds = story.attempts.map((told) => {
    const id = randomUUID();
    const recording = acting(told.author, told.at + told.hoursUntilReceived * HOUR_MS);
    const attempt = {
      id,
      assignmentId: assignment.id,
      at: new Date(told.at).toISOString(),
      contactMade: told.contactMade,
      personContacted: told.contactMade ? 'Mother' : null,
      absenceReason: told.contactMade || told.hasReasonAnyway ? told.reason : null,
      result: null,
      notes: '',
      followUp: false,
      followUpDate: null,
      byPhone: told.byPhone,
      doorId: told.door === null ? undefined : doorIdOf(told.door),
    };
    assignment = recordAttempt(assignment, attempt, recording);
    const voiding = { id: randomUUID(), attemptId: id, reason: 'Wrong child', voided: true };
    if (told.voided) assignment = reviseAttempt(assignment, voiding, recording);
    return id;
  });

  const closing = assignment.status === 'assigned' ? 'pending_closed' : 'completed_closed';
  if (story.closed) assignment = moveStatus(assignment, closing, referring, 'Left the district');
  return { assignment, attemptIds };
}
