import { DAY_MINUTES, addMinutes } from '@tidyround/domain/time/dates';
import { deleteExpiredErasures } from '../erasure/erasureLog.js';
import { thumbKeyOf } from '../photos/fileSystemPhotoStore.js';
import { deleteListReadsBefore } from '../sync/listReads.js';
import { forEachOrganization } from './organizations.js';

const SYNC_HISTORY_DAYS = 90;

// Keeps each statement far below the query timeout.
const DELETE_BATCH_SIZE = 10_000;

/** The advisory lock that a backup holds, so that no file it lists is swept away. */
export const PHOTO_FILES_LOCK = 7_001;

const deleteRemovalsBefore = ({ pool }, instant) =>
  pool.query(
    `with deleted as (delete from removals where stamp < $1 returning org_id, stamp)
     update clocks set pruned_to = greatest(pruned_to, latest.stamp)
     from (select org_id, max(stamp) as stamp from deleted group by org_id) latest
     where clocks.org_id = latest.org_id`,
    [Date.parse(instant)],
  );

const deleteExpiredSignIns = ({ pool, clock }) =>
  pool.query(
    `delete from sign_ins s
     where not exists (select from tokens where sign_in_id = s.id and expires_at > $1)`,
    [clock.now()],
  );

// Devices drop a notification after 60 days by themselves, so these need no removals.
const deleteNotificationsBefore = async ({ pool }, orgId, instant) => {
  let rowCount;
  do {
    ({ rowCount } = await pool.query(
      `delete from notifications where org_id = $1 and id in (
         select id from notifications
         where org_id = $1 and created_at < $2 limit ${DELETE_BATCH_SIZE})`,
      [orgId, instant],
    ));
  } while (rowCount === DELETE_BATCH_SIZE);
};

const sweepPhotoFiles = async ({ pool, clock, photoStore }, orgId) => {
  const { rows } = await pool.query(
    `select pg_try_advisory_xact_lock($2) as "isFree",
            array(select object_key from photos where org_id = $1 and object_key is not null) as keys`,
    [orgId, PHOTO_FILES_LOCK],
  );
  const [{ isFree, keys }] = rows;
  if (!isFree) return;

  const inUse = new Set([...keys, ...keys.map(thumbKeyOf)]);
  // A file is stored before its row commits, so a young one may still get its row.
  const yesterday = addMinutes(clock.now(), -DAY_MINUTES);
  for (const { key, storedAt } of await photoStore.list(orgId)) {
    if (!inUse.has(key) && (await storedAt()) < yesterday)
      await photoStore.remove(key);
  }
};

export const housekeeping = {
  name: 'housekeeping',
  cron: '40 2 * * *',
  run: async context => {
    const cutoff = addMinutes(
      context.clock.now(),
      -SYNC_HISTORY_DAYS * DAY_MINUTES,
    );
    await deleteRemovalsBefore(context, cutoff);
    await deleteListReadsBefore(context, cutoff);
    await deleteExpiredSignIns(context);
    await deleteExpiredErasures(context);
    await forEachOrganization(context, async ({ actor }) => {
      await deleteNotificationsBefore(context, actor.orgId, cutoff);
      await sweepPhotoFiles(context, actor.orgId);
    });
  },
};
