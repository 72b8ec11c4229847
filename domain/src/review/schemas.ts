import Joi from 'joi';
import { field, pageFields, type PageRequest } from '../common';
import type { LateNoteDecision, LateNoteFilters, ProposalDecision } from './types';

export const lateNoteQuerySchema = Joi.object<LateNoteFilters & PageRequest>({
  ...pageFields,
  state: field.oneOf(['waiting', 'dismissed']).empty('').default('waiting'),
});

export const lateNoteDecisionSchema = Joi.object<LateNoteDecision>({
  state: field.oneOf(['filed', 'dismissed']).required(),
  assignmentId: field.id(),
});

export const proposalQuerySchema = Joi.object<PageRequest>(pageFields);

export const proposalDecisionSchema = Joi.object<ProposalDecision>({
  accepted: Joi.boolean().required(),
});
