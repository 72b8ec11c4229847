// The part of a store that decides who sees what, shared so that no store can differ on it.
import { AUTH_TABLES_WITHOUT_DISTRICT } from '../auth/rows';
import { EVERY_DISTRICT } from './types';
import type { Condition, Db, Queries, Scope, TableName } from './types';

export type Operator = keyof Condition<unknown> | 'is';
export type Comparison = [column: string, operator: Operator, value: unknown];

const ADVOCATE_TABLES: TableName[] = ['assignments', 'routes', 'trips', 'removals'];

export function keyColumns(table: TableName): string[] {
  if (table === 'districts' || AUTH_TABLES_WITHOUT_DISTRICT.includes(table)) return ['id'];
  if (table === 'receipts') return ['districtId', 'userId', 'id'];
  if (table === 'removals') return ['districtId', 'advocateId', 'id'];
  return ['districtId', 'id'];
}

function scopeComparisons(table: TableName, scope: Scope): Comparison[] {
  if (scope === EVERY_DISTRICT) return [];
  const district: Comparison = [
    table === 'districts' ? 'id' : 'districtId',
    'is',
    scope.districtId,
  ];
  return scope.advocateId && ADVOCATE_TABLES.includes(table)
    ? [district, ['advocateId', 'is', scope.advocateId]]
    : [district];
}

export function comparisonsFor(table: TableName, scope: Scope, where: object): Comparison[] {
  const asked = Object.entries(where).flatMap(([column, test]): Comparison[] =>
    typeof test === 'object' && test !== null
      ? Object.entries(test).map(([operator, value]) => [column, operator as Operator, value])
      : [[column, 'is', test]],
  );
  const comparisons = [...scopeComparisons(table, scope), ...asked];
  // Skipping a missing value would quietly widen the query to other people's rows.
  const missing = comparisons.find(([, , value]) => value === undefined);
  if (missing) throw new Error(`No value was given for ${table}.${missing[0]}.`);
  return comparisons;
}

export function assertInScope(table: TableName, scope: Scope, rows: object[]): void {
  for (const [column, , value] of scopeComparisons(table, scope)) {
    if (rows.some((row) => Reflect.get(row, column) !== value)) {
      throw new Error(`A row of ${table} lies outside the caller's scope.`);
    }
  }
}

function onDemand<Parts extends object>(make: (name: never) => unknown): Parts {
  return new Proxy({} as Parts, { get: (_, name) => make(name as never) });
}

/** A request touches few tables, so each is opened only when asked for. */
export function openDb(
  table: (name: TableName) => unknown,
  queries: (name: keyof Queries) => Queries[keyof Queries],
): Db {
  return onDemand<Db>((name: keyof Db) => (name === 'queries' ? onDemand(queries) : table(name)));
}
