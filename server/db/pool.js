import pg from 'pg';

const { DATE, INT8 } = pg.types.builtins;

const types = new pg.TypeOverrides();
// pg would turn a date into local midnight, which is another day elsewhere.
types.setTypeParser(DATE, String);
types.setTypeParser(INT8, Number);

export const createPool = connection => {
  const pool = new pg.Pool({
    ...connection,
    types,
    connectionTimeoutMillis: 10_000,
    options: '-c timezone=UTC -c jit=off',
  });
  // A lost connection fails its query and leaves the pool. Unheard, its
  // `error` event would also end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
  // A worker thread opens its own pool with the same settings.
  return Object.assign(pool, { connection });
};
