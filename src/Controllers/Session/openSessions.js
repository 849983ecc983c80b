import isEqual from 'fast-deep-equal';
import { selectLanguage } from '../../Redux/selectors.js';
import { selectUserSummary } from '../../Redux/selectUserSummary.js';
import {
  deviceLocked,
  sharedUsersChanged,
  signedOut,
  userSessionCreated,
} from '../../Redux/session.js';
import { userStateChanged } from '../../Redux/store.js';
import { createDeviceNotifier } from '../Notifier/deviceNotifier.js';
import { createUserSession } from '../userSession.js';

/**
 * The sessions of everyone who is signed in. All of them sync, and the app's store
 * shows the active one. `onEnded(account, code)` reports a sign-in that the server ended.
 */
export const createOpenSessions = ({ store, ...dependencies }, onEnded) => {
  const { services, device } = dependencies;
  const sessionsByUserId = new Map();
  let activeSession;
  let isShared = false;
  const deviceNotifier = createDeviceNotifier(services, () => isShared);

  const list = () => [...sessionsByUserId.values()];

  const publishSharedUsers = () => {
    const users = isShared
      ? list().map(session => selectUserSummary(session.store.getState()))
      : [];
    if (!isEqual(users, store.getState().session.sharedUsers))
      store.dispatch(sharedUsersChanged(users));
  };

  const publishState = session => {
    if (session === activeSession)
      store.dispatch(userStateChanged(session.store.getState()));
    if (isShared) publishSharedUsers();
  };

  /** Shows the lock screen of a shared device, or else Sign-in. */
  const deactivate = endedBy => {
    // Both stay in the language of the last user.
    if (activeSession)
      device.change({ language: selectLanguage(store.getState()) });
    activeSession = undefined;
    store.dispatch(isShared ? deviceLocked(endedBy) : signedOut(endedBy));
  };

  const setShared = value => {
    isShared = value;
    publishSharedUsers();
  };

  /** Stops the session of `userId`, which is about to be replaced or removed. */
  const close = (userId, endedBy) => {
    const session = sessionsByUserId.get(userId);
    if (!session) return;
    sessionsByUserId.delete(userId);
    session.close({ isLastSignOut: sessionsByUserId.size === 0 });
    deviceNotifier.removeUser(userId);
    if (session === activeSession) deactivate(endedBy);
  };

  return {
    list,
    close,
    deactivate,
    setShared,
    get: userId => sessionsByUserId.get(userId),
    getActive: () => activeSession,
    isShared: () => isShared,
    resetNotifications: deviceNotifier.reset,

    open: async account => {
      device.loadTimeZone(account.timeZone);
      const session = createUserSession({
        ...dependencies,
        account,
        deviceNotifier,
        isActive: () => !isShared || session === activeSession,
        onEnded: code => onEnded(account, code),
      });
      sessionsByUserId.set(account.user.id, session);
      store.dispatch(userSessionCreated(account.user.id));
      await session.open().catch(error => {
        sessionsByUserId.delete(account.user.id);
        session.close({ isLastSignOut: false });
        throw error;
      });
      const unsubscribe = session.store.subscribe(() => publishState(session));
      session.signal.addEventListener('abort', unsubscribe);
      publishState(session);
    },

    /** Shows the state of `userId`, then dispatches `createAction(account)`. */
    activate: (userId, createAction) => {
      const session = sessionsByUserId.get(userId);
      if (!session) return;
      if (activeSession && activeSession !== session) deactivate();
      activeSession = session;
      publishState(session);
      store.dispatch(createAction(session.account));
    },

    /** `endedBy` is the refusal's code if the server ended the sign-in. */
    remove: (userId, endedBy) => {
      close(userId, endedBy);
      const isEmpty = sessionsByUserId.size === 0;
      setShared(isShared && !isEmpty);
      if (isEmpty) deactivate(endedBy);
    },
  };
};
