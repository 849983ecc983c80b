import { runner } from 'node-pg-migrate';
import path from 'node:path';
import { withClient } from './pool.js';

// A migration of a large table may take minutes, which the pool's query timeout would cut short.
export const migrate = pool =>
  withClient(pool.connection, dbClient =>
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
