import pg from 'pg';

const { DATE, INT8, TIMESTAMPTZ } = pg.types.builtins;

const CONNECT_TIMEOUT_MS = 10_000;
const PROBE_AFTER_MS = 10_000;

const UTC_TIME = /^(\d{4}-\d\d-\d\d) ([\d:]{8})\.?(\d{0,3})\d*\+00$/;

/** Through a Date it takes five times as long, which would be an eighth of an export. */
function instantOf(time: string): string {
  const parts = UTC_TIME.exec(time);
  if (!parts) return new Date(time).toISOString();
  return `${parts[1]}T${parts[2]}.${parts[3]?.padEnd(3, '0')}Z`;
}

export function createPool(config: pg.PoolConfig): pg.Pool {
  const types = new pg.TypeOverrides();
  types.setTypeParser(DATE, (date) => date);
  types.setTypeParser(TIMESTAMPTZ, instantOf);
  types.setTypeParser(INT8, Number);
  const pool = new pg.Pool({
    ...config,
    types,
    // Compiling takes longer than any of our queries, and stale statistics set it off mid-import.
    options: '-c jit=off -c timezone=UTC',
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
