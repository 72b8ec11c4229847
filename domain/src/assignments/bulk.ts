import Joi from 'joi';
import { field, type ErrorBody, type PlainDate } from '../common';
import { assignmentFields, closeNoteField } from './schemas';

/** The most records that one bulk call takes. */
export const MAX_BULK_LENGTH = 1000;

export interface BulkChanges {
  advocateId?: string;
  dueDate?: PlainDate;
  /** Each record goes to the closed status that follows its own. */
  close?: true;
  closeNote?: string;
}

export interface BulkTarget {
  id: string;
  /** The version that was on the screen. Without it the change applies to the latest. */
  version?: number;
}

export interface BulkEdit {
  assignments: BulkTarget[];
  changes: BulkChanges;
}

/** The status and error that the single call would have answered with. */
export interface BulkResult {
  id: string;
  status: number;
  error?: ErrorBody;
}

export const bulkEditSchema = Joi.object<BulkEdit>({
  assignments: Joi.array()
    .items(Joi.object({ id: field.id().required(), version: field.version() }))
    .min(1)
    .max(MAX_BULK_LENGTH)
    .label('Assignments')
    .required(),
  changes: Joi.object<BulkChanges>({
    advocateId: assignmentFields.advocateId,
    dueDate: assignmentFields.dueDate,
    close: Joi.boolean().valid(true),
    closeNote: closeNoteField,
  })
    .or('advocateId', 'dueDate', 'close')
    .required(),
});
