import Joi from 'joi';
import { academicYearOf, academicYearRange, isPlainDate } from './dates';

const NO_FILTER = Joi.string().valid('', 'all').insensitive();

/** Filters as people type them into a URL. */
export const queryField = {
  flag: () => Joi.boolean().truthy('1', 'yes', 'on').falsy('0', 'no', 'off').empty(''),
  /** Takes the label too: "Completed & Closed" for completed_closed. */
  choice: (choices: Joi.StringSchema) =>
    choices
      .trim()
      .lowercase()
      .replace(/[^a-z]+(and[^a-z]+)?/g, '_')
      .empty(NO_FILTER),
  academicYear: () =>
    Joi.string()
      .replace(/^\s*(\d{4})\s*[-–/]\s*(?:\d\d)?(\d\d)\s*$/, '$1-$2')
      .empty(NO_FILTER)
      .custom((year: string, helpers) => {
        const { from } = academicYearRange(year);
        return isPlainDate(from) && academicYearOf(from) === year
          ? year
          : helpers.message({ custom: 'Write the academic year like 2024-25.' });
      }),
};
