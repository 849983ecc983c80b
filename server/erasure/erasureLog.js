import { DAY_MINUTES, addMinutes } from '@tidyround/domain/time/dates';
import { mkdir, readFile, readdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { z } from 'zod';
import { ERASURE_COLUMNS } from './erasureDigests.js';

const RETENTION_MINUTES = 180 * DAY_MINUTES;

const erasureSchema = z.object({
  id: z.guid(),
  orgId: z.guid(),
  typedBefore: z.iso.datetime(),
  replacement: z.string(),
  digests: z.array(z.string()),
  targets: z.array(z.object({ entity: z.string(), id: z.string() })),
  isTargeted: z.boolean(),
});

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
    directory,

    write: async erasure => {
      await createDirectory();
      await writeFile(getFilePath(erasure.id), JSON.stringify(erasure), {
        mode: 0o600,
        flush: true,
      });
    },

    remove: id => rm(getFilePath(id), { force: true }),

    /** Returns `{ erasures, damagedFileCount }`. */
    read: async () => {
      await createDirectory();
      const names = await readdir(directory);
      const erasures = [];
      for (const name of names) {
        const erasure = await readFile(path.join(directory, name), 'utf8')
          .then(text => erasureSchema.parse(JSON.parse(text)))
          .catch(() => null);
        if (erasure) erasures.push(erasure);
      }
      return { erasures, damagedFileCount: names.length - erasures.length };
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
