import { login, newPassword } from '@tidyround/domain/people/users';
import { requiredText } from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { serverCaller } from '../records/store.js';
import { findAccount, resolveLogin } from './accounts.js';
import { hasChannel } from './channels.js';
import { sendCode, spendCode } from './codes.js';
import { signInWithNewPassword } from './sessions.js';

const code = requiredText(40).transform(typed => typed.replace(/[\s-]/g, ''));

/** "Forgot your password?". No answer shows whether an account exists. */
export const createRecoveryRoutes = context => {
  const { throttle, log } = context;
  const recovery = { sendsCodes: hasChannel(context.channels) };

  // Counted apart from wrong passwords, which have often reached their limit by now.
  const buildAttempt = async (kind, req, body) => ({
    kind,
    login: await resolveLogin(context, body.login),
    address: req.ip,
  });

  const requestCode = async ({ body, req }, res) => {
    const attempt = await buildAttempt('code_request', req, body);
    await throttle(attempt, () => false);
    // Answered before a code is created or sent, so that timing tells nothing.
    res.status(202).json(recovery);
    if (!recovery.sendsCodes) return;
    await sendCode(context, attempt.login).catch(err =>
      log.error({ err }, 'sending a code failed'),
    );
  };

  const redeemCode = async ({ body, req }, res) => {
    const attempt = await buildAttempt('code', req, body);
    const isRight = await throttle(attempt, () =>
      spendCode(context, attempt.login, body.code),
    );
    const account = isRight && (await findAccount(context, attempt.login));
    refuseFields({ code: !account && 'wrong_code' });

    const caller = serverCaller({ ...account, id: account.orgId });
    res.json(
      await signInWithNewPassword(context, caller, account, body.newPassword),
    );
  };

  return [
    {
      method: 'GET',
      path: '/auth/forgot',
      isPublic: true,
      handle: (input, res) => res.json(recovery),
    },
    {
      method: 'POST',
      path: '/auth/forgot',
      isPublic: true,
      body: { login },
      handle: requestCode,
    },
    {
      method: 'POST',
      path: '/auth/reset',
      isPublic: true,
      body: { login, code, newPassword },
      handle: redeemCode,
    },
  ];
};
