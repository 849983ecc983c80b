import { MOST_PUSH_TOKENS, editUser } from '@tidyround/domain/people/users';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { selectMe } from '../Redux/selectors.js';
import { until } from '../Redux/watch.js';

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

// The token takes the place of the one that this device held before.
const keepToken = async ({ store, device, submit }, pushToken) => {
  const state = store.getState();
  const me = selectMe(state);
  if (!me.pushTokens.includes(pushToken)) {
    const pushTokens = me.pushTokens
      .filter(token => token !== state.device.pushToken)
      .concat(pushToken)
      .slice(-MOST_PUSH_TOKENS);
    await submit(editUser, { id: me.id, ...buildPatch(me, { pushTokens }) });
  }
  await device.change({ pushToken });
};

const stayRegistered = async (userSession, channel) => {
  const { store, signal } = userSession;
  const signingOut = until(store, ({ session }) => !session.account);
  const token = await channel.register(userSession);
  try {
    await until(store, ({ records }) => records.isFilled || signal.aborted);
    if (token && !signal.aborted) await keepToken(userSession, token);
  } finally {
    // Not when the app merely stops, which is when a push is most wanted.
    await signingOut;
    await channel.unregister();
  }
};

export const listenForPush = userSession => {
  const { services, signal, syncNow } = userSession;
  const { pushChannel, reportError } = services;
  if (!pushChannel) return;
  signal.addEventListener('abort', pushChannel.onMessage(syncNow));
  stayRegistered(userSession, pushChannel).catch(reportError);
};
