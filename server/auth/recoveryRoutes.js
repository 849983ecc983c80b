import { login, newPassword } from '@tidyround/domain/people/users';
import { requiredText } from '@tidyround/domain/records/fields';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { serverCaller } from '../records/store.js';
import { findAccount } from './accounts.js';
import { hasChannel } from './channels.js';
import { sendCode, spendCode } from './codes.js';
import { welcomeWithPassword } from './welcome.js';

const code = requiredText(40).transform(typed => typed.replace(/[\s-]/g, ''));

/** "Forgot your password?". No answer shows whether an account exists. */
export const recoveryRoutes = context => {
  const { throttle, log } = context;
  const recovery = { sendsCodes: hasChannel(context.channels) };

  // Counted apart from wrong passwords, which have often reached their limit by now.
  const attemptOf = (kind, req, body) => ({
    kind,
    login: body.login,
    address: req.ip,
  });

  const requestCode = async ({ body, req }, res) => {
    await throttle(attemptOf('code_request', req, body), () => false);
    // Answered before any account is looked up, so that timing tells nothing.
    res.status(202).json(recovery);
    if (!recovery.sendsCodes) return;
    await sendCode(context, body.login).catch(err =>
      log.error({ err }, 'sending a code failed'),
    );
  };

  const redeemCode = async ({ body, req }, res) => {
    const isRight = await throttle(attemptOf('code', req, body), () =>
      spendCode(context, body.login, body.code),
    );
    const account = isRight && (await findAccount(context, body.login));
    refuseFields({ code: !account && 'wrong_code' });

    const caller = serverCaller({ ...account, id: account.orgId });
    res.json(
      await welcomeWithPassword(context, caller, account, body.newPassword),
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
