import path from 'node:path';
import { runner } from 'node-pg-migrate';

export const migrate = async pool => {
  const dbClient = await pool.connect();
  try {
    await runner({
      dbClient,
      dir: path.join(import.meta.dirname, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      singleTransaction: true,
      // Several servers may start at once.
      advisoryLockMode: 'wait',
      log: () => {},
    });
  } finally {
    dbClient.release();
  }
};
