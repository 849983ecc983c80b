import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { buildPath } from '@tidyround/domain/records/write';
import {
  recordAnswer,
  recoveryAnswer,
  signInAnswer,
} from '../../API/answers.js';
import { createClient } from '../../API/client.js';
import { passwordNeeded } from '../../Redux/session.js';

/** Every way to an open session: a password, a temporary one, or a code. */
export const createSignIn = ({ services, store, device }, session) => {
  // Held in memory only, until the user has chosen a password of their own.
  let temporary;
  let pickedLanguage;

  const serverUrl = () => store.getState().device.serverUrl;
  const call = request => createClient(services, serverUrl())(request);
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

  const enter = async ({ user, timeZone, ...answer }) => {
    temporary = undefined;
    await device.calibrateClock(answer.serverTime);
    const account = {
      serverUrl: serverUrl(),
      user: await withPickedLanguage(user, answer.accessToken),
      timeZone,
    };
    await session.begin(account, answer);
  };

  return {
    /** Shows this language now, and makes it that of whoever signs in next. */
    pickLanguage: language => {
      pickedLanguage = language;
      return device.change({ language });
    },

    signIn: async ({ login, password }) => {
      const answer = await post('/auth/login', { login, password });
      if (!answer.user.mustChangePassword) return enter(answer);
      temporary = { password, refreshToken: answer.refreshToken };
      return store.dispatch(passwordNeeded());
    },

    choosePassword: async newPassword => {
      const { password, refreshToken } = temporary;
      // The first access token may have run out while the user was thinking.
      const { accessToken } = await post('/auth/refresh', { refreshToken });
      const body = { currentPassword: password, newPassword };
      await enter(await post('/auth/password', body, { token: accessToken }));
    },

    changePassword: ({ currentPassword, newPassword }) =>
      session.userSession().api({
        method: 'POST',
        path: '/auth/password',
        body: { currentPassword, newPassword },
        answer: signInAnswer,
        replacesTokens: true,
      }),

    /** `{ sendsCodes }`: whether this server can help with a forgotten password. */
    readRecovery: () => call({ path: '/auth/forgot', answer: recoveryAnswer }),

    askForCode: login =>
      post('/auth/forgot', { login }, { answer: recoveryAnswer }),

    redeemCode: async ({ login, code, newPassword }) =>
      enter(await post('/auth/reset', { login, code, newPassword })),
  };
};
