import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { localConnection, onCluster } from '../../dev/database.js';
import { createAccountLog } from '../../server/auth/accountLog.js';
import { loadBackup } from '../../server/cli/backups.js';
import { createServer } from '../../server/createServer.js';
import { migrate } from '../../server/db/migrate.js';
import { createPool } from '../../server/db/pool.js';
import { createLog } from '../../server/log.js';
import { createFileSystemPhotoStore } from '../../server/photos/fileSystemPhotoStore.js';

/** Tests begin on Thursday 4 March 2027, at 07:50 in Paris, whenever they are run. */
export const START = '2027-03-04T06:50:00.000Z';
export const TODAY = '2027-03-04';

/** Runs from START. `freeze` stops it at an instant, until the next `set`. */
const createClock = () => {
  let offset = Date.parse(START) - Date.now();
  let frozenInstant = null;
  return {
    now: () => frozenInstant ?? new Date(Date.now() + offset).toISOString(),
    set: instant => {
      offset = Date.parse(instant) - Date.now();
      frozenInstant = null;
    },
    advance: minutes => (offset += minutes * 60_000),
    freeze: instant => (frozenInstant = instant),
  };
};

/** The name starts with TEST_TEMPLATE, so the global teardown drops the database. */
const createDatabase = async template => {
  const database = `${process.env.TEST_TEMPLATE}_${randomBytes(4).toString('hex')}`;
  await onCluster(`create database ${database} template ${template}`);
  return { ...localConnection(), database };
};

/**
 * Starts the real server on its own database and photo directory. Both are
 * empty, or filled from `backupDirectory` by `load`, passed to `beforeMigration` and migrated.
 */
export const startServer = async ({
  backupDirectory,
  load = loadBackup,
  beforeMigration,
  ...services
} = {}) => {
  const connection = await createDatabase(
    backupDirectory ? 'template0' : process.env.TEST_TEMPLATE,
  );
  const pool = createPool({ ...connection, max: 5 });
  const photoDir = await mkdtemp(path.join(tmpdir(), 'tidyround-'));
  if (backupDirectory) {
    await load(connection, photoDir, backupDirectory);
    await beforeMigration?.(pool);
    await migrate(pool);
  }
  const photoStore = createFileSystemPhotoStore(photoDir);
  const accountLog = createAccountLog(photoDir);
  const clock = createClock();
  const log = createLog().child({}, { level: 'warn' });
  const api = await createServer({
    pool,
    photoStore,
    accountLog,
    clock,
    log,
    ...services,
  });
  const url = await api.listen(0, '127.0.0.1');

  const stop = async () => {
    await api.close(0);
    await pool.end();
    await rm(photoDir, { recursive: true, force: true });
  };
  return { ...api, url, connection, pool, clock, photoStore, photoDir, stop };
};
