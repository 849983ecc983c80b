import { notificationsFor } from '@tidyround/domain/notifications/notices';
import { createOverlay } from '@tidyround/domain/records/overlay';
import { signed } from '@tidyround/domain/records/runWrite';
import { dateAt } from '@tidyround/domain/time/zone';
import { randomUUID } from 'node:crypto';
import { writeTransaction } from '../db/transaction.js';
import { createLoader } from './loader.js';
import { placeChanges } from './placement.js';
import { lockClock, save } from './save.js';

const notificationOutcome = ({ notices, actor }, records, time) => {
  const notifications = notificationsFor(notices, { records, actor });
  const withIds = notifications.map(each => ({ ...each, id: randomUUID() }));
  // Fresh ids have no earlier version to look up.
  const nothing = { get: () => undefined };
  return signed(
    { save: { notifications: withIds } },
    { records: nothing, actor, time },
  );
};

/**
 * One write transaction, under the organisation's clock lock. `work` reads
 * `records` inside `decide`, and hands outcomes to `stage` and their notices to
 * `notify`. All of it is saved when `work` returns, and none if it throws.
 */
export const withLedger = ({ pool, tables, clock }, callers, work) => {
  const actors = callers.map(({ actor }) => actor);
  const [{ orgId }] = actors;

  return writeTransaction(pool, actors, async db => {
    const clockStamp = await lockClock(db, orgId);
    const now = clock.now();
    const today = dateAt(now, callers[0].timeZone);
    const loader = createLoader({ db, tables, orgId });
    const overlay = createOverlay(loader.records);
    const { records, stage } = overlay;
    const { decide, select } = loader;
    const told = [];
    const review = [];

    const result = await work({
      db,
      now,
      records,
      decide,
      select,
      stage,
      notify: (notices, actor = actors[0]) => told.push({ notices, actor }),
      /** For records whose audience changes with the date alone. */
      reviewAudience: (entity, record) =>
        review.push({ entity, id: record.id, record }),
    });

    const notified = await decide(() =>
      told.map(each => notificationOutcome(each, records, now)),
    );
    notified.forEach(stage);

    const placed = await decide(() =>
      placeChanges({ loader, overlay, review, today }),
    );
    const lastStamp = Math.max(clockStamp, Date.parse(now));
    await save({ db, tables, orgId, lastStamp }, placed);
    return result;
  });
};
