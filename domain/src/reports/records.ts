import type { Assignment } from '../assignments';
import type { Attempt } from '../attempts';
import { field, type Page, type PlainDate } from '../common';
import type { Student } from '../students';
import { attemptFiltersSchema, countedBy, referralFiltersSchema } from './filters';
import type { AttemptFilters, ReferralFilters, ReportFilters } from './filters';

/** What a figure counts. Students are counted from assignments, and doors from attempts. */
const RECORD_UNITS = ['student', 'assignment', 'door', 'attempt'] as const;
export type RecordUnit = (typeof RECORD_UNITS)[number];

export const countsAttempts = (unit: RecordUnit) => unit === 'attempt' || unit === 'door';

export interface RecordFilters extends AttemptFilters, ReferralFilters {
  unit: RecordUnit;
}

export const recordFiltersSchema = attemptFiltersSchema.append<RecordFilters>({
  unit: field.oneOf(RECORD_UNITS).default('attempt'),
  reached: referralFiltersSchema.extract('reached'),
});

export function recordsBehind(
  report: ReportFilters,
  figure: RecordFilters,
  today: PlainDate,
): RecordFilters {
  const { referrals, attempts } = countedBy(report, today);
  return { ...(countsAttempts(figure.unit) ? attempts : referrals), ...figure };
}

type AboutTheCase = 'studentId' | 'type' | 'academicYear' | 'status' | 'grade' | 'school';

/** A line is a record made flat, for a row of an export or of a list. */
export interface CaseLine
  extends
    Pick<Student, 'studentNumber' | 'firstName' | 'lastName'>,
    Pick<Assignment, AboutTheCase | 'firstContactAt'> {
  id: string;
  assignmentId: string;
}

export interface AssignmentLine
  extends
    CaseLine,
    Pick<Assignment, 'dueDate' | 'createdAt' | 'referralReason' | 'closeNote'>,
    Pick<Assignment, 'attemptCount' | 'lastAttemptAt' | 'followUpDate'> {
  advocateName: string;
}

export interface AttemptLine extends CaseLine, Omit<Attempt, 'revisions' | 'voided' | 'createdBy'> {
  corrections: number;
}

/** One of what was counted. A student has a line for each assignment; a door, for each child. */
export interface CountedRecord {
  id: string;
  lines: (AssignmentLine | AttemptLine)[];
}

export interface RecordPage extends Page<CountedRecord> {
  /** On the first page alone. */
  total?: number;
}
