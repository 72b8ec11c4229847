import Joi from 'joi';
import { field } from '../common';
import { addressField, phoneField } from '../students';
import {
  ABSENCE_REASON_LABELS,
  MAX_NOTES_LENGTH,
  NO_CONTACT_RESULT_LABELS,
  type AttemptInput,
  type Correction,
  type Outcome,
  type OutcomeEntry,
  type RevisionInput,
} from './types';

const BLANK = Joi.valid('', null);

const reported = {
  at: field.instant().label('Attempt date and time'),
  contactMade: Joi.boolean().label('Contact made'),
  personContacted: field.text(120).label('Person contacted'),
  absenceReason: field
    .oneOf(Object.keys(ABSENCE_REASON_LABELS))
    .replace(' ', '_')
    .label('Absence reason'),
  result: field.oneOf(Object.keys(NO_CONTACT_RESULT_LABELS)).label('Result'),
  notes: field.text(MAX_NOTES_LENGTH).trim(false).label('Notes'),
  followUp: Joi.boolean().label('Follow-up needed'),
  followUpDate: field.date().label('Follow-up date'),
};

const requiredOnContact = (schema: Joi.Schema, contactMade = 'contactMade') =>
  schema
    .empty(BLANK)
    .when(contactMade, { is: true, then: Joi.required(), otherwise: Joi.any().default(null) });

export const outcomeSchema = Joi.object<Outcome>({
  at: reported.at.required(),
  contactMade: reported.contactMade.empty(null).required(),
  personContacted: requiredOnContact(reported.personContacted),
  absenceReason: requiredOnContact(reported.absenceReason),
  result: reported.result.empty(BLANK).default(null),
  notes: reported.notes.empty(BLANK).default(''),
  followUp: reported.followUp.default(false),
  followUpDate: reported.followUpDate.empty(BLANK).default(null),
});

export const attemptSchema = outcomeSchema.append<AttemptInput>({
  id: field.id().empty(null),
  studentId: field.id(),
  doorId: field.id().empty(null),
  byPhone: Joi.boolean(),
  routeId: field.id().empty(null),
  arrivedAt: field.instant().empty(null),
});

const reasonField = field.text(500).label('Reason').required();

export const revisionSchema = Joi.object<RevisionInput>({
  ...reported,
  id: field.id().empty(null),
  reason: reasonField,
  voided: Joi.boolean(),
}).fork(['personContacted', 'absenceReason', 'result', 'notes', 'followUpDate'], (schema) =>
  schema.allow('', null),
);

export const correctionSchema = outcomeSchema.append<Correction>({ reason: reasonField });

export const voidingSchema = Joi.object<{ reason: string }>({ reason: reasonField });

const siblingSchema = Joi.object({
  assignmentId: field.id().required(),
  studentId: field.id().required(),
  ticked: Joi.boolean().required(),
}).when('.ticked', {
  is: true,
  then: Joi.object({
    absenceReason: requiredOnContact(reported.absenceReason, '/contactMade'),
    notes: outcomeSchema.extract('notes'),
  }),
});

export const outcomeEntrySchema = outcomeSchema.append<OutcomeEntry>({
  byPhone: Joi.boolean().required(),
  siblings: Joi.array().items(siblingSchema).required(),
  newAddress: addressField.allow(''),
  newPhone: phoneField.allow(''),
});
