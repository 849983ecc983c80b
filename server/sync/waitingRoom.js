import pg from 'pg';
import { CHANNEL, concerns } from './announcements.js';

const RECONNECT_MS = 500;

/** Holds waiting pulls, with no connection of their own, until a commit concerns them. */
export const openWaitingRoom = async ({ pool, log }) => {
  const waitersByOrg = new Map();
  const latestStamps = new Map();
  let listener;
  let reconnection;
  let isClosed = false;

  const releaseAll = hasNews =>
    waitersByOrg.forEach(waiters =>
      waiters.forEach(({ release }) => release(hasNews)),
    );

  const hear = ({ payload }) => {
    const announcement = JSON.parse(payload);
    latestStamps.set(announcement.orgId, announcement.stamp);
    waitersByOrg.get(announcement.orgId)?.forEach(({ caller, release }) => {
      if (concerns(announcement, caller)) release(true);
    });
  };

  const listen = async () => {
    listener = new pg.Client(pool.options)
      .on('notification', hear)
      .on('error', err => log.warn({ err }, 'lost the change feed'))
      .once('end', () => {
        if (!isClosed) reconnection = setTimeout(listen, RECONNECT_MS);
      });
    try {
      await listener.connect();
      await listener.query(`listen ${CHANNEL}`);
      // Commits may have gone unheard while there was no listener.
      latestStamps.clear();
      releaseAll(true);
    } catch {
      await listener.end();
    }
  };

  await listen();

  return {
    /** True when something may be new since `stamp`; false once `signal` aborts. */
    waitForNews: (caller, stamp, signal) => {
      const { orgId } = caller.actor;
      if (isClosed || signal.aborted) return false;
      if (latestStamps.get(orgId) > stamp) return true;

      if (!waitersByOrg.has(orgId)) waitersByOrg.set(orgId, new Set());
      const waiters = waitersByOrg.get(orgId);
      return new Promise(resolve => {
        const giveUp = () => waiter.release(false);
        const release = hasNews => {
          waiters.delete(waiter);
          signal.removeEventListener('abort', giveUp);
          resolve(hasNews);
        };
        const waiter = { caller, release };
        waiters.add(waiter);
        signal.addEventListener('abort', giveUp);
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
