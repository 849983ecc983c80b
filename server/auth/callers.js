import { Refusal } from '@tidyround/domain/records/refusal';
import { hashToken } from './tokens.js';

/** Loads the holder of `accessToken`. It is never cached, so a change of rights applies at once. */
export const loadCaller = async ({ callerLoader }, accessToken) => {
  const row = await callerLoader.load(hashToken(accessToken));
  if (!row) throw new Refusal('unauthenticated');

  const { isAuthorised, wasJustSeen, ...caller } = row;
  if (!isAuthorised) throw new Refusal('not_authorised');
  return caller;
};

/** Returns the caller whose bearer token `req` carries. */
export const authenticate = async (
  context,
  req,
  { allowsTemporaryPassword } = {},
) => {
  const [, token] = /^Bearer (\S+)$/i.exec(req.get('Authorization')) ?? [];
  if (!token) throw new Refusal('unauthenticated');

  const caller = await loadCaller(context, token);
  if (caller.actor.mustChangePassword && !allowsTemporaryPassword) {
    throw new Refusal('password_change_required');
  }
  return caller;
};
