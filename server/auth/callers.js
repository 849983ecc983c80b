import { Refusal } from '@tidyround/domain/records/refusal';
import { loadDeliveryCaller } from './deliveryCallers.js';
import { hashToken } from './tokens.js';

/** Loads the holder of `accessToken`. It is never cached, so a change of rights applies at once. */
export const loadCaller = async ({ callerLoader }, accessToken) => {
  const row = await callerLoader.load(hashToken(accessToken));
  if (!row) throw new Refusal('unauthenticated');

  const { isAuthorised, hasEnded, wasJustSeen, ...caller } = row;
  if (!isAuthorised) throw new Refusal('not_authorised');
  if (hasEnded) throw new Refusal('unauthenticated');
  return caller;
};

/** Returns the caller whose bearer token `req` carries. */
export const authenticate = async (
  context,
  req,
  { allowsTemporaryPassword, takesDeliveryToken } = {},
) => {
  const [, token] = /^Bearer (\S+)$/i.exec(req.get('Authorization')) ?? [];
  if (!token) throw new Refusal('unauthenticated');
  if (takesDeliveryToken) return loadDeliveryCaller(context, token);

  const caller = await loadCaller(context, token);
  if (caller.actor.mustChangePassword && !allowsTemporaryPassword) {
    throw new Refusal('password_change_required');
  }
  return caller;
};
