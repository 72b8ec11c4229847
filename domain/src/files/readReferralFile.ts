import Joi from 'joi';
import { assignmentFields, type AssignmentType } from '../assignments';
import { field, foldText, withoutUndefined, type PlainDate } from '../common';
import { studentNumberField } from '../students';
import {
  inLineOrder,
  quoted,
  readRow,
  RowFault,
  studentNumberIn,
  validRow,
  valueIn,
} from './cells';
import { columnUnder, spellings, STUDENT_NUMBER_HEADINGS } from './columns';
import { readTable } from './readTable';
import { MEGABYTE, noStudentColumn } from './refusals';
import { studentNumberHeadings } from './systems';
import type { FileLimits, Problem, Row } from './types';
import { dateOrderOf, isAmbiguousDate, readDate, type DateOrder } from './writtenDates';

export const REFERRAL_FILE_LIMITS: FileLimits = { maxBytes: 5 * MEGABYTE, maxRows: 2000 };

export interface ReferralFileRow {
  line: number;
  studentNumber: string;
  type?: AssignmentType;
  /** A name or an email address, as written. */
  advocate?: string;
  dueDate?: PlainDate;
  reason?: string;
}

export interface ReferralFile {
  rows: ReferralFileRow[];
  problems: Problem[];
  /** A date that could be read two ways. Ask which is meant, and read the file again with that. */
  ambiguousDate?: string;
}

const HEADINGS = {
  type: spellings('type, assignment type, contact type, referral type, visit type, visit or call'),
  advocate: spellings('advocate email, advocate, advocate name, assigned to, assign to, assignee'),
  dueDate: spellings('due date, due, date due, due by, due on, deadline, complete by'),
  reason: spellings('referral reason, reason for referral, reason, concern'),
};

const rowSchema = Joi.object<ReferralFileRow>({
  line: Joi.number(),
  studentNumber: studentNumberField.required(),
  type: assignmentFields.type,
  advocate: field.text(254).label('Advocate'),
  dueDate: assignmentFields.dueDate,
  reason: assignmentFields.referralReason,
});

function readType(written: string): AssignmentType {
  const type = foldText(written).replaceAll(' ', '');
  if (/^(home|(home|house)?visits?|hv|inperson)$/.test(type)) return 'home_visit';
  if (/^((tele)?phone|((tele)?phone)?calls?|pc)$/.test(type)) return 'phone_call';
  throw new RowFault(`${quoted(written)} is not a type. Write "Home visit" or "Phone call".`);
}

export async function readReferralFile(
  bytes: Uint8Array,
  dateOrder?: DateOrder,
): Promise<ReferralFile> {
  const table = await readTable(bytes, {
    ...REFERRAL_FILE_LIMITS,
    studentHeadings: STUDENT_NUMBER_HEADINGS,
    otherHeadings: Object.values(HEADINGS).flat(),
  });
  const student = columnUnder(table, studentNumberHeadings(table));
  if (!student) throw noStudentColumn();
  const columns = {
    type: columnUnder(table, HEADINGS.type),
    advocate: columnUnder(table, HEADINGS.advocate),
    dueDate: columnUnder(table, HEADINGS.dueDate),
    reason: columnUnder(table, HEADINGS.reason),
  };
  const dates = table.rows.flatMap((row) => readRow(row, [], () => valueIn(row, columns.dueDate)));
  const order = dateOrder ?? dateOrderOf(dates);

  function readReferral(row: Row): ReferralFileRow {
    const [type, dueDate] = [valueIn(row, columns.type), valueIn(row, columns.dueDate)];
    const referral = {
      line: row.line,
      studentNumber: studentNumberIn(row, student),
      type: type ? readType(type) : undefined,
      advocate: valueIn(row, columns.advocate) || undefined,
      dueDate: dueDate ? readDate(dueDate, order) : undefined,
      reason: valueIn(row, columns.reason) || undefined,
    };
    return validRow(rowSchema, withoutUndefined(referral));
  }
  const rows = table.rows.flatMap((row) => readRow(row, table.problems, readReferral));
  const ambiguousDate = order ? undefined : dates.find(isAmbiguousDate);
  return withoutUndefined({ rows, problems: inLineOrder(table.problems), ambiguousDate });
}
