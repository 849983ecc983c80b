import { login, newPassword } from '@tidyround/domain/people/users';
import { parse, requiredText } from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { Router } from 'express';
import { z } from 'zod';
import { serverCaller } from '../records/store.js';
import { findAccount } from './accounts.js';
import { hasChannel } from './channels.js';
import { sendCode, spendCode } from './codes.js';
import { welcomeWithPassword } from './welcome.js';

const code = requiredText(40).transform(typed => typed.replace(/[\s-]/g, ''));
const askSchema = z.object({ login });
const resetSchema = z.object({ login, code, newPassword });

/** "Forgot your password?". No answer shows whether an account exists. */
export const recoveryRoutes = context => {
  const { throttle, log } = context;
  const recovery = { sendsCodes: hasChannel(context.channels) };

  // Counted apart from wrong passwords, which have often reached their limit by
  // now. Logins are in lower case, so none can pass for one of these names.
  const attemptOf = (kind, req, input) => ({
    login: `${kind} ${input.login}`,
    address: req.ip,
  });

  const ask = async (req, res) => {
    const input = parse(askSchema, req.body ?? {});
    await throttle(attemptOf('ASK', req, input), () => false);
    // Answered before any account is looked up, so that timing tells nothing.
    res.status(202).json(recovery);
    if (!recovery.sendsCodes) return;
    await sendCode(context, input.login).catch(err =>
      log.error({ err }, 'sending a code failed'),
    );
  };

  const reset = async (req, res) => {
    const input = parse(resetSchema, req.body ?? {});
    const isRight = await throttle(attemptOf('CODE', req, input), () =>
      spendCode(context, input.login, input.code),
    );
    const account = isRight && (await findAccount(context, input.login));
    refuseFields({ code: !account && 'wrong_code' });

    const caller = serverCaller({ ...account, id: account.orgId });
    res.json(
      await welcomeWithPassword(context, caller, account, input.newPassword),
    );
  };

  return Router()
    .get('/auth/forgot', (req, res) => res.json(recovery))
    .post('/auth/forgot', ask)
    .post('/auth/reset', reset);
};
