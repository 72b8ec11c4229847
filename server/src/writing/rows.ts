import type { AuditAction, Instant } from '@porchlight/domain';

/** Ids, statuses and field names only: the log outlives an erased student. */
export interface AuditRow {
  districtId: string;
  id: string;
  at: Instant;
  /** Null for an admin command or the server's own work. */
  actorId: string | null;
  /** The kind of record and what was done to it, such as `assignment.close`. */
  action: AuditAction;
  recordId: string | null;
  studentId: string | null;
  fields: string[];
  status: string | null;
}

export interface WritingRows {
  audit: AuditRow;
  cursorTokens: { districtId: string; id: string; counter: number; at: Instant };
}
