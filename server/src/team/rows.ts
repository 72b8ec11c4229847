import type { Instant, User } from '@porchlight/domain';

export interface UserRow extends User {
  /** Null until an invitation is accepted. */
  passwordHash: string | null;
  lastSyncAt: Instant | null;
}

export interface TeamRows {
  users: UserRow;
}

export function toUser({ id, districtId, email, name, role, active, createdAt }: User): User {
  return { id, districtId, email, name, role, active, createdAt };
}

/** What a coordinator sees of someone, but for their caseload. */
export function toMember(row: UserRow) {
  return { ...toUser(row), invited: row.passwordHash === null, lastSyncAt: row.lastSyncAt };
}
