import Joi from 'joi';
import type { AssignmentType } from '../assignments';
import { ABSENCE_REASON_LABELS, type AbsenceReason } from '../attempts';
import { assignmentFilterFields, type AssignmentFilters } from '../browsing';
import { academicYearOf, academicYearRange, daysBetween, field, queryField } from '../common';
import type { PlainDate } from '../common';
import { DAY_PARTS, WEEKDAYS, type DateRange } from './calendar';

const MAX_REPORT_YEARS = 10;

/** A report covers `from` to `to` when it has them, else `year`, else the current year. */
export interface ReportFilters
  extends Pick<AssignmentFilters, 'year' | 'school' | 'grade' | 'advocateId'>, Partial<DateRange> {}

export interface ReferralFilters extends AssignmentFilters {
  /** Only assignments on which contact was made. */
  reached?: boolean;
}

/** The filters of its assignment, and those of the attempt itself. */
export interface AttemptFilters extends AssignmentFilters, Partial<DateRange> {
  madeBy?: string;
  method?: AssignmentType;
  contactMade?: boolean;
  absenceReason?: AbsenceReason;
  /** Positions in WEEKDAYS and DAY_PARTS. They need `from` and `to`. */
  weekday?: number;
  dayPart?: number;
}

const lastDayField = field
  .date()
  .label('To')
  .custom((to: PlainDate, helpers) => {
    const days = daysBetween(helpers.state.ancestors[0].from, to);
    if (days < 0) return helpers.message({ custom: 'The last day cannot be before the first.' });
    return days > MAX_REPORT_YEARS * 366
      ? helpers.message({ custom: `Choose up to ${MAX_REPORT_YEARS} years at a time.` })
      : to;
  });

export const dateRangeFields = {
  from: field.date().empty('').label('From'),
  to: Joi.any()
    .empty('')
    .when('from', {
      is: Joi.exist(),
      then: lastDayField.required(),
      otherwise: Joi.forbidden().messages({ 'any.unknown': 'Choose the first day too.' }),
    }),
};

const positionIn = (list: readonly unknown[]) =>
  Joi.number()
    .integer()
    .min(0)
    .max(list.length - 1);

export const reportFiltersSchema = Joi.object<ReportFilters>({
  ...dateRangeFields,
  year: assignmentFilterFields.year,
  school: assignmentFilterFields.school,
  grade: assignmentFilterFields.grade,
  advocateId: assignmentFilterFields.advocateId,
});

export const referralFiltersSchema = Joi.object<ReferralFilters>({
  ...assignmentFilterFields,
  reached: queryField.flag(),
});

export const attemptFiltersSchema = Joi.object<AttemptFilters>({
  ...assignmentFilterFields,
  ...dateRangeFields,
  madeBy: field.id().empty(''),
  method: assignmentFilterFields.type.label('Method'),
  contactMade: queryField.flag(),
  absenceReason: queryField.choice(field.oneOf(Object.keys(ABSENCE_REASON_LABELS))),
  weekday: positionIn(WEEKDAYS),
  dayPart: positionIn(DAY_PARTS),
})
  .with('weekday', 'from')
  .with('dayPart', 'from')
  .messages({ 'object.with': 'A weekday or a time of day needs a first and a last day.' });

/**
 * What a report counts. Assignments belong to it by year or due date, and to their present
 * advocate; attempts by the day that they were made, and to whoever made them.
 */
export function countedBy(filters: ReportFilters, today: PlainDate) {
  const { from, to, year = academicYearOf(today), advocateId, school, grade } = filters;
  const range = from && to ? { from, to } : null;
  const due = range ? { dueFrom: from, dueTo: to } : { year };
  const referrals: ReferralFilters = { school, grade, advocateId, ...due };
  const attempts: AttemptFilters & DateRange = {
    school,
    grade,
    madeBy: advocateId,
    ...(range ?? academicYearRange(year)),
  };
  return { referrals, attempts };
}
