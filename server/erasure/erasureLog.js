import { DAY_MINUTES, addMinutes } from '@tidyround/domain/time/dates';
import { randomUUID } from 'node:crypto';
import {
  mkdir,
  readFile,
  readdir,
  rename,
  rm,
  writeFile,
} from 'node:fs/promises';
import path from 'node:path';
import { ERASURE_COLUMNS } from './erasureDigests.js';

const RETENTION_MINUTES = 180 * DAY_MINUTES;

/**
 * A copy of each Erasure in `photoDir`, which outlives the database. Unlike the
 * lines of the account log, erasures expire, so each has a file of its own.
 */
export const createErasureLog = photoDir => {
  const directory = path.join(photoDir, 'erasures');
  const getFilePath = id => path.join(directory, `${id}.json`);
  const createDirectory = () =>
    mkdir(directory, { recursive: true, mode: 0o700 });

  return {
    write: async erasure => {
      const temporaryPath = path.join(directory, `${randomUUID()}.part`);
      await createDirectory();
      await writeFile(temporaryPath, JSON.stringify(erasure), { flush: true });
      await rename(temporaryPath, getFilePath(erasure.id));
    },

    remove: id => rm(getFilePath(id), { force: true }),

    readAll: async () => {
      await createDirectory();
      const erasures = [];
      for (const name of await readdir(directory)) {
        if (!name.endsWith('.json')) continue;
        erasures.push(JSON.parse(await readFile(path.join(directory, name))));
      }
      return erasures;
    },
  };
};

/** Writes the committed erasures that `erasureLog` lacks. */
export const copyErasuresToLog = async (pool, erasureLog) => {
  const { rows: erasures } = await pool.query(
    `select ${ERASURE_COLUMNS} from erasure_digests where not is_logged`,
  );
  for (const erasure of erasures) {
    await erasureLog.write(erasure);
    await pool.query(
      'update erasure_digests set is_logged = true where id = $1',
      [erasure.id],
    );
  }
};

export const deleteExpiredErasures = async ({ pool, clock, accountLog }) => {
  const { rows } = await pool.query(
    'select id from erasure_digests where typed_before < $1',
    [addMinutes(clock.now(), -RETENTION_MINUTES)],
  );
  for (const { id } of rows) {
    await accountLog?.erasureLog.remove(id);
    await pool.query('delete from erasure_digests where id = $1', [id]);
  }
};
