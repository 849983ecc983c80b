import { isLead } from '@tidyround/domain/people/roles';
import { addMinutes } from '@tidyround/domain/time/dates';
import { selectLanguage, selectMe } from '../../Redux/selectors.js';
import {
  activeUserChanged,
  pinNeeded,
  signInOpened,
  signedIn,
  userSelected,
} from '../../Redux/session.js';
import { applyPinAttempt, countAttemptsLeft, createStoredPin } from './pin.js';

const MAX_OFFLINE_MINUTES = 14 * 24 * 60;

/** Lets several users take turns on one device: their PINs, locking and unlocking. */
export const createSharedDevice = (dependencies, session) => {
  const { services, store, device, tokenStore } = dependencies;
  const { sessions } = session;

  /** Returns why `pin` cannot unlock the session of `userId`, or undefined if it can. */
  const findPasswordReason = (userId, pin) => {
    const state = sessions.get(userId)?.store.getState();
    if (state && isLead(selectMe(state))) return 'lead';
    if (!state || !pin) return 'no_pin';
    if (countAttemptsLeft(pin) === 0) return 'too_many_failures';
    const lastContactAt =
      state.sync.lastSyncedAt ?? state.session.account.signedInAt;
    const cutoff = addMinutes(device.now(), -MAX_OFFLINE_MINUTES);
    return lastContactAt > cutoff ? undefined : 'offline_too_long';
  };

  const selectUser = userId => {
    store.dispatch(userSelected(userId));
    const state = sessions.get(userId).store.getState();
    device.change({ language: selectLanguage(state) });
  };

  return {
    /** Marks a user on the lock screen, which then shows in their language. */
    selectUser,

    /** Asks the only user for a PIN, after which a second one may sign in. */
    startSharing: () => store.dispatch(pinNeeded(sessions.getActive().account)),

    cancelSharing: () => store.dispatch(signedIn(sessions.getActive().account)),

    choosePin: async digits => {
      const userSession = sessions.getActive();
      const { account } = userSession;
      const pin = createStoredPin(digits, services.newId());
      await tokenStore.updatePin(account, () => pin);
      if (sessions.getActive() !== userSession) return;
      if (sessions.isShared()) {
        store.dispatch(signedIn(account));
        return;
      }
      await session.setShared(true);
      sessions.deactivate();
      store.dispatch(signInOpened());
      store.dispatch(activeUserChanged());
    },

    lock: () => {
      if (sessions.isShared()) sessions.deactivate();
    },

    /** Opens Sign-in for the listed user `userId`, or with none for a new user. */
    openSignIn: userId => store.dispatch(signInOpened(userId)),

    /** Resolves with why `userId` needs their password, if they do. */
    getPasswordReason: async userId =>
      findPasswordReason(
        userId,
        await tokenStore.getPin(sessions.get(userId).account),
      ),

    /** Resolves with `{ isUnlocked }`, `{ attemptsLeft }` or `{ passwordReason }`. */
    unlock: async (userId, digits) => {
      const { account, syncNow } = sessions.get(userId);
      // The attempt is stored before its result shows, so a restart cannot undo it.
      const pin = await tokenStore.updatePin(
        account,
        stored => stored && applyPinAttempt(stored, digits),
      );
      const passwordReason = findPasswordReason(userId, pin);
      if (passwordReason) return { passwordReason };
      if (pin.failureCount > 0) return { attemptsLeft: countAttemptsLeft(pin) };

      if (sessions.list().length === 1)
        await session.setShared(false).catch(services.reportError);
      sessions.activate(userId, signedIn);
      store.dispatch(activeUserChanged());
      syncNow();
      return { isUnlocked: true };
    },

    /** Signs out a user who is not there to do it. Their unsent work is kept. */
    removeUser: async userId => {
      const { account } = sessions.get(userId);
      sessions.deactivate();
      await session.end(account, { keepsJournal: true });
    },
  };
};
