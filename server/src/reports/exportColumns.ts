import {
  ABSENCE_REASON_LABELS,
  happenedAt,
  methodOf,
  NO_CONTACT_RESULT_LABELS,
  STATUS_LABELS,
  TYPE_LABELS,
  wallTimeIn,
} from '@porchlight/domain';
import type { AssignmentLine, AttemptLine, CaseLine, CsvCell, Instant } from '@porchlight/domain';

/** Gives YYYY-MM-DD HH:mm in the district. */
type Clock = (at: Instant) => string;

/** Each heading, and how to fill its cell. */
export type Columns<Line> = Record<string, (line: Line, clock: Clock) => CsvCell>;

const QUARTER_HOUR = 15;

/** Intl is slow, and zones move in quarter hours, so it is asked once for each of those. */
export function wallClock(timeZone: string): Clock {
  const quarters = new Map<number, string>();
  return (at) => {
    const minutes = Math.floor(Date.parse(at) / 60_000);
    const past = minutes % QUARTER_HOUR;
    const quarter = minutes - past;
    const shown = quarters.get(quarter) ?? wallTimeIn(timeZone, quarter * 60_000).replace('T', ' ');
    quarters.set(quarter, shown);
    return shown.slice(0, -2) + String(Number(shown.slice(-2)) + past).padStart(2, '0');
  };
}

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
const dateOf = (at: Instant | null, clock: Clock) => at && clock(at).slice(0, 10);

// There is no address: a route import would take it for a stop's own, and lose the student's pin.
const CASE_COLUMNS: Columns<CaseLine> = {
  student_number: (line) => line.studentNumber,
  last_name: (line) => line.lastName,
  first_name: (line) => line.firstName,
  grade: (line) => line.grade,
  school: (line) => line.school,
  academic_year: (line) => line.academicYear,
  type: (line) => TYPE_LABELS[line.type],
  status: (line) => STATUS_LABELS[line.status],
  first_contact_date: (line, clock) => dateOf(line.firstContactAt, clock),
};

export const ASSIGNMENT_COLUMNS: Columns<AssignmentLine> = {
  ...CASE_COLUMNS,
  advocate: (line) => line.advocateName,
  referral_date: (line, clock) => dateOf(line.createdAt, clock),
  due_date: (line) => line.dueDate,
  attempts: (line) => line.attemptCount,
  last_attempt_date: (line, clock) => dateOf(line.lastAttemptAt, clock),
  follow_up_date: (line) => line.followUpDate,
  referral_reason: (line) => line.referralReason,
  close_note: (line) => line.closeNote,
  visit_id: (line) => line.id,
};

export const ATTEMPT_COLUMNS: Columns<AttemptLine> = {
  ...CASE_COLUMNS,
  date: (line, clock) => dateOf(happenedAt(line), clock),
  method: (line) => TYPE_LABELS[methodOf(line, line.type)],
  made_by: (line) => line.createdByName,
  contact_made: (line) => yesOrNo(line.contactMade),
  person_contacted: (line) => line.personContacted,
  absence_reason: (line) => line.absenceReason && ABSENCE_REASON_LABELS[line.absenceReason],
  result: (line) => line.result && NO_CONTACT_RESULT_LABELS[line.result],
  notes: (line) => line.notes,
  follow_up: (line) => yesOrNo(line.followUp),
  follow_up_date: (line) => line.followUpDate,
  reported_time: (line, clock) => clock(line.at),
  received_time: (line, clock) => clock(line.receivedAt),
  clock_suspect: (line) => yesOrNo(line.clockSuspect),
  corrections: (line) => line.corrections,
  visit_id: (line) => line.assignmentId,
  attempt_id: (line) => line.id,
  shared_door_id: (line) => line.doorId,
};
