import pg from 'pg';
import { CHANNEL, isRelevant } from './changeEvents.js';
import { createChangeLog } from './changeLog.js';

const RECONNECT_MS = 500;

/** Holds long polls, with no connection of their own, until a commit concerns them. */
export const openLongPollRegistry = async ({ pool, log }) => {
  const pollsByOrg = new Map();
  const changeLogsByOrg = new Map();
  let listener;
  let reconnectTimer;
  let isClosed = false;

  const releaseAll = hasChanges =>
    pollsByOrg.forEach(polls =>
      polls.forEach(({ release }) => release(hasChanges)),
    );

  const ensureChangeLog = ({ orgId, stamp }) => {
    if (!changeLogsByOrg.has(orgId)) {
      changeLogsByOrg.set(orgId, createChangeLog(stamp));
    }
    return changeLogsByOrg.get(orgId);
  };

  const handleNotification = ({ payload }) => {
    const event = JSON.parse(payload);
    ensureChangeLog(event).addEvent(event);
    pollsByOrg.get(event.orgId)?.forEach(({ caller, release }) => {
      if (isRelevant(event, caller)) release(true);
    });
  };

  const listen = async () => {
    // Notifications that were sent while disconnected are lost.
    changeLogsByOrg.clear();
    listener = new pg.Client(pool.options)
      .on('notification', handleNotification)
      .on('error', err => log.warn({ err }, 'lost the change feed'))
      .once('end', () => {
        if (!isClosed) reconnectTimer = setTimeout(listen, RECONNECT_MS);
      });
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
      const { rows: clocks } = await listener.query(
        'select org_id as "orgId", stamp from clocks',
      );
      clocks.forEach(ensureChangeLog);
      releaseAll(true);
    } catch {
      await listener.end();
    }
  };

  await listen();

  return {
    /** See `createChangeLog`. */
    findPublicEvents: (caller, stamp) =>
      changeLogsByOrg.get(caller.actor.orgId)?.findPublicEvents(caller, stamp),

    /** True when `caller` may have changes after `stamp`; false once `signal` aborts. */
    waitForChanges: (caller, stamp, signal) => {
      const { orgId } = caller.actor;
      if (isClosed || signal.aborted) return false;
      if (changeLogsByOrg.get(orgId)?.hasChanges(caller, stamp)) return true;

      if (!pollsByOrg.has(orgId)) pollsByOrg.set(orgId, new Set());
      const polls = pollsByOrg.get(orgId);
      return new Promise(resolve => {
        const handleAbort = () => poll.release(false);
        const release = hasChanges => {
          polls.delete(poll);
          signal.removeEventListener('abort', handleAbort);
          resolve(hasChanges);
        };
        const poll = { caller, release };
        polls.add(poll);
        signal.addEventListener('abort', handleAbort);
      });
    },

    close: async () => {
      isClosed = true;
      clearTimeout(reconnectTimer);
      releaseAll(false);
      await listener.end();
    },
  };
};
