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
    const { rows } = await onCluster(copies, [database]);
    // Each drop waits for a checkpoint, which concurrent drops share.
    while (rows.length > 0) {
      await Promise.all(
        rows
          .splice(0, 10)
          .map(({ datname }) =>
            onCluster(`drop database if exists ${datname} with (force)`),
          ),
      );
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
