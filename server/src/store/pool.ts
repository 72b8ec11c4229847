import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

const CONNECT_TIMEOUT_MS = 10_000;

export function createPool(connectionString: string): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (date) => date);
  types.setTypeParser(TIMESTAMPTZ, (time) => new Date(time).toISOString());
  types.setTypeParser(INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
