import { PHOTO_FILES_LOCK } from '../jobs/housekeeping.js';
import { thumbKeyOf } from '../photos/fileSystemPhotoStore.js';

/**
 * Deletes the photo files that a committed erasure listed. Those that a crash or
 * a running backup leaves behind go with the nightly sweep.
 */
export const eraseFiles = async ({ pool, photoStore }) => {
  const { rows } = await pool.query(
    `delete from files_to_erase where (select pg_try_advisory_xact_lock($1))
     returning object_key as key`,
    [PHOTO_FILES_LOCK],
  );
  for (const { key } of rows) {
    await Promise.all(
      [key, thumbKeyOf(key)].map(each => photoStore.remove(each)),
    );
  }
};
