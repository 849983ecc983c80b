import { MOST_PUSH_TOKENS, editUser } from '@tidyround/domain/people/users';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { waitForState } from '../Redux/listeners.js';
import { selectMe } from '../Redux/selectors.js';

/**
 * What an entry may hand in as `services.pushChannel`. Notifications arrive with
 * ordinary sync, and a channel only makes that happen sooner.
 *
 * @typedef {object} PushChannel
 * @property {(userSession: object) => Promise<?string>} register
 *   Gives this device's token, or null when the user refuses permission.
 * @property {(listener: Function) => Function} onMessage
 *   Gives a function that removes the listener.
 * @property {() => Promise<void>} unregister  Makes the token worthless.
 */

// `pushToken` replaces this device's previous token.
const saveToken = async ({ store, device, submit }, pushToken) => {
  const me = selectMe(store.getState());
  if (!me.pushTokens.includes(pushToken)) {
    const pushTokens = me.pushTokens
      .filter(token => token !== device.getSettings().pushToken)
      .concat(pushToken)
      .slice(-MOST_PUSH_TOKENS);
    await submit(editUser, { id: me.id, ...buildPatch(me, { pushTokens }) });
  }
  await device.change({ pushToken });
};

const registerToken = async (userSession, channel) => {
  const { store, signal } = userSession;
  const token = await channel.register(userSession);
  const unregisterIfSignedOut = () => {
    // Not when the app merely stops, which is when a push is most useful,
    // nor while other users of the device have the same token.
    if (!userSession.wasLastSignOut()) return;
    channel.unregister().catch(userSession.services.reportError);
  };
  if (signal.aborted) return unregisterIfSignedOut();
  signal.addEventListener('abort', unregisterIfSignedOut);

  await waitForState(store, ({ records }) => records.isFilled);
  return token ? saveToken(userSession, token) : undefined;
};

export const listenForPush = userSession => {
  const { services, signal, syncNow, reportError } = userSession;
  const { pushChannel } = services;
  if (!pushChannel) return;
  signal.addEventListener('abort', pushChannel.onMessage(syncNow));
  registerToken(userSession, pushChannel).catch(reportError);
};
