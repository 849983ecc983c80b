import { selectLanguage } from '../../Redux/selectors.js';
import {
  signInEnded,
  signInStored,
  signedIn,
  signedOut,
  userSessionCreated,
} from '../../Redux/session.js';
import { userStateChanged } from '../../Redux/store.js';
import { CACHE, keysOf } from '../Storage/keyValueStorage.js';
import { createUserSession } from '../userSession.js';
import { createEndedSignIns } from './endedSignIns.js';
import {
  deleteAbandonedJournals,
  deleteJournal,
  requeueIfRestored,
} from './restoreRecovery.js';

const ACCOUNT_KEY = 'account';

/** Opens and closes the active user's session, and shows its state in the app's store. */
export const createSession = ({ store, ...dependencies }) => {
  const { services, keyValueStorage, device, tokenStore } = dependencies;
  const { locks, reportError } = services;
  const withLock = operation => locks.runExclusive('session', operation);
  const endedSignIns = createEndedSignIns(dependencies);
  let userSession;

  const close = endedBy => {
    if (userSession) {
      // Sign-in stays in the language of the last user.
      device.change({ language: selectLanguage(store.getState()) });
      userSession.close({ isSignOut: true });
    }
    userSession = undefined;
    store.dispatch(signedOut(endedBy));
  };

  // Also run at a signed-out start, to finish an interrupted sign-out.
  const clearAccount = async ({ keepsJournal }) => {
    // If this fails, retiring the tokens still ends the session at the next start.
    await keyValueStorage.remove([ACCOUNT_KEY]).catch(reportError);
    await Promise.all(
      [
        tokenStore.retire({ keepsJournal }),
        keyValueStorage.removeByPrefix(CACHE),
        services.photos.clearViewed(),
      ].map(step => step.catch(reportError)),
    );
  };

  const getUserContext = account => ({
    ...dependencies,
    keyOf: keysOf(account),
  });

  /** `endedBy` is the refusal's code if the server ended the sign-in, as a restore does. */
  const end = async endedBy => {
    const account = userSession?.account;
    close(endedBy);
    store.dispatch(signInEnded(endedBy));
    await withLock(async () => {
      await clearAccount({ keepsJournal: Boolean(endedBy) });
      if (!account || endedBy) return;
      // The journal's photos become viewed ones, so these are cleared again.
      await deleteJournal(getUserContext(account))
        .then(services.photos.clearViewed)
        .catch(reportError);
    });
    endedSignIns.finishAll();
  };

  const showUserState = ({ store: userStore, signal }) => {
    const copyState = () =>
      store.dispatch(userStateChanged(userStore.getState()));
    signal.addEventListener('abort', userStore.subscribe(copyState));
    copyState();
  };

  const open = async account => {
    if (userSession) close();
    device.loadTimeZone(account.timeZone);
    const onEnded = code => end(code).catch(reportError);
    const opening = createUserSession({ ...dependencies, account, onEnded });
    userSession = opening;
    store.dispatch(userSessionCreated());
    await opening.open();
    if (userSession !== opening) return;
    showUserState(opening);
    store.dispatch(signedIn(account));
  };

  return {
    userSession: () => userSession,
    close,
    end,
    deliverFieldWork: endedSignIns.finishAll,

    /** Opens the session of the stored account, if there is one. */
    resume: async () => {
      await withLock(async () => {
        const account = await keyValueStorage.get(ACCOUNT_KEY);
        if (account) return open(account);
        close();
        return clearAccount({ keepsJournal: true });
      });
      endedSignIns.finishAll();
    },

    begin: async (account, { epoch, serverTime, ...tokens }) => {
      await withLock(async () => {
        await requeueIfRestored(getUserContext(account), { epoch, serverTime });
        await deleteAbandonedJournals(dependencies, serverTime).catch(
          reportError,
        );
        await tokenStore.keep(account, tokens);
        await keyValueStorage.set([[ACCOUNT_KEY, account]]);
        await open(account);
      });
      store.dispatch(signInStored());
      endedSignIns.finishAll();
    },

    /** Stops all work, and leaves the user signed in. */
    stop: () => {
      userSession?.close({ isSignOut: false });
      endedSignIns.stop();
    },
  };
};
