import noop from 'lodash/noop.js';
import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 10_000;
/** Releases a teacher's lock if the server process that holds it has vanished. */
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

export function createPgPool(
  databaseUrl: string,
  onConnectionError: (error: Error) => void,
  options: pg.PoolConfig,
): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    application_name: 'noticebook',
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAlive: true,
    ...options,
  });
  // An `error` event without a listener ends the process. The pool repeats the events of its idle clients.
  pool.on('connect', client => client.on('error', onConnectionError));
  pool.on('error', noop);
  return pool;
}
