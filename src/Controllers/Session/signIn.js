import { isLead } from '@tidyround/domain/people/roles';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { Refusal } from '@tidyround/domain/records/refusal';
import { buildPath } from '@tidyround/domain/records/write';
import {
  emptyAnswer,
  recordAnswer,
  recoveryAnswer,
  signInAnswer,
} from '../../API/answers.js';
import { createClient } from '../../API/client.js';
import { passwordNeeded, selectSharedUsers } from '../../Redux/session.js';

const MAX_AGENTS_PER_DEVICE = 6;

/** Every way to an open session: a password, a temporary one, or a code. */
export const createSignIn = ({ services, store, device }, session) => {
  // Held in memory only, until the user has chosen a password of their own.
  let temporary;
  // A new password whose request got no response: the server may have saved it.
  let unconfirmedPassword;
  let pickedLanguage;

  const getServerUrl = () => store.getState().device.serverUrl;
  const call = request => createClient(services, getServerUrl())(request);
  const post = (path, body, options) =>
    call({ method: 'POST', path, body, answer: signInAnswer, ...options });

  // Not worth failing a sign-in for: Settings offers the language too.
  const withPickedLanguage = async (user, token) => {
    const locale = pickedLanguage ?? user.locale;
    pickedLanguage = undefined;
    if (locale === user.locale) return user;
    return call({
      method: 'PATCH',
      path: buildPath('users', user.id),
      body: buildPatch(user, { locale }),
      token,
      answer: recordAnswer,
    }).catch(() => user);
  };

  /** Revokes a new sign-in, and throws, if the device has no room for its user. */
  const refuseIfDeviceIsFull = async ({ user, refreshToken }) => {
    const otherAgents = selectSharedUsers(store.getState()).filter(
      other => other.id !== user.id && !isLead(other),
    );
    if (isLead(user) || otherAgents.length < MAX_AGENTS_PER_DEVICE) return;
    await post('/auth/logout', { refreshToken }, { answer: emptyAnswer });
    throw new Refusal('forbidden', { reason: 'device_full' });
  };

  const beginSession = async ({ user, timeZone, ...response }) => {
    temporary = undefined;
    unconfirmedPassword = undefined;
    await device.calibrateClock(response.serverTime);
    const account = {
      serverUrl: getServerUrl(),
      user: await withPickedLanguage(user, response.accessToken),
      timeZone,
    };
    await session.begin(account, response);
  };

  const sendNewPassword = async (newPassword, sendRequest) => {
    const previous = unconfirmedPassword;
    unconfirmedPassword = newPassword;
    try {
      const response = await sendRequest();
      unconfirmedPassword = undefined;
      return response;
    } catch (error) {
      if ((error.cause ?? error) instanceof Refusal)
        unconfirmedPassword = previous;
      throw error;
    }
  };

  /** Returns fresh tokens. Saving `unconfirmedPassword` ended the first sign-in, so it opens another. */
  const renewTemporarySignIn = async () => {
    const { login, refreshToken } = temporary;
    try {
      return await post('/auth/refresh', { refreshToken });
    } catch (error) {
      if (error.code !== 'unauthenticated' || !unconfirmedPassword) throw error;
      const password = unconfirmedPassword;
      const response = await post('/auth/login', { login, password });
      temporary = { login, password, refreshToken: response.refreshToken };
      return response;
    }
  };

  return {
    /** Shows this language now, and makes it that of whoever signs in next. */
    pickLanguage: language => {
      pickedLanguage = language;
      return device.change({ language });
    },

    signIn: async ({ login, password }) => {
      const response = await post('/auth/login', { login, password });
      await refuseIfDeviceIsFull(response);
      if (!response.user.mustChangePassword) return beginSession(response);
      temporary = { login, password, refreshToken: response.refreshToken };
      await device.change({ language: pickedLanguage ?? response.user.locale });
      return store.dispatch(passwordNeeded());
    },

    /** Forgets an unfinished sign-in, and shows the lock screen or Sign-in. */
    cancelSignIn: () => {
      temporary = undefined;
      if (session.sessions.isShared()) pickedLanguage = undefined;
      session.sessions.deactivate();
    },

    choosePassword: async newPassword => {
      // The first access token may have expired since the sign-in.
      const renewed = await renewTemporarySignIn();
      const isSaved =
        !renewed.user.mustChangePassword && newPassword === temporary.password;
      if (isSaved) return beginSession(renewed);

      const body = { currentPassword: temporary.password, newPassword };
      return beginSession(
        await sendNewPassword(newPassword, () =>
          post('/auth/password', body, { token: renewed.accessToken }),
        ),
      );
    },

    changePassword: ({ currentPassword, newPassword }) =>
      sendNewPassword(newPassword, () =>
        session.sessions.getActive().api({
          method: 'POST',
          path: '/auth/password',
          body: { currentPassword, newPassword },
          answer: signInAnswer,
          replacesTokens: true,
        }),
      ),

    hasUnconfirmedPassword: () => Boolean(unconfirmedPassword),

    /** `{ sendsCodes }`: whether this server can help with a forgotten password. */
    readRecovery: () => call({ path: '/auth/forgot', answer: recoveryAnswer }),

    askForCode: login =>
      post('/auth/forgot', { login }, { answer: recoveryAnswer }),

    redeemCode: async ({ login, code, newPassword }) => {
      const response = await post('/auth/reset', { login, code, newPassword });
      await refuseIfDeviceIsFull(response);
      await beginSession(response);
    },
  };
};
