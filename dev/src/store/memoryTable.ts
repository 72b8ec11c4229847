import {
  assertInScope,
  comparisonsFor,
  keyColumns,
  type Operator,
} from '@porchlight/server/store/scoping';
import type { Ordering, Scope, Table, TableName, Where } from '@porchlight/server/store/types';

type Ordered = string | number;

const ordered =
  (holds: (a: Ordered, b: Ordered) => boolean) => (actual: unknown, wanted: unknown) =>
    actual !== null && holds(actual as Ordered, wanted as Ordered);

const OPERATORS: Record<Operator, (actual: unknown, wanted: unknown) => boolean> = {
  is: (actual, wanted) => actual === wanted,
  not: (actual, wanted) => actual !== wanted,
  in: (actual, wanted) => (wanted as Set<unknown>).has(actual),
  overlaps: (actual, wanted) => (actual as unknown[]).some((one) => OPERATORS.in(one, wanted)),
  lt: ordered((a, b) => a < b),
  lte: ordered((a, b) => a <= b),
  gt: ordered((a, b) => a > b),
  gte: ordered((a, b) => a >= b),
};

function compareTuples(a: unknown[], b: unknown[]): number {
  const index = a.findIndex((value, position) => value !== b[position]);
  if (index < 0) return 0;
  return OPERATORS.lt(a[index], b[index]) ? -1 : 1;
}

export class MemoryTable<Row extends object> implements Table<Row> {
  constructor(
    private readonly rows: Map<string, Row>,
    private readonly name: TableName,
    private readonly scope: Scope,
    private readonly undoLog?: (() => void)[],
  ) {}

  private matching(where: Where<Row>): Row[] {
    const tests = comparisonsFor(this.name, this.scope, where).map(([column, operator, value]) => {
      const wanted = Array.isArray(value) ? new Set(value) : value;
      return (row: Row) => OPERATORS[operator](Reflect.get(row, column), wanted);
    });
    return [...this.rows.values()].filter((row) => tests.every((passes) => passes(row)));
  }

  private put(row: Row, replacement: Row | undefined) {
    const key = keyColumns(this.name)
      .map((column) => Reflect.get(row, column))
      .join();
    const set = (value?: Row) => void (value ? this.rows.set(key, value) : this.rows.delete(key));
    const previous = this.rows.get(key);
    this.undoLog?.push(() => set(previous));
    set(replacement && structuredClone(replacement));
  }

  async find(where: Where<Row>, { orderBy = [], descending, after, limit }: Ordering<Row> = {}) {
    const position = (row: Row) => orderBy.map((column) => row[column]);
    const compare = (a: unknown[], b: unknown[]) => compareTuples(a, b) * (descending ? -1 : 1);
    return this.matching(where)
      .filter((row) => !after || compare(position(row), after) > 0)
      .sort((a, b) => compare(position(a), position(b)))
      .slice(0, limit);
  }

  async first(where: Where<Row>) {
    return this.matching(where)[0];
  }

  async count(where: Where<Row>) {
    return this.matching(where).length;
  }

  async save(rows: Row[]) {
    assertInScope(this.name, this.scope, rows);
    for (const row of rows) this.put(row, row);
  }

  async update(where: Where<Row>, changes: Partial<Row>) {
    const updated = this.matching(where).map((row) => ({ ...row, ...changes }));
    for (const row of updated) this.put(row, row);
    return updated;
  }

  async remove(where: Where<Row>) {
    const removed = this.matching(where);
    for (const row of removed) this.put(row, undefined);
    return removed.length;
  }
}
