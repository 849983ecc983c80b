import { isLead } from '@tidyround/domain/people/roles';
import {
  activeUserChanged,
  pinNeeded,
  signInEnded,
  signedIn,
} from '../../Redux/session.js';
import { CACHE, keysOf } from '../Storage/keyValueStorage.js';
import { createEndedSignIns } from './endedSignIns.js';
import { createOpenSessions } from './openSessions.js';
import {
  deleteAbandonedJournals,
  deleteJournal,
  requeueIfRestored,
} from './restoreRecovery.js';
import { createStoredAccounts, isSameSignIn } from './storedAccounts.js';

/** Stores and removes sign-ins, and keeps one session open for each. */
export const createSession = ({ store, ...dependencies }) => {
  const { services, keyValueStorage, tokenStore } = dependencies;
  const { locks, reportError } = services;
  const withLock = operation => locks.runExclusive('session', operation);
  const storedAccounts = createStoredAccounts(keyValueStorage);
  const endedSignIns = createEndedSignIns(dependencies);
  const sessions = createOpenSessions(
    { store, ...dependencies },
    (account, endedBy) =>
      end(account, { endedBy, keepsJournal: true }).catch(reportError),
  );

  const getUserContext = account => ({
    ...dependencies,
    keyOf: keysOf(account),
  });

  // Also runs at a start with no active user, to finish an interrupted sign-out.
  const clearAllExcept = (accounts, { keepsJournal }) => {
    const keptPrefixes = accounts.map(account => keysOf(account)(CACHE));
    const steps = [
      tokenStore.retireAllExcept(accounts, { keepsJournal }),
      keyValueStorage.removeByPrefix(CACHE, keptPrefixes),
    ];
    return Promise.all(steps.map(step => step.catch(reportError)));
  };

  // They are not stored per user. The remaining users download theirs again.
  const clearViewedPhotos = () =>
    services.photos.clearViewed().catch(reportError);

  /** Signs `account` out. Its queue, photos and drafts stay on the device. */
  const end = async (account, { endedBy, keepsJournal }) => {
    const userId = account.user.id;
    sessions.remove(userId, endedBy);
    store.dispatch(signInEnded({ userId, endedBy }));
    await withLock(async () => {
      // A `resume` that held the lock may have opened it again.
      if (isSameSignIn(account, sessions.get(userId)?.account))
        sessions.remove(userId, endedBy);
      const stored = await storedAccounts.read();
      const accounts = stored.accounts.filter(
        other => !isSameSignIn(account, other),
      );
      // If this fails, retiring the tokens still ends the session at the next start.
      await storedAccounts.write({ ...stored, accounts }).catch(reportError);
      await clearAllExcept(accounts, { keepsJournal });
      // The journal's photos become viewed ones, so it goes first.
      if (!keepsJournal)
        await deleteJournal(getUserContext(account)).catch(reportError);
      await clearViewedPhotos();
    });
    endedSignIns.finishAll();
  };

  /** Makes the open sessions those of the stored `accounts`. */
  const reconcileSessions = async ({ accounts, isShared }) => {
    for (const { account } of sessions.list()) {
      if (!accounts.some(stored => isSameSignIn(account, stored)))
        sessions.close(account.user.id);
    }
    sessions.setShared(isShared);
    await Promise.all(
      accounts.filter(({ user }) => !sessions.get(user.id)).map(sessions.open),
    );
  };

  const storeSignIn = async (account, { epoch, serverTime, ...tokens }) => {
    const { accounts, isShared } = await storedAccounts.read();
    const otherAccounts = isShared
      ? accounts.filter(({ user }) => user.id !== account.user.id)
      : [];
    await requeueIfRestored(getUserContext(account), { epoch, serverTime });
    await deleteAbandonedJournals(dependencies, serverTime).catch(reportError);
    await tokenStore.addSignIn(account, tokens, otherAccounts);
    await storedAccounts.write({
      accounts: [...otherAccounts, account],
      isShared: otherAccounts.length > 0,
    });
  };

  return {
    sessions,
    end,
    deliverFieldWork: endedSignIns.finishAll,

    /** Opens the session of each stored account. A shared device starts locked. */
    resume: async () => {
      await withLock(async () => {
        const stored = await storedAccounts.read();
        const { accounts, isShared } = stored;
        await reconcileSessions(stored);
        if (accounts.length > 0 && !isShared) {
          sessions.activate(accounts[0].user.id, signedIn);
          return;
        }
        sessions.deactivate();
        await clearAllExcept(accounts, { keepsJournal: true });
        if (!isShared) await clearViewedPhotos();
      });
      endedSignIns.finishAll();
    },

    /** Stores the sign-in that the server's `response` grants, and activates its user. */
    begin: async (identity, response) => {
      const account = { ...identity, signedInAt: response.serverTime };
      const { user } = account;
      await withLock(async () => {
        // A user who forgot their PIN still has a session, which owns their queue.
        sessions.close(user.id);
        try {
          await storeSignIn(account, response);
        } finally {
          await reconcileSessions(await storedAccounts.read());
        }
        const needsPin = sessions.isShared() && !isLead(user);
        sessions.activate(user.id, needsPin ? pinNeeded : signedIn);
      });
      store.dispatch(activeUserChanged());
      endedSignIns.finishAll();
    },

    /** Turns sharing on, or off if at most one account is left. */
    setShared: requested =>
      withLock(async () => {
        const { accounts } = await storedAccounts.read();
        const isShared = accounts.length > (requested ? 0 : 1);
        await storedAccounts.write({ accounts, isShared });
        sessions.setShared(isShared);
        sessions.resetNotifications();
      }),

    signOut: async () => {
      const account = sessions.getActive()?.account;
      if (account) await end(account, { keepsJournal: false });
      else sessions.deactivate();
    },

    /** Stops all work, and leaves everyone signed in. */
    stop: () => {
      for (const session of sessions.list())
        session.close({ isLastSignOut: false });
      endedSignIns.stop();
    },
  };
};
