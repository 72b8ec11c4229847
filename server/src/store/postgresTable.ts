import { sql, type Kysely, type RawBuilder } from 'kysely';
import { assertInScope, comparisonsFor, keyColumns, type Operator } from './scoping';
import type { Ordering, Rows, Scope, Table, TableName, Where } from './types';

export type Sql = Kysely<Rows>;

const OPERATORS: Record<Operator, (value: unknown) => RawBuilder<unknown>> = {
  is: (value) => (value === null ? sql`is null` : sql`= ${value}`),
  not: (value) => (value === null ? sql`is not null` : sql`is distinct from ${value}`),
  in: (value) => sql`= any(${value})`,
  lt: (value) => sql`< ${value}`,
  lte: (value) => sql`<= ${value}`,
  gt: (value) => sql`> ${value}`,
  gte: (value) => sql`>= ${value}`,
  overlaps: (value) => sql`&& ${value}`,
};

/** The scope and `where` as one condition. Queries of their own start from it too. */
export function scopedCondition<Name extends TableName>(
  table: Name,
  scope: Scope,
  where: Where<Rows[Name]> = {},
): RawBuilder<boolean> {
  const tests = comparisonsFor(table, scope, where).map(
    ([column, operator, value]) => sql`${sql.id(table, column)} ${OPERATORS[operator](value)}`,
  );
  return tests.length > 0 ? sql`${sql.join(tests, sql` and `)}` : sql`true`;
}

const columnList = (columns: string[]) => sql.join(columns.map((column) => sql.id(column)));

const matchesNothing = (where: object) =>
  Object.values(where).some((test) => (test?.in ?? test?.overlaps)?.length === 0);

export class PostgresTable<Name extends TableName> implements Table<Rows[Name]> {
  constructor(
    private readonly db: Sql,
    private readonly name: Name,
    private readonly scope: Scope,
  ) {}

  private get table() {
    return sql.id(this.name);
  }

  private matching(where: Where<Rows[Name]>) {
    return scopedCondition(this.name, this.scope, where);
  }

  async find(where: Where<Rows[Name]>, ordering: Ordering<Rows[Name]> = {}) {
    if (matchesNothing(where)) return [];
    const { orderBy = [], descending, after, limit } = ordering;
    const clauses = [sql`select * from ${this.table} where ${this.matching(where)}`];
    if (after) {
      clauses.push(
        sql`and (${columnList(orderBy)}) ${sql.raw(descending ? '<' : '>')} (${sql.join(after)})`,
      );
    }
    if (orderBy.length > 0) {
      const direction = sql.raw(descending ? 'desc' : 'asc');
      clauses.push(
        sql`order by ${sql.join(orderBy.map((column) => sql`${sql.id(column)} ${direction}`))}`,
      );
    }
    if (limit !== undefined) clauses.push(sql`limit ${limit}`);
    return (await sql<Rows[Name]>`${sql.join(clauses, sql` `)}`.execute(this.db)).rows;
  }

  async first(where: Where<Rows[Name]>) {
    return (await this.find(where, { limit: 1 }))[0];
  }

  async count(where: Where<Rows[Name]>) {
    const query = sql<{
      count: number;
    }>`select count(*) from ${this.table} where ${this.matching(where)}`;
    return (await query.execute(this.db)).rows[0]?.count ?? 0;
  }

  // Rows travel as one JSON value, so that any number fit in a statement and PostgreSQL gives
  // each column its type.
  async save(rows: Rows[Name][]) {
    if (!rows[0]) return;
    assertInScope(this.name, this.scope, rows);
    const key = keyColumns(this.name);
    const replaced = Object.keys(rows[0])
      .filter((column) => !key.includes(column))
      .map((column) => sql`${sql.id(column)} = ${sql.id('excluded', column)}`);
    await sql`
      insert into ${this.table}
      select * from json_populate_recordset(null::${this.table}, ${JSON.stringify(rows)})
      on conflict (${columnList(key)}) do update set ${sql.join(replaced)}
    `.execute(this.db);
  }

  async update(where: Where<Rows[Name]>, changes: Partial<Rows[Name]>) {
    if (matchesNothing(where)) return [];
    const columns = columnList(Object.keys(changes));
    const { rows } = await sql<Rows[Name]>`
      update ${this.table}
      set (${columns}) =
        (select ${columns} from json_populate_record(null::${this.table}, ${JSON.stringify(changes)}))
      where ${this.matching(where)}
      returning *
    `.execute(this.db);
    return rows;
  }

  async remove(where: Where<Rows[Name]>) {
    if (matchesNothing(where)) return 0;
    const query = sql`delete from ${this.table} where ${this.matching(where)}`;
    return Number((await query.execute(this.db)).numAffectedRows);
  }
}
