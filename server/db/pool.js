import pg from 'pg';
import { createLog } from '../log.js';
import { isQueryTimeout } from './failures.js';

// A connection that goes silent raises no error of its own.
const QUERY_TIMEOUT_MS = 30_000;

const { DATE, INT8 } = pg.types.builtins;

const types = new pg.TypeOverrides();
// pg would turn a date into local midnight, which is another day elsewhere.
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

const buildConfig = connection => ({
  query_timeout: QUERY_TIMEOUT_MS,
  ...connection,
  types,
  connectionTimeoutMillis: 10_000,
  options: '-c timezone=UTC -c jit=off',
});

/** A client outside the pool, yet to be connected. A lost connection fails its query. */
export const createClient = connection =>
  new pg.Client(buildConfig(connection)).on('error', () => {});

/** Runs `work(client)` on a new connection, by default with no query timeout, and closes it. */
export const withClient = async (connection, work) => {
  const client = createClient({ query_timeout: 0, ...connection });
  await client.connect();
  return work(client).finally(() => client.end());
};

// PostgreSQL may never see a silent connection close, and would keep its locks.
const terminateSession = (connection, processId) =>
  withClient({ ...connection, query_timeout: QUERY_TIMEOUT_MS }, client =>
    client.query(
      `select pg_terminate_backend(pid) from pg_stat_activity
       where pid = $1 and datname = current_database() and usename = session_user`,
      [processId],
    ),
  );

export const createPool = (connection, log = createLog()) => {
  const pool = new pg.Pool(buildConfig(connection));
  // A lost connection fails its query and leaves the pool. Unheard, its
  // `error` event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  pool.on('release', (error, { processID: processId }) => {
    if (!isQueryTimeout(error)) return;
    log.error({ processId }, 'closed a database connection that timed out');
    terminateSession(connection, processId).catch(err =>
      log.error({ err, processId }, 'could not terminate a database session'),
    );
  });
  // Worker threads and clients outside the pool connect with the same settings.
  return Object.assign(pool, { connection });
};
