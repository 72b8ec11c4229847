import type Joi from 'joi';
import { refuse, type FieldErrors } from './refusal';

const MAX_REPORTED_FIELDS = 20;

type Wording = (label: string, limit: number) => string;

const required: Wording = (label) => `${label} is required.`;

const WORDING: Record<string, Wording> = {
  'any.required': required,
  'string.empty': required,
  'string.email': () => 'Enter an email address like name@district.org.',
  'string.min': (label, limit) => `${label} must be at least ${limit} characters.`,
  'string.max': (label, limit) => `${label} can be up to ${limit} characters.`,
  'string.pattern.base': (label) => `${label} is not valid.`,
  'array.max': (label, limit) => `${label} can hold at most ${limit}.`,
};

function word({ type, message, context }: Joi.ValidationErrorItem): string {
  return WORDING[type]?.(String(context?.label), context?.limit) ?? message.replace(/\.?$/, '.');
}

export type Checked<T> = { value: T; fields?: undefined } | { fields: FieldErrors };

/** The cleaned value, or a message for each field that is wrong. Unknown fields are dropped. */
export function check<T>(schema: Joi.Schema<T>, input: unknown): Checked<T> {
  const { value, error } = schema.validate(input, {
    abortEarly: false,
    stripUnknown: true,
    errors: { wrap: { label: false, array: false } },
  });
  if (!error) return { value };
  const fields: FieldErrors = {};
  for (const detail of error.details.slice(0, MAX_REPORTED_FIELDS)) {
    fields[detail.path.join('.') || 'body'] ??= word(detail);
  }
  return { fields };
}

export function validate<T>(schema: Joi.Schema<T>, input: unknown): T {
  const checked = check(schema, input);
  if (checked.fields) throw refuse.invalid(checked.fields);
  return checked.value;
}
