import pg from 'pg';
import { createAnnouncementLog } from './announcementLog.js';
import { CHANNEL, concerns } from './announcements.js';

const RECONNECT_MS = 500;

/** Holds waiting pulls, with no connection of their own, until a commit concerns them. */
export const openWaitingRoom = async ({ pool, log }) => {
  const waitersByOrg = new Map();
  const announcementLog = createAnnouncementLog();
  let listener;
  let reconnection;
  let isClosed = false;

  const releaseAll = hasChanges =>
    waitersByOrg.forEach(waiters =>
      waiters.forEach(({ release }) => release(hasChanges)),
    );

  const handleNotification = ({ payload }) => {
    const announcement = JSON.parse(payload);
    announcementLog.addAnnouncement(announcement);
    waitersByOrg.get(announcement.orgId)?.forEach(({ caller, release }) => {
      if (concerns(announcement, caller)) release(true);
    });
  };

  const listen = async () => {
    listener = new pg.Client(pool.options)
      .on('notification', handleNotification)
      .on('error', err => log.warn({ err }, 'lost the change feed'))
      .once('end', () => {
        if (!isClosed) reconnection = setTimeout(listen, RECONNECT_MS);
      });
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
      // Notifications that were sent while disconnected are lost.
      announcementLog.clear();
      releaseAll(true);
    } catch {
      await listener.end();
    }
  };

  await listen();

  return {
    isUpToDate: announcementLog.isUpToDate,

    /** True when `caller` may have changes after `stamp`; false once `signal` aborts. */
    waitForChanges: (caller, stamp, signal) => {
      const { orgId } = caller.actor;
      if (isClosed || signal.aborted) return false;
      if (announcementLog.hasChanges(caller, stamp)) return true;

      if (!waitersByOrg.has(orgId)) waitersByOrg.set(orgId, new Set());
      const waiters = waitersByOrg.get(orgId);
      return new Promise(resolve => {
        const handleAbort = () => waiter.release(false);
        const release = hasChanges => {
          waiters.delete(waiter);
          signal.removeEventListener('abort', handleAbort);
          resolve(hasChanges);
        };
        const waiter = { caller, release };
        waiters.add(waiter);
        signal.addEventListener('abort', handleAbort);
      });
    },

    close: async () => {
      isClosed = true;
      clearTimeout(reconnection);
      releaseAll(false);
      await listener.end();
    },
  };
};
