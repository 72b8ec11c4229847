import {
  ABSENCE_REASON_LABELS,
  dateIn,
  happenedAt,
  methodOf,
  NO_CONTACT_RESULT_LABELS,
  STATUS_LABELS,
  TYPE_LABELS,
  wallTimeIn,
} from '@porchlight/domain';
import type { AssignmentLine, AttemptLine, CaseLine, CsvCell, Instant } from '@porchlight/domain';

/** Each heading, and how to fill its cell. */
export type Columns<Line> = Record<string, (line: Line, timeZone: string) => CsvCell>;

const yesOrNo = (value: boolean) => (value ? 'Yes' : 'No');
const dateOf = (at: Instant | null, timeZone: string) => at && dateIn(timeZone, at);
const timeOf = (at: Instant, timeZone: string) => wallTimeIn(timeZone, at).replace('T', ' ');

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
  first_contact_date: (line, timeZone) => dateOf(line.firstContactAt, timeZone),
};

export const ASSIGNMENT_COLUMNS: Columns<AssignmentLine> = {
  ...CASE_COLUMNS,
  advocate: (line) => line.advocateName,
  referral_date: (line, timeZone) => dateOf(line.createdAt, timeZone),
  due_date: (line) => line.dueDate,
  attempts: (line) => line.attemptCount,
  last_attempt_date: (line, timeZone) => dateOf(line.lastAttemptAt, timeZone),
  follow_up_date: (line) => line.followUpDate,
  referral_reason: (line) => line.referralReason,
  close_note: (line) => line.closeNote,
  visit_id: (line) => line.id,
};

export const ATTEMPT_COLUMNS: Columns<AttemptLine> = {
  ...CASE_COLUMNS,
  date: (line, timeZone) => dateOf(happenedAt(line), timeZone),
  method: (line) => TYPE_LABELS[methodOf(line, line.type)],
  made_by: (line) => line.createdByName,
  contact_made: (line) => yesOrNo(line.contactMade),
  person_contacted: (line) => line.personContacted,
  absence_reason: (line) => line.absenceReason && ABSENCE_REASON_LABELS[line.absenceReason],
  result: (line) => line.result && NO_CONTACT_RESULT_LABELS[line.result],
  notes: (line) => line.notes,
  follow_up: (line) => yesOrNo(line.followUp),
  follow_up_date: (line) => line.followUpDate,
  reported_time: (line, timeZone) => timeOf(line.at, timeZone),
  received_time: (line, timeZone) => timeOf(line.receivedAt, timeZone),
  clock_suspect: (line) => yesOrNo(line.clockSuspect),
  corrections: (line) => line.corrections,
  visit_id: (line) => line.assignmentId,
  attempt_id: (line) => line.id,
  shared_door_id: (line) => line.doorId,
};
