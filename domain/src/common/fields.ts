import Joi from 'joi';
import { isPlainDate } from './dates';

export const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

// PostgreSQL cannot store NUL or half an emoji, and neither is worth refusing a note for.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;
const INSTANT_WITH_ZONE = /^\d{4}-\d\d-\d\dT\d\d:\d\d(:\d\d(\.\d+)?)?(Z|[+-]\d\d:\d\d)$/;
const MAX_VERSION = 2 ** 31 - 1;

// joi reads every item before it looks at the length, which would make a huge list slow to refuse.
const lengthFirst: Joi.Root = Joi.extend({
  type: 'array',
  base: Joi.array(),
  prepare(value: unknown, { schema, error }: Joi.CustomHelpers) {
    const limit = schema.$_getRule('max')?.args?.limit;
    return Array.isArray(value) && value.length > limit
      ? { errors: error('array.max', { limit }) }
      : undefined;
  },
});

/** The building blocks of every schema. */
export const field = {
  id: () => Joi.string().lowercase().pattern(UUID_PATTERN),
  text: (maxLength: number) => Joi.string().replace(UNSTORABLE, '').trim().max(maxLength),
  oneOf: (values: readonly string[]) => Joi.string().valid(...values),
  list: <Item>(item: Joi.Schema<Item>, maxLength: number) =>
    lengthFirst.array().items(item).max(maxLength),
  email: () => field.text(254).lowercase().email({ tlds: false }).label('Email'),
  version: () => Joi.number().integer().min(0).max(MAX_VERSION),
  date: () =>
    Joi.string()
      .custom((value: string, helpers) =>
        isPlainDate(value)
          ? value
          : helpers.message({ custom: '{#label} must be a real date, written YYYY-MM-DD.' }),
      )
      .meta({ format: 'date' }),
  instant: () =>
    Joi.string()
      .custom((value: string, helpers) =>
        INSTANT_WITH_ZONE.test(value) && isPlainDate(value.slice(0, 10)) && Date.parse(value) >= 0
          ? new Date(value).toISOString()
          : helpers.message({ custom: '{#label} must be a date and time with its time zone.' }),
      )
      .meta({ format: 'date-time' }),
  academicYear: () =>
    Joi.string()
      .pattern(/^\d{4}-\d\d$/)
      .label('Academic year'),
};
