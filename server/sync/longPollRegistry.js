import { isRelevant } from './changeEvents.js';
import { openChangeFeed } from './changeFeed.js';
import { createChangeLog } from './changeLog.js';

/** Holds long polls, with no connection of their own, until a commit concerns them. */
export const openLongPollRegistry = async context => {
  const pollsByOrg = new Map();
  const changeLogsByOrg = new Map();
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

  const handleEvent = event => {
    ensureChangeLog(event).addEvent(event);
    pollsByOrg.get(event.orgId)?.forEach(({ caller, release }) => {
      if (isRelevant(event, caller)) release(true);
    });
  };

  const changeFeed = await openChangeFeed(context, {
    onEvent: handleEvent,
    onConnect: clocks => {
      clocks.forEach(ensureChangeLog);
      releaseAll(true);
    },
    onDisconnect: () => changeLogsByOrg.clear(),
  });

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
      releaseAll(false);
      await changeFeed.close();
    },
  };
};
