import {
  createNotificationSequencer,
  resolveNotices,
} from '@tidyround/domain/notifications/notices';
import { addAuditFields } from '@tidyround/domain/records/auditFields';
import {
  createChangeSet,
  createOverlay,
} from '@tidyround/domain/records/overlay';
import { dateAt } from '@tidyround/domain/time/zone';
import { randomUUID } from 'node:crypto';
import {
  getSoleUserId,
  setRowWriters,
  writeTransaction,
} from '../db/transaction.js';
import { applyTargetedErasures } from '../erasure/applyErasure.js';
import { replaceErasedMentions } from '../erasure/mentions.js';
import { createQueries } from './queries.js';
import { createRecordCache } from './recordCache.js';
import { createRowWriters } from './rowWriters.js';
import { runWithRecords } from './runWithRecords.js';
import { lockClock, saveRows } from './saveRows.js';
import { buildRowChanges } from './syncMetadata.js';

// Records with new ids have no earlier version to look up.
const NO_RECORDS = { get: () => undefined };

const buildNotifications = ({ notices, actor }, records, time) => {
  const notifications = resolveNotices(notices, { records, actor }).map(
    notification => ({ ...notification, id: randomUUID() }),
  );
  return addAuditFields(
    { save: { notifications } },
    { records: NO_RECORDS, actor, time },
  ).save.notifications;
};

// Each request sees the notifications of the earlier ones, for `oncePerTarget`.
const buildNotificationOutcomes = (pendingNotices, storedRecords, time) => {
  const { records, stage } = createOverlay(storedRecords);
  const setCreationTime = createNotificationSequencer(time);
  return pendingNotices.map(request => {
    const notifications = buildNotifications(request, records, time);
    const outcome = {
      save: { notifications: notifications.map(setCreationTime) },
    };
    stage(outcome);
    return outcome;
  });
};

const commitUnitOfWork = ({ pool, tables, clock }, callers, work) => {
  const actors = callers.map(({ actor }) => actor);
  const [{ orgId }] = actors;

  return writeTransaction(pool, actors, async db => {
    const { stamp: clockStamp, erasesTypedBefore } = await lockClock(db, orgId);
    const now = clock.now();
    const today = dateAt(now, callers[0].timeZone);
    const cache = createRecordCache({ db, tables, orgId });
    const changeSet = createChangeSet();
    const queries = createQueries(cache, changeSet.applyTo);
    const { stage } = changeSet;
    const rowWriters = createRowWriters();
    const pendingNotices = [];
    const reviews = [];

    const result = await work({
      db,
      now,
      erasesTypedBefore,
      ...queries,
      stage,
      /** Stages the `outcome` of one of several callers. */
      stageAs: (actor, outcome) => {
        stage(outcome);
        rowWriters.addOutcome(actor, outcome);
      },
      /** Stages `record` with the caller's audit fields, and returns it. */
      saveRecord: async (entity, record) => {
        const outcome = await queries.runWithRecords(records =>
          addAuditFields(
            { save: { [entity]: [record] } },
            { records, actor: actors[0], time: now },
          ),
        );
        stage(outcome);
        return outcome.save[entity][0];
      },
      notify: (notices, actor = actors[0]) =>
        pendingNotices.push({ notices, actor }),
      /** For records whose audience changes with the date alone. */
      reviewAudience: (entity, record) =>
        reviews.push({ entity, id: record.id, record }),
    });

    const notificationOutcomes = await queries.runWithRecords(records =>
      buildNotificationOutcomes(pendingNotices, records, now),
    );
    notificationOutcomes.forEach(stage);

    const changes = await runWithRecords(cache, storedRecords =>
      buildRowChanges(storedRecords, { cache, changeSet, reviews, today }),
    );
    if (!getSoleUserId(actors) && rowWriters.userIdsByRowId.size > 0) {
      await setRowWriters(db, rowWriters.userIdsByRowId);
    }
    const lastStamp = Math.max(clockStamp, Date.parse(now));
    await saveRows({ db, tables, orgId, lastStamp }, changes);
    const scans = callers.flatMap(({ mentionScans = [] }) => mentionScans);
    const transaction = { db, tables, orgId, now, today, erasesTypedBefore };
    await replaceErasedMentions(transaction, { cache, changeSet, scans });
    await applyTargetedErasures(transaction, changeSet);
    const notifications = notificationOutcomes.flatMap(
      ({ save }) => save.notifications,
    );
    return { result, notifications };
  });
};

/**
 * Runs `work(unitOfWork)` in one write transaction, under the organisation's
 * clock lock. What it stages is saved when it returns, and discarded if it throws.
 * After the commit, `services.onNotified` gets the users who were notified.
 */
export const withUnitOfWork = async (services, callers, work) => {
  const { result, notifications } = await commitUnitOfWork(
    services,
    callers,
    work,
  );
  if (notifications.length > 0) {
    const userIds = [...new Set(notifications.map(({ userId }) => userId))];
    services.onNotified({ orgId: callers[0].actor.orgId, userIds });
  }
  return result;
};
