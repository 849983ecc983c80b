import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { localConnection, onCluster } from '../../dev/database.js';
import { createServer } from '../../server/createServer.js';
import { createPool } from '../../server/db/pool.js';
import { createFolderStore } from '../../server/photos/folderStore.js';

/** Tests begin on Thursday 4 March 2027, at 07:50 in Paris, whenever they are run. */
export const START = '2027-03-04T06:50:00.000Z';
export const TODAY = '2027-03-04';

const runningClock = () => {
  let offset = Date.parse(START) - Date.now();
  return {
    now: () => new Date(Date.now() + offset).toISOString(),
    set: instant => (offset = Date.parse(instant) - Date.now()),
    advance: minutes => (offset += minutes * 60_000),
  };
};

/** A copy of the migrated template, which is dropped with it. */
export const createDatabase = async () => {
  const template = process.env.TEST_TEMPLATE;
  const database = `${template}_${randomBytes(4).toString('hex')}`;
  await onCluster(`create database ${database} template ${template}`);
  return { ...localConnection(), database };
};

/** The real server, on a database and a photo folder of its own. */
export const startServer = async (services = {}) => {
  const connection = await createDatabase();
  const pool = createPool({ ...connection, max: 5 });
  const photoDir = await mkdtemp(path.join(tmpdir(), 'tidyround-'));
  const photoStore = createFolderStore(photoDir);
  const clock = runningClock();
  const api = await createServer({ pool, photoStore, clock, ...services });
  const url = await api.listen(0, '127.0.0.1');

  const stop = async () => {
    await api.close(0);
    await pool.end();
    await rm(photoDir, { recursive: true, force: true });
  };
  return { ...api, url, connection, pool, clock, photoStore, photoDir, stop };
};
