import { Mutex } from 'async-mutex';
import { selectLanguage } from '../../Redux/selectors.js';
import { signedIn, signedOut } from '../../Redux/session.js';
import { CACHE } from '../Storage/shelves.js';
import { createWorkspace } from '../workspace.js';

const ACCOUNT_KEY = 'account';

/** Opens and closes the signed-in user's workspace, in this tab and the others. */
export const createSession = shared => {
  const { services, store, shelves, device, vault } = shared;
  const { tabs, reportError } = services;
  const mutex = new Mutex();
  const alone = work =>
    mutex.runExclusive(() => tabs.exclusive('session', work));
  let workspace;

  const close = endedBy => {
    // Sign-in stays in the language of the last user.
    if (workspace)
      device.change({ language: selectLanguage(store.getState()) });
    workspace?.close();
    workspace = undefined;
    store.dispatch(signedOut(endedBy));
  };

  // Also run at a signed-out start, to finish an interrupted sign-out.
  const clearAccount = async () => {
    // If this fails, retiring the tokens still ends the session at the next start.
    await shelves.remove([ACCOUNT_KEY]).catch(reportError);
    await Promise.all(
      [
        vault.retire(),
        shelves.removeUnder(CACHE),
        services.photos.clearViewed(),
      ].map(step => step.catch(reportError)),
    );
  };

  const revoke = () => {
    vault.revokeRetired().catch(reportError);
  };

  const end = async endedBy => {
    close(endedBy);
    tabs.post({ signedOut: true, endedBy });
    await alone(clearAccount);
    revoke();
  };

  const open = async account => {
    if (workspace) close();
    const onEnded = code => end(code).catch(reportError);
    const opening = createWorkspace({ ...shared, account, onEnded });
    workspace = opening;
    await opening.load();
    if (workspace !== opening) return;
    store.dispatch(signedIn(account));
    opening.start();
  };

  const resume = async () => {
    await alone(async () => {
      const account = await shelves.get(ACCOUNT_KEY);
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
    workspace: () => workspace,
    resume,
    end,

    begin: async (account, tokens) => {
      await alone(async () => {
        await vault.keep(account, tokens);
        await shelves.set([[ACCOUNT_KEY, account]]);
        await open(account);
      });
      tabs.post({ signedIn: true });
      revoke();
    },

    /** Stops all work, and leaves the user signed in. */
    stop: () => {
      workspace?.close();
      subscriptions.forEach(unsubscribe => unsubscribe());
    },
  };
};
