import { login, newPassword } from '@tidyround/domain/people/users';
import { Refusal, refuseFields } from '@tidyround/domain/records/refusal';
import { z } from 'zod';
import { findAccount, resolveLogin } from './accounts.js';
import { createDeliveryRoutes } from './deliveryRoutes.js';
import { verifyPassword } from './passwords.js';
import { closeSignIn, openSignIn, rotateTokens } from './tokens.js';
import { buildSession, signInWithNewPassword } from './sessions.js';

const secret = z.string().min(1).max(200);

// A temporary password has no capital or space, but keyboards and pasting add both.
const normalizePassword = (account, password) =>
  account?.isTemporary ? password.trim().toLowerCase() : password;

export const createSignInRoutes = context => {
  const verifyAccount = async (attempt, password, fields) => {
    const account = await findAccount(context, attempt.login);
    const passwordHash = account?.passwordHash;
    const isRight = await context.throttle(
      { ...attempt, kind: 'password', passwordHash },
      () => verifyPassword(passwordHash, normalizePassword(account, password)),
    );
    if (!isRight) throw new Refusal('bad_credentials', { fields });
    if (account.isExpired)
      throw new Refusal('bad_credentials', { reason: 'password_expired' });
    return account;
  };

  const signIn = async ({ body, req }, res) => {
    const attempt = {
      login: await resolveLogin(context, body.login),
      address: req.ip,
    };
    const account = await verifyAccount(attempt, body.password);
    res.json(await buildSession(context, await openSignIn(context, account)));
  };

  const changePassword = async ({ caller, body, req }, res) => {
    const account = await verifyAccount(
      { login: caller.actor.login, address: req.ip },
      body.currentPassword,
      { currentPassword: 'wrong_password' },
    );
    refuseFields({
      newPassword:
        body.newPassword === normalizePassword(account, body.currentPassword) &&
        'same_password',
    });

    res.json(
      await signInWithNewPassword(context, caller, account, body.newPassword),
    );
  };

  const refreshSession = async ({ body }, res) => {
    const tokens = await rotateTokens(context, body.refreshToken);
    res.json(await buildSession(context, tokens));
  };

  const signOut = async ({ body }, res) => {
    await closeSignIn(context, body.refreshToken);
    res.sendStatus(204);
  };

  return [
    {
      method: 'POST',
      path: '/auth/login',
      isPublic: true,
      body: { login, password: secret },
      handle: signIn,
    },
    {
      method: 'POST',
      path: '/auth/password',
      allowsTemporaryPassword: true,
      body: { currentPassword: secret, newPassword },
      handle: changePassword,
    },
    {
      method: 'POST',
      path: '/auth/refresh',
      isPublic: true,
      body: { refreshToken: secret },
      handle: refreshSession,
    },
    {
      method: 'POST',
      path: '/auth/logout',
      isPublic: true,
      body: { refreshToken: secret },
      handle: signOut,
    },
    ...createDeliveryRoutes(context),
  ];
};
