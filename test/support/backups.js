import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { backUp, restoreBackup } from '../../server/cli/backups.js';
import { finishRestore } from '../../server/cli/finishRestore.js';
import { signInAgain } from './company.js';

/** Runs `work(client)` once every transaction of `pool` has ended, and lets no new one start. */
const withExclusivePool = async (pool, work) => {
  const clients = await Promise.all(
    Array.from({ length: pool.connection.max }, () => pool.connect()),
  );
  return work(clients[0]).finally(() =>
    clients.forEach(client => client.release()),
  );
};

/**
 * Backs up a test server, and returns `restore(clients)`, which replaces its database
 * with that backup and signs `clients` in again.
 */
export const takeBackup = async ({ connection, photoDir, pool, context }) => {
  const backupDirectory = path.join(photoDir, `backup-${randomUUID()}`);
  await backUp(connection, photoDir, backupDirectory);

  return async (clients = []) => {
    // A pull that its device has aborted may still be reading, and would deadlock with the drop.
    await withExclusivePool(pool, async client => {
      await client.query(`
        drop schema public cascade;
        create schema public;
        grant usage on schema public to public`);
      await restoreBackup(connection, photoDir, backupDirectory);
    });
    const replays = await finishRestore(context);
    for (const client of clients) await signInAgain(context, client);
    return replays;
  };
};
