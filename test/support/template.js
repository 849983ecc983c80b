import { randomBytes } from 'node:crypto';
import { localConnection, onCluster } from '../../dev/database.js';
import { migrate } from '../../server/db/migrate.js';
import { createPool } from '../../server/db/pool.js';

/** Migrates one database for a whole run to copy, and gives the clean-up. */
export default async function prepareTemplate() {
  const database = `tidyround_test_${randomBytes(4).toString('hex')}`;
  const dropAll = async () => {
    const copies =
      'select datname from pg_database where starts_with(datname, $1)';
    for (const { datname } of (await onCluster(copies, [database])).rows) {
      await onCluster(`drop database if exists ${datname} with (force)`);
    }
  };

  await onCluster(`create database ${database}`);
  const pool = createPool({ ...localConnection(), database });
  await migrate(pool)
    .finally(() => pool.end())
    .catch(error => dropAll().then(() => Promise.reject(error)));
  process.env.TEST_TEMPLATE = database;
  return dropAll;
}
