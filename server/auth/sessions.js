import { flushAccountLog } from './accountLog.js';
import { setPassword } from './accounts.js';
import { loadCaller } from './callers.js';
import { hashPassword } from './passwords.js';
import { openSignIn, withdrawTokens } from './tokens.js';

/** The response to a sign-in, or a refusal if the account is not authorised. */
export const buildSession = async (context, tokens) => {
  const { actor, timeZone, clock } = await loadCaller(
    context,
    tokens.accessToken,
  ).catch(async error => {
    if (error.code === 'not_authorised') await withdrawTokens(context, tokens);
    throw error;
  });
  return {
    ...tokens,
    user: actor,
    timeZone,
    epoch: clock.epoch,
    serverTime: context.clock.now(),
  };
};

/** Stores the password that a user chose, which ends their sign-ins, and opens a new one. */
export const signInWithNewPassword = async (
  context,
  caller,
  account,
  password,
) => {
  const hash = await hashPassword(password);
  await setPassword(context, caller, account.id, { hash, isTemporary: false });
  await flushAccountLog(context);
  const tokens = await openSignIn(context, { ...account, passwordHash: hash });
  return buildSession(context, tokens);
};
