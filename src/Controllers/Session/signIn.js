import { signInAnswer } from '../../API/answers.js';
import { createClient } from '../../API/client.js';
import { passwordNeeded } from '../../Redux/session.js';

/** The steps from a login and a password to an open session. */
export const createSignIn = ({ services, store, device }, session) => {
  // Held in memory only, until the user has chosen a password of their own.
  let temporary;

  const post = async (path, body, token) => {
    const { serverUrl } = store.getState().device;
    const call = createClient(services.http, serverUrl);
    const { user, timeZone, serverTime, ...tokens } = await call({
      method: 'POST',
      path,
      body,
      token,
      answer: signInAnswer,
    });
    await device.hearTime(serverTime);
    return { account: { serverUrl, user, timeZone }, tokens };
  };

  return {
    signIn: async ({ login, password }) => {
      const { account, tokens } = await post('/auth/login', {
        login,
        password,
      });
      if (!account.user.mustChangePassword)
        return session.begin(account, tokens);
      temporary = { password, token: tokens.accessToken };
      return store.dispatch(passwordNeeded());
    },

    choosePassword: async newPassword => {
      const body = { currentPassword: temporary.password, newPassword };
      const { account, tokens } = await post(
        '/auth/password',
        body,
        temporary.token,
      );
      temporary = undefined;
      await session.begin(account, tokens);
    },
  };
};
