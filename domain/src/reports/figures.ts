import type { AssignmentType } from '../assignments';
import type { AbsenceReason, Attempt } from '../attempts';
import type { DateRange } from './calendar';

/** Below this, one more answer moves a rate by over ten points. */
export const FEWEST_ATTEMPTS_FOR_A_RATE = 10;

export interface ReferralTally {
  assignments: number;
  /** These two count students, each once. */
  referred: number;
  reached: number;
  overdue: number;
  /** The median, over the assignments with a contact. */
  daysToFirstContact: number | null;
}

export interface AttemptTally {
  attempts: number;
  contacts: number;
}

export interface Tally extends ReferralTally, AttemptTally {}

/** A row of the table by advocate or by school. A school's id is its name. */
export interface NamedTally extends Tally {
  id: string;
  name: string;
}

export interface WeekTally extends DateRange {
  contacts: number;
}

export interface AnswerTime {
  /** Absent for all days together, which a small district fills long before any one day. */
  weekday?: number;
  dayPart: number;
  attempts: number;
  /** Null where the attempts are too few for a rate to mean anything. */
  contacts: number | null;
}

export interface Overview extends DateRange, Tally {
  doors: number;
  methods: Record<AssignmentType, AttemptTally>;
  /** Contacts, by the reason learned. */
  reasons: Record<AbsenceReason, number>;
  weeks: (WeekTally & { lastYear: WeekTally })[];
  answerTimes: Record<AssignmentType, AnswerTime[]>;
  advocates: NamedTally[];
  schools: NamedTally[];
}

/** Phoning about a home visit is a call. */
export function methodOf({ byPhone }: Pick<Attempt, 'byPhone'>, type: AssignmentType) {
  return byPhone ? 'phone_call' : type;
}

/** Never rounds a few to none, nor nearly all to all. */
export function formatShare(part: number, whole: number): string {
  if (whole === 0) return '–';
  const percent = Math.round((100 * part) / whole);
  if (percent === 0 && part > 0) return '<1%';
  return percent === 100 && part < whole ? '>99%' : `${percent}%`;
}
