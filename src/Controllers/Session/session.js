import { Mutex } from 'async-mutex';
import { selectLanguage } from '../../Redux/selectors.js';
import { signedIn, signedOut } from '../../Redux/session.js';
import { CACHE } from '../Storage/keyValueStorage.js';
import { createUserSession } from '../userSession.js';

const ACCOUNT_KEY = 'account';

/** Opens and closes the signed-in user's session, in this tab and the others. */
export const createSession = shared => {
  const { services, store, keyValueStorage, device, tokenStore } = shared;
  const { tabs, reportError } = services;
  const mutex = new Mutex();
  const alone = work =>
    mutex.runExclusive(() => tabs.exclusive('session', work));
  let userSession;

  const close = endedBy => {
    // Sign-in stays in the language of the last user.
    if (userSession)
      device.change({ language: selectLanguage(store.getState()) });
    userSession?.close();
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
        keyValueStorage.removeUnder(CACHE),
        services.photos.clearViewed(),
      ].map(step => step.catch(reportError)),
    );
  };

  const revoke = () => {
    tokenStore.revokeRetired().catch(reportError);
  };

  const end = async endedBy => {
    close(endedBy);
    tabs.post({ signedOut: true, endedBy });
    await alone(clearAccount);
    revoke();
  };

  const open = async account => {
    if (userSession) close();
    const onEnded = code => end(code).catch(reportError);
    const opening = createUserSession({ ...shared, account, onEnded });
    userSession = opening;
    await opening.load();
    if (userSession !== opening) return;
    store.dispatch(signedIn(account));
    opening.start();
  };

  const resume = async () => {
    await alone(async () => {
      const account = await keyValueStorage.get(ACCOUNT_KEY);
      if (account) return open(account);
      close();
      return clearAccount();
    });
    revoke();
  };

  const subscriptions = [
    services.connectivity.subscribe(revoke),
    tabs.subscribe(message => {
      if (message.signedOut) close(message.endedBy);
      if (message.signedIn) resume().catch(reportError);
    }),
  ];

  return {
    userSession: () => userSession,
    resume,
    end,

    begin: async (account, tokens) => {
      await alone(async () => {
        await tokenStore.keep(account, tokens);
        await keyValueStorage.set([[ACCOUNT_KEY, account]]);
        await open(account);
      });
      tabs.post({ signedIn: true });
      revoke();
    },

    /** Stops all work, and leaves the user signed in. */
    stop: () => {
      userSession?.close();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
};
