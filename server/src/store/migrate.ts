import { Migrator, sql, type Migration } from 'kysely';
import { districts } from './migrations/001-districts';
import { accounts } from './migrations/002-accounts';
import { casework } from './migrations/003-casework';
import { browsing } from './migrations/004-browsing';
import { geo } from './migrations/005-geo';
import { roster } from './migrations/006-roster';
import { review } from './migrations/007-review';
import { reports } from './migrations/008-reports';
import { tallies } from './migrations/009-tallies';
import { sorting } from './migrations/010-sorting';
import type { Sql } from './postgresTable';

// In order. A released script is never edited: add another at the end.
const SCRIPTS = {
  districts,
  accounts,
  casework,
  browsing,
  geo,
  roster,
  review,
  reports,
  tallies,
  sorting,
};

const migrations = Object.fromEntries(
  Object.entries(SCRIPTS).map(([name, script], index): [string, Migration] => [
    `${String(index + 1).padStart(3, '0')}-${name}`,
    { up: async (db) => void (await sql.raw(script).execute(db)) },
  ]),
);

/** Any other encoding refuses a note with an emoji in it. SQL_ASCII stores bytes as they come. */
async function assertUnicode(db: Sql): Promise<void> {
  const { rows } = await sql<{ server_encoding: string }>`show server_encoding`.execute(db);
  const encoding = rows[0]?.server_encoding;
  if (encoding === 'UTF8' || encoding === 'SQL_ASCII') return;
  throw new Error(`Its encoding is ${encoding}. Create it with encoding 'UTF8'.`);
}

/** Kysely holds an advisory lock throughout, so servers that start together take turns. */
export async function migrate(db: Sql): Promise<void> {
  await assertUnicode(db);
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
