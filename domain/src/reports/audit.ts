import Joi from 'joi';
import { ROLE_LABELS } from '../accounts';
import { STATUS_LABELS } from '../assignments';
import { countOf, field, unique, type Instant, type Page } from '../common';
import { ROUTE_STATE_LABELS, STOP_STATE_LABELS } from '../routes';
import {
  AUDIT_KIND_LABELS,
  AUDIT_PHRASES,
  AUTOMATIC_ACTION,
  type AuditAction,
  type AuditKind,
} from './auditActions';
import type { DateRange } from './calendar';
import { dateRangeFields } from './filters';

export interface AuditFilters extends Partial<DateRange> {
  kind?: AuditKind;
  actorId?: string;
  studentId?: string;
}

export const auditFiltersSchema = Joi.object<AuditFilters>({
  ...dateRangeFields,
  kind: field.oneOf(Object.keys(AUDIT_KIND_LABELS)).empty(''),
  actorId: field.id().empty(''),
  studentId: field.id().empty(''),
});

/** The log stores ids. Names are looked up as it is read, so an erased student has none. */
export interface AuditEvent {
  id: string;
  at: Instant;
  action: string;
  actorId: string | null;
  actorName: string | null;
  recordId: string | null;
  /** When the record is a member of staff. */
  personName: string | null;
  studentId: string | null;
  studentName: string | null;
  /** How many students an export held. */
  studentCount: number;
  fields: string[];
  status: string | null;
}

export interface AuditPage extends Page<AuditEvent> {
  /** Of the student that the filters name. */
  studentName: string | null;
}

const KINDS = Object.keys(AUDIT_KIND_LABELS) as AuditKind[];
const PHRASES: Record<string, string> = Object.assign({}, ...Object.values(AUDIT_PHRASES));

const STATES: Record<string, string> = {
  ...ROLE_LABELS,
  ...STATUS_LABELS,
  ...ROUTE_STATE_LABELS,
  ...STOP_STATE_LABELS,
};

// The others read well once their words are parted. An empty one is told by the sentence.
const FIELD_WORDS: Record<string, string> = {
  active: '',
  state: '',
  status: '',
  voided: '',
  advocateId: 'advocate',
  studentId: 'student',
  at: 'date and time',
  arrivedAt: 'arrival time',
  lat: 'map pin',
  lng: 'map pin',
  pinPlaced: 'map pin',
  followUp: 'follow-up',
  followUpDate: 'follow-up date',
  start: 'start point',
  end: 'return point',
};

const wordsFor = (name: string) =>
  FIELD_WORDS[name] ?? name.replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`);

export const auditActionsOf = (kind: AuditKind) =>
  Object.keys(AUDIT_PHRASES[kind]) as AuditAction[];

export function describeAuditEvent(event: AuditEvent) {
  const { action, actorName, fields } = event;
  const status = event.status && STATES[event.status];
  const blanks: Record<string, string | null | undefined> = {
    student: event.studentName ?? (event.studentId ? 'an erased student' : 'a student'),
    students: countOf(event.studentCount, 'student'),
    person: event.personName,
    status: status?.toLowerCase(),
  };
  const phrase = (PHRASES[action] ?? action).replace(/\{(\w+)\}/g, (_, name) => blanks[name] ?? '');
  const changed = unique(fields.map(wordsFor).filter(Boolean)).join(', ');
  const actor = actorName ?? (action === AUTOMATIC_ACTION ? 'Porchlight' : 'An administrator');
  const hasMoved = fields.includes('status') || fields.includes('role');
  return {
    kind: KINDS.find((kind) => action in AUDIT_PHRASES[kind]) ?? 'district',
    sentence: `${actor} ${phrase}.`,
    detail: [changed && `Changed: ${changed}.`, hasMoved && status && `Now ${status}.`]
      .filter(Boolean)
      .join(' '),
  };
}
