// Made-up histories go through the domain's own rules, so they are ones that could have happened.
import { randomUUID } from 'node:crypto';
import { addDays, moveStatus, newAssignment, recordAttempt } from '@porchlight/domain';
import type {
  AbsenceReason,
  AssignmentDetail,
  AssignmentStatus,
  AssignmentType,
  Instant,
  NoContactResult,
  Outcome,
  PlainDate,
  Student,
  User,
} from '@porchlight/domain';
import type { Chance } from './chance';
import { CONTACT_NOTES, REFERRAL_REASONS } from './words';

export const SEED_TIME_ZONE = 'America/Los_Angeles';

const HOUR_MS = 3_600_000;
const DAY_MS = 24 * HOUR_MS;
// Eight in the morning in that zone, in winter.
const WORKDAY_START_MS = 16 * HOUR_MS;

const isWeekend = (day: number) => [0, 6].includes(new Date(day).getUTCDay());

const MISSES: Record<AssignmentType, NoContactResult[]> = {
  home_visit: ['no_answer', 'no_answer', 'left_letter'],
  phone_call: ['no_answer', 'voicemail', 'voicemail'],
};

export interface Story {
  student: Student;
  advocate: User;
  coordinator: User;
  type: AssignmentType;
  dueDate: PlainDate;
  status: AssignmentStatus;
  /** Attempts that reached nobody. */
  misses: number;
}

export function makeOutcome(
  chance: Chance,
  { type, student }: AssignmentDetail,
  at: Instant,
  contactMade: boolean,
): Outcome {
  const reason = chance.pick(
    Object.keys(CONTACT_NOTES).slice(0, chance.between(2, 9)),
  ) as AbsenceReason;
  const followUp = contactMade && chance.percent(25);
  return {
    at,
    contactMade,
    personContacted: contactMade ? student.guardianName : null,
    absenceReason: contactMade ? reason : null,
    result: contactMade ? null : chance.pick(MISSES[type]),
    notes: contactMade
      ? CONTACT_NOTES[reason]
      : chance.pick(['', '', 'Will try later in the day.']),
    followUp,
    followUpDate: followUp ? addDays(at.slice(0, 10), 10) : null,
  };
}

export function makeAssignment(chance: Chance, story: Story, today: PlainDate): AssignmentDetail {
  const { type, dueDate, status, misses } = story;
  let day = Math.min(Date.parse(dueDate), Date.parse(today)) - (4 * misses + 8) * DAY_MS;
  const next = (user: User, earliestHour = 0) => {
    day += chance.between(1, 3) * DAY_MS;
    while (isWeekend(day)) day += DAY_MS;
    const minutes = chance.between(earliestHour * 60, 11 * 60);
    const time = Math.min(day + WORKDAY_START_MS + minutes * 60_000, Date.parse(today));
    return { user, now: new Date(time).toISOString(), timeZone: SEED_TIME_ZONE };
  };

  const input = { id: randomUUID(), type, dueDate, referralReason: chance.pick(REFERRAL_REASONS) };
  let assignment = newAssignment(input, story, new Date(day + WORKDAY_START_MS).toISOString());
  const attempts = misses + Number(status.startsWith('completed'));
  for (let index = 0; index < attempts; index++) {
    const contactMade = index === misses;
    // Families are more often in late in the day.
    const acting = next(story.advocate, contactMade ? chance.pick([0, 6]) : 0);
    const outcome = makeOutcome(chance, assignment, acting.now, contactMade);
    assignment = recordAttempt(
      assignment,
      { ...outcome, id: randomUUID(), assignmentId: input.id },
      acting,
    );
  }
  if (status === assignment.status) return assignment;
  const note = status === 'pending_closed' ? 'The family has moved out of the district.' : '';
  return moveStatus(assignment, status, next(story.coordinator), note);
}
