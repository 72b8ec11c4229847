import { randomUUID } from 'node:crypto';
import type { Instant } from '@porchlight/domain';
import type { AuditRow } from './rows';

export type AuditEntry = Pick<AuditRow, 'action'> &
  Partial<Pick<AuditRow, 'actorId' | 'recordId' | 'studentId' | 'fields' | 'status'>>;

export function auditRow(
  districtId: string,
  actorId: string | null,
  at: Instant,
  { action, recordId = null, studentId = null, fields = [], status = null }: AuditEntry,
): AuditRow {
  return { districtId, id: randomUUID(), at, actorId, action, recordId, studentId, fields, status };
}
