import { execFile } from 'node:child_process';
import { copyFileSync, cpSync, existsSync, mkdirSync } from 'node:fs';
import { mkdir, readFile, readdir, rename } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { withClient } from '../db/pool.js';
import { PHOTO_FILES_LOCK } from '../jobs/housekeeping.js';
import { thumbKeyOf } from '../photos/fileSystemPhotoStore.js';
import { SetupProblem } from './setupProblems.js';

const REQUEST_ROLE_SQL = new URL(
  '../db/migrations/000_request_role.sql',
  import.meta.url,
);

const getBackupPaths = directory => ({
  dump: path.resolve(directory, 'database.dump'),
  photos: path.resolve(directory, 'photos'),
});

/** The TLS settings of `connection` as libpq's variables. libpq verifies a server only against a `sslrootcert`. */
export const getTlsVariables = ({
  ssl,
  sslmode,
  sslrootcert,
  sslcert,
  sslkey,
}) => ({
  ...(ssl && { PGSSLMODE: 'require' }),
  ...(sslrootcert &&
    sslmode === 'verify-full' && {
      PGSSLMODE: sslmode,
      PGSSLROOTCERT: sslrootcert,
    }),
  ...(sslcert && { PGSSLCERT: sslcert, PGSSLKEY: sslkey }),
});

// The password goes by the environment, where other users of the machine cannot see it.
const runTool = (
  tool,
  connection,
  { host, port, user, password, database },
  args,
) =>
  promisify(execFile)(tool, ['--dbname', database, '--no-password', ...args], {
    env: {
      ...getTlsVariables(connection),
      ...process.env,
      PGHOST: host,
      PGPORT: port,
      PGUSER: user,
      PGPASSWORD: password ?? '',
    },
  }).catch(({ code, stderr }) => {
    throw new SetupProblem(
      code === 'ENOENT'
        ? `${tool} was not found: install PostgreSQL's client programs.`
        : stderr.trim(),
    );
  });

// For many small files, synchronous copies are several times faster.
const copyPhotoFiles = (keys, sourceDirectory, targetDirectory) => {
  for (const key of keys) {
    const targetPath = path.join(targetDirectory, key);
    mkdirSync(path.dirname(targetPath), { recursive: true });
    copyFileSync(path.join(sourceDirectory, key), targetPath);
  }
};

/** Copies a snapshot of the database, and the photo files that it references. */
export const backUp = (connection, photoDir, backupDirectory) =>
  withClient(connection, async client => {
    const { dump, photos } = getBackupPaths(backupDirectory);
    await mkdir(backupDirectory, { recursive: true, mode: 0o700 });
    if ((await readdir(backupDirectory)).length > 0) {
      throw new SetupProblem(
        `${backupDirectory} is not empty: give each backup a directory of its own.`,
      );
    }

    await client.query('select pg_advisory_lock_shared($1)', [
      PHOTO_FILES_LOCK,
    ]);
    await client.query('begin isolation level repeatable read');
    const { rows } = await client.query(
      `select pg_export_snapshot() as snapshot,
              array(select object_key from photos where object_key is not null) as keys`,
    );
    const [{ snapshot, keys }] = rows;
    await runTool('pg_dump', connection, client, [
      '--format=custom',
      '--exclude-schema=graphile_worker',
      `--snapshot=${snapshot}`,
      `--file=${dump}.part`,
    ]);

    await mkdir(photos);
    const isStored = key => existsSync(path.join(photoDir, key));
    const storedKeys = keys.filter(isStored);
    copyPhotoFiles(
      [...storedKeys, ...keys.map(thumbKeyOf).filter(isStored)],
      photoDir,
      photos,
    );
    // Renamed last, so that an interrupted backup cannot be restored.
    await rename(`${dump}.part`, dump);
    return {
      copiedCount: storedKeys.length,
      missingCount: keys.length - storedKeys.length,
    };
  });

/** Loads a backup into an empty database, exactly as it was taken. */
export const loadBackup = (connection, photoDir, backupDirectory) =>
  withClient(connection, async client => {
    const { dump, photos } = getBackupPaths(backupDirectory);
    if (!existsSync(dump))
      throw new SetupProblem(`${backupDirectory} holds no finished backup.`);
    const tables = await client.query(
      'select from pg_tables where schemaname = current_schema()',
    );
    if (tables.rowCount > 0) {
      throw new SetupProblem(
        'This database is not empty: create a new one, and name it in DATABASE_URL.',
      );
    }

    await mkdir(photoDir, { recursive: true, mode: 0o700 });
    cpSync(photos, photoDir, { recursive: true });
    // A dump holds grants, but not the role that they name.
    await client.query(await readFile(REQUEST_ROLE_SQL, 'utf8'));
    await runTool('pg_restore', connection, client, [
      '--no-owner',
      '--single-transaction',
      dump,
    ]);
  });

/** Loads a backup, and ends its sign-ins. `finishRestore` must follow. */
export const restoreBackup = async (connection, photoDir, backupDirectory) => {
  await loadBackup(connection, photoDir, backupDirectory);
  // A new epoch makes each device resend its writes and reload its records.
  await withClient(connection, client =>
    client.query(
      'delete from sign_ins; delete from sign_in_codes; update clocks set epoch = default',
    ),
  );
};
