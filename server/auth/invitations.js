import { storePassword } from './accounts.js';
import { createTemporaryPassword } from './passwords.js';

/**
 * Gives a new `user` a temporary password. It runs after the commit, which keeps
 * hashing outside the organisation's lock.
 */
export const issueInvitation = async ({ pool, clock }, user) => {
  const { password, hash } = await createTemporaryPassword(user.orgId);
  await storePassword(pool, user, {
    hash,
    isTemporary: true,
    now: clock.now(),
  });
  return { temporaryPassword: password };
};
