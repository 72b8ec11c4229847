// What the services ask of storage. Plain reads and writes go through one typed table helper;
// only lists and totals have queries of their own.
import type { AssignmentRows } from '../assignments/rows';
import type { AuthRows } from '../auth/rows';
import type { AuthQueries } from '../auth/store';
import type { BrowsingQueries } from '../browsing/store';
import type { DistrictRows } from '../districts/rows';
import type { GeoRows } from '../geo/rows';
import type { ReportRows } from '../reports/rows';
import type { ReportQueries } from '../reports/store';
import type { ReviewRows } from '../review/rows';
import type { RosterRows } from '../roster/rows';
import type { RouteRows } from '../routes/rows';
import type { StudentRows } from '../students/rows';
import type { StudentQueries } from '../students/store';
import type { SyncRows } from '../sync/rows';
import type { TeamRows } from '../team/rows';
import type { TeamQueries } from '../team/store';
import type { WritingRows } from '../writing/rows';

export type Rows = AssignmentRows &
  AuthRows &
  DistrictRows &
  GeoRows &
  ReportRows &
  ReviewRows &
  RosterRows &
  RouteRows &
  StudentRows &
  SyncRows &
  TeamRows &
  WritingRows;

export type TableName = keyof Rows;

export interface Queries {
  auth: AuthQueries;
  browsing: BrowsingQueries;
  reports: ReportQueries;
  students: StudentQueries;
  team: TeamQueries;
}

/** With `advocateId`, assignments, routes and removals are narrowed to that advocate's. */
export interface DistrictScope {
  districtId: string;
  advocateId?: string;
}

/** For signing in, when the district is not yet known, and for housekeeping. */
export const EVERY_DISTRICT = 'every district';

export type Scope = DistrictScope | typeof EVERY_DISTRICT;

export interface Condition<Value> {
  in?: readonly Value[];
  not?: Value;
  lt?: Value;
  lte?: Value;
  gt?: Value;
  gte?: Value;
  /** For an array column: it holds at least one of these. */
  overlaps?: Value;
}

export type Where<Row> = {
  [Column in keyof Row]?: Exclude<Row[Column], object> | Condition<Row[Column]>;
};

export interface Ordering<Row> {
  orderBy?: (keyof Row & string)[];
  descending?: boolean;
  /** The `orderBy` values of the last row already seen. */
  after?: (string | number)[];
  limit?: number;
}

/** Every call is confined to the scope that the table was opened with. */
export interface Table<Row> {
  find(where: Where<Row>, ordering?: Ordering<Row>): Promise<Row[]>;
  first(where: Where<Row>): Promise<Row | undefined>;
  count(where: Where<Row>): Promise<number>;
  /** Inserts each row, or replaces the one with its key. */
  save(rows: Row[]): Promise<void>;
  /** Atomic, so a condition in `where` can act as a claim. Returns the rows as changed. */
  update(where: Where<Row>, changes: Partial<Row>): Promise<Row[]>;
  remove(where: Where<Row>): Promise<number>;
}

export type Tables = { [Name in TableName]: Table<Rows[Name]> };

export type Db = Tables & { queries: Queries };

export interface Store {
  scoped(scope: Scope): Db;
  /** Rolls back if `work` throws. A district's records are written through `write` instead. */
  transaction<Result>(work: (scoped: (scope: Scope) => Db) => Promise<Result>): Promise<Result>;
  /** Throws when the store does not answer. */
  ping(): Promise<void>;
  close(): Promise<void>;
}
