import type { Departure, ErrorBody } from '@porchlight/domain';

/** A record left this advocate. It tells their devices so, and shows that they once held it. */
export interface RemovalRow {
  districtId: string;
  advocateId: string;
  /** The record's id. */
  id: string;
  kind: 'assignments' | 'routes';
  departure: Departure;
  /** Whom a late note would be about. Null for a route, and once the student is erased. */
  studentId: string | null;
  stamp: number;
}

/** The verdict on a change. It is never pruned, so that any retry gets the same one. */
export interface ReceiptRow {
  districtId: string;
  userId: string;
  /** The change's id. */
  id: string;
  status: number;
  error: ErrorBody | null;
  routeId: string | null;
  /** The route's version afterwards, which the device's next edit can build on. */
  version: number | null;
}

export interface SyncRows {
  removals: RemovalRow;
  receipts: ReceiptRow;
}
