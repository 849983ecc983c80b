import path from 'node:path';
import { runner } from 'node-pg-migrate';
import { withClient } from './pool.js';

// A migration of a large table may take minutes, so it has no query timeout.
export const migrate = pool =>
  withClient({ ...pool.connection, query_timeout: 0 }, dbClient =>
    runner({
      dbClient,
      dir: path.join(import.meta.dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several servers may start at once.
      advisoryLockMode: 'wait',
      log: () => {},
    }),
  );
