import Joi from 'joi';
import { changedFields, field, formatDate, refuse } from '../common';
import type { ErrorBody, PlainDate } from '../common';
import { assignmentFields, assignmentSchema, closeNoteField } from './schemas';
import { isClosed, isOpen } from './status';
import type { AssignmentDetail, AssignmentEdit, AssignmentInput } from './types';

/** The most records that one bulk call takes. */
export const MAX_BULK_LENGTH = 500;

export interface BulkChanges {
  advocateId?: string;
  dueDate?: PlainDate;
  /** Each record goes to the closed status that follows its own. */
  close?: true;
  closeNote?: string;
  /** Without it, a record with a follow-up outstanding is not closed. */
  dropFollowUps?: boolean;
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
  studentName?: string;
  /** The record was already as asked. */
  unchanged?: true;
}

const listOf = (item: Joi.Schema) =>
  field.list(item, MAX_BULK_LENGTH).min(1).label('Assignments').required();

export const bulkCreateSchema = Joi.object<{ assignments: AssignmentInput[] }>({
  assignments: listOf(assignmentSchema),
});

export const bulkChangesSchema = Joi.object<BulkChanges>({
  advocateId: assignmentFields.advocateId.empty(null),
  dueDate: assignmentFields.dueDate.empty(''),
  close: Joi.boolean().valid(true),
  closeNote: closeNoteField,
  dropFollowUps: Joi.boolean(),
});

export const bulkEditSchema = Joi.object<BulkEdit>({
  assignments: listOf(Joi.object({ id: field.id().required(), version: field.version() })),
  changes: bulkChangesSchema.or('advocateId', 'dueDate', 'close').required(),
});

/** What a bulk change asks of one record. Null when it is already so, which makes a repeat safe. */
export function bulkEditOf(
  assignment: AssignmentDetail,
  { close, closeNote, dropFollowUps, ...fields }: BulkChanges,
): Omit<AssignmentEdit, 'version'> | null {
  if (!close || isClosed(assignment)) {
    return changedFields(assignment, fields).length > 0 ? fields : null;
  }
  if (assignment.followUpDate && !dropFollowUps) {
    const message = `A follow-up is outstanding for ${formatDate(assignment.followUpDate)}.`;
    throw refuse.conflict('follow_up_outstanding', message, assignment);
  }
  return {
    ...fields,
    closeNote,
    status: isOpen(assignment) ? 'pending_closed' : 'completed_closed',
  };
}
