import Joi from 'joi';
import { field } from '../common';
import { STATUS_LABELS, TYPE_LABELS, type AssignmentEdit, type AssignmentInput } from './types';

export const MIN_CLOSE_NOTE_LENGTH = 10;

export const assignmentFields = {
  studentId: field.id().label('Student'),
  advocateId: field.id().label('Advocate'),
  type: field.oneOf(Object.keys(TYPE_LABELS)).label('Type'),
  dueDate: field.date().label('Due date'),
  referralReason: field.text(1000).label('Referral reason'),
};

export const statusField = field.oneOf(Object.keys(STATUS_LABELS)).label('Status');
export const closeNoteField = field.text(2000).empty(Joi.valid('', null)).label('Note');

export const assignmentSchema = Joi.object<AssignmentInput>({
  id: field.id().empty(null),
  ...assignmentFields,
}).fork(Object.keys(assignmentFields), (schema) => schema.empty(null).required());

export const assignmentEditSchema = Joi.object<AssignmentEdit>({
  ...assignmentFields,
  version: field.version().required(),
  status: statusField,
  closeNote: closeNoteField,
});
