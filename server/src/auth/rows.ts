import type { Instant } from '@porchlight/domain';

export interface SessionRow {
  districtId: string;
  id: string;
  userId: string;
  accessHash: string;
  accessExpiresAt: Instant;
}

export interface AuthRows {
  sessions: SessionRow;
}

/** These are keyed by `id` alone, and opened with EVERY_DISTRICT. */
export const AUTH_TABLES_WITHOUT_DISTRICT: string[] = [];
