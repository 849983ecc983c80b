import { selectLanguage } from '../../Redux/selectors.js';
import {
  signInEnded,
  signInStored,
  signedIn,
  signedOut,
  userSessionCreated,
} from '../../Redux/session.js';
import { userStateChanged } from '../../Redux/store.js';
import { CACHE } from '../Storage/keyValueStorage.js';
import { createUserSession } from '../userSession.js';

const ACCOUNT_KEY = 'account';

/** Opens and closes the active user's session, and shows its state in the app's store. */
export const createSession = ({ store, ...dependencies }) => {
  const { services, keyValueStorage, device, tokenStore } = dependencies;
  const { locks, reportError } = services;
  const withLock = operation => locks.runExclusive('session', operation);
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
  const clearAccount = async () => {
    // If this fails, retiring the tokens still ends the session at the next start.
    await keyValueStorage.remove([ACCOUNT_KEY]).catch(reportError);
    await Promise.all(
      [
        tokenStore.retire(),
        keyValueStorage.removeByPrefix(CACHE),
        services.photos.clearViewed(),
      ].map(step => step.catch(reportError)),
    );
  };

  const revokeTokens = () => {
    tokenStore.revokeRetired().catch(reportError);
  };

  const end = async endedBy => {
    close(endedBy);
    store.dispatch(signInEnded(endedBy));
    await withLock(clearAccount);
    revokeTokens();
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

  const unsubscribe = services.connectivity.subscribe(revokeTokens);

  return {
    userSession: () => userSession,
    close,
    end,

    /** Opens the session of the stored account, if there is one. */
    resume: async () => {
      await withLock(async () => {
        const account = await keyValueStorage.get(ACCOUNT_KEY);
        if (account) return open(account);
        close();
        return clearAccount();
      });
      revokeTokens();
    },

    begin: async (account, tokens) => {
      await withLock(async () => {
        await tokenStore.keep(account, tokens);
        await keyValueStorage.set([[ACCOUNT_KEY, account]]);
        await open(account);
      });
      store.dispatch(signInStored());
      revokeTokens();
    },

    /** Stops all work, and leaves the user signed in. */
    stop: () => {
      userSession?.close({ isSignOut: false });
      unsubscribe();
    },
  };
};
