import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

const CONNECT_TIMEOUT_MS = 10_000;
const PROBE_AFTER_MS = 10_000;

export function createPool(config: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (date) => date);
  types.setTypeParser(TIMESTAMPTZ, (time) => new Date(time).toISOString());
  types.setTypeParser(INT8, Number);
  const pool = new pg.Pool({
    ...config,
    types,
    // Compiling takes longer than any of our queries, and stale statistics set it off mid-import.
    options: '-c jit=off',
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    // A database machine that loses power closes nothing, and a query would wait on it for ever.
    keepAlive: true,
    keepAliveInitialDelayMillis: PROBE_AFTER_MS,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return pool;
}
