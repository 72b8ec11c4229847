import pg from 'pg';

const LOCAL_SERVER = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';

const serverUrl = () => process.env.DATABASE_URL || LOCAL_SERVER;

export async function runSql(connectionString: string, statement: string, values?: unknown[]) {
  const client = new pg.Client({ connectionString });
  await client.connect().catch((cause: unknown) => {
    const { host } = new URL(connectionString);
    throw new Error(`No PostgreSQL answers at ${host}. Start one, or set DATABASE_URL.`, { cause });
  });
  try {
    return (await client.query(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** A database of our own on the server at DATABASE_URL, so that real data is never touched. */
export async function ownDatabase(name: string, template = 'template0') {
  const quoted = pg.escapeIdentifier(name);
  const found = await runSql(serverUrl(), 'select from pg_database where datname = $1', [name]);
  if (found.length === 0)
    await runSql(
      serverUrl(),
      `create database ${quoted} encoding 'UTF8' template ${pg.escapeIdentifier(template)}`,
    );
  const url = new URL(serverUrl());
  url.pathname = name;
  return {
    url: url.href,
    existed: found.length > 0,
    drop: () => runSql(serverUrl(), `drop database ${quoted} with (force)`),
  };
}
