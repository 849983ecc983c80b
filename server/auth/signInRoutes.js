import { login, newPassword } from '@tidyround/domain/people/users';
import { parse } from '@tidyround/domain/records/fields';
import { Refusal, refuseFields } from '@tidyround/domain/records/refusal';
import { Router } from 'express';
import { z } from 'zod';
import { findAccount } from './accounts.js';
import { identify } from './callers.js';
import { verifyPassword } from './passwords.js';
import { closeSignIn, openSignIn, rotateTokens } from './tokens.js';
import { welcome, welcomeWithPassword } from './welcome.js';

const secret = z.string().min(1).max(200);
const loginSchema = z.object({ login, password: secret });
const passwordSchema = z.object({ currentPassword: secret, newPassword });
const tokenSchema = z.object({ refreshToken: secret });

export const signInRoutes = context => {
  const provenAccount = async (attempt, password, fields) => {
    const account = await findAccount(context, attempt.login);
    const isRight = await context.throttle(attempt, () =>
      verifyPassword(account?.passwordHash, password),
    );
    if (!isRight) throw new Refusal('bad_credentials', { fields });
    return account;
  };

  const signIn = async (req, res) => {
    const input = parse(loginSchema, req.body ?? {});
    const attempt = { login: input.login, address: req.ip };
    const account = await provenAccount(attempt, input.password);
    res.json(await welcome(context, await openSignIn(context, account)));
  };

  const changePassword = async (req, res) => {
    const caller = await identify(context, req);
    const input = parse(passwordSchema, req.body ?? {});
    const account = await provenAccount(
      { login: caller.actor.login, address: req.ip },
      input.currentPassword,
      { currentPassword: 'wrong_password' },
    );
    refuseFields({
      newPassword:
        input.newPassword === input.currentPassword && 'same_password',
    });

    res.json(
      await welcomeWithPassword(context, caller, account, input.newPassword),
    );
  };

  const refresh = async (req, res) => {
    const { refreshToken } = parse(tokenSchema, req.body ?? {});
    res.json(await welcome(context, await rotateTokens(context, refreshToken)));
  };

  const signOut = async (req, res) => {
    await closeSignIn(context, parse(tokenSchema, req.body ?? {}).refreshToken);
    res.sendStatus(204);
  };

  return Router()
    .post('/auth/login', signIn)
    .post('/auth/password', changePassword)
    .post('/auth/refresh', refresh)
    .post('/auth/logout', signOut);
};
