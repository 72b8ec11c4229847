import type { Instant } from '@porchlight/domain';

export interface SessionRow {
  districtId: string;
  id: string;
  userId: string;
  /** Such as "Chrome on Windows". */
  device: string;
  /** Of the part that all of the session's refresh tokens share, so that an old one is known. */
  familyHash: string;
  refreshHash: string;
  /** Of the token before, until its successor is seen to have arrived. */
  previousHash: string | null;
  /** What turned the previous token into the present one. */
  salt: string;
  createdAt: Instant;
  refreshedAt: Instant;
  expiresAt: Instant;
}

/** A session has several at once: one for each of a browser's tabs. */
export interface AccessTokenRow {
  /** The token's hash. */
  id: string;
  districtId: string;
  sessionId: string;
  /** Of the refresh token that travelled in the same reply. */
  refreshHash: string;
  expiresAt: Instant;
}

export interface CodeRow {
  districtId: string;
  /** Its user's id, so a new code replaces the last. */
  id: string;
  /** Null until its mail is written. */
  hash: string | null;
  expiresAt: Instant;
}

/** Says who is owed a code. It holds no text, so the database never holds a usable one. */
export interface OutboxRow {
  districtId: string;
  /** Its user's id. */
  id: string;
  queuedAt: Instant;
  dueAt: Instant;
}

export interface AllowanceRow {
  id: string;
  /** When all that was spent will have come back. */
  fullAt: Instant;
}

export interface AuthRows {
  sessions: SessionRow;
  accessTokens: AccessTokenRow;
  codes: CodeRow;
  outbox: OutboxRow;
  allowances: AllowanceRow;
  familiarSources: { id: string; expiresAt: Instant };
}

/** These are keyed by `id` alone, and opened with EVERY_DISTRICT. */
export const AUTH_TABLES_WITHOUT_DISTRICT = ['accessTokens', 'allowances', 'familiarSources'];
