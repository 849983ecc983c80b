import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { replayAccountLog } from '../../server/auth/replayAccountLog.js';
import {
  backUp,
  restoreBackup,
  saveRestoreWindow,
} from '../../server/cli/backups.js';
import { signInAgain } from './company.js';

/**
 * Backs up a test server, and returns `restore(clients)`, which replaces its database
 * with that backup and signs `clients` in again. No request may be running meanwhile.
 */
export const takeBackup = async ({ connection, photoDir, pool, context }) => {
  const backupDirectory = path.join(photoDir, `backup-${randomUUID()}`);
  await backUp(connection, photoDir, backupDirectory);

  return async (clients = []) => {
    await pool.query('drop schema public cascade; create schema public');
    await pool.query('grant usage on schema public to public');
    await restoreBackup(connection, photoDir, backupDirectory);
    await saveRestoreWindow(context);
    const replay = await replayAccountLog(context);
    for (const client of clients) await signInAgain(context, client);
    return replay;
  };
};
