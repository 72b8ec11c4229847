import { Kysely, PostgresDialect, sql } from 'kysely';
import type { PoolConfig } from 'pg';
import { authQueries } from '../auth/store';
import { browsingQueries } from '../browsing/store';
import { reportQueries } from '../reports/store';
import { studentQueries } from '../students/store';
import { teamQueries } from '../team/store';
import { migrate } from './migrate';
import { createPool } from './pool';
import { PostgresTable, type Sql } from './postgresTable';
import { openDb } from './scoping';
import type { Queries, Rows, Scope, Store } from './types';

const QUERIES: { [Name in keyof Queries]: (db: Sql, scope: Scope) => Queries[Name] } = {
  auth: authQueries,
  browsing: browsingQueries,
  reports: reportQueries,
  students: studentQueries,
  team: teamQueries,
};

const scopedOn = (db: Sql) => (scope: Scope) =>
  openDb(
    (table) => new PostgresTable(db, table, scope),
    (feature) => QUERIES[feature](db, scope),
  );

/** Connects, and brings the database up to date. */
export async function openPostgresStore(databaseUrl: string, config?: PoolConfig): Promise<Store> {
  const pool = createPool({ ...config, connectionString: databaseUrl });
  const db = new Kysely<Rows>({ dialect: new PostgresDialect({ pool }) });
  try {
    await migrate(db);
  } catch (cause) {
    await db.destroy();
    // A name with several addresses, such as localhost, fails with an error that has no message.
    const reason = String(cause instanceof AggregateError ? cause.errors[0] : cause);
    throw new Error(`The database at DATABASE_URL cannot be used. ${reason}`, { cause });
  }
  return {
    scoped: scopedOn(db),
    transaction: (work) => db.transaction().execute((transaction) => work(scopedOn(transaction))),
    ping: async () => void (await sql`select 1`.execute(db)),
    close: () => db.destroy(),
  };
}
