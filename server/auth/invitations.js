import { parsePath } from '@tidyround/domain/commands/routing';
import { storePassword } from './accounts.js';
import { newTemporaryPassword } from './passwords.js';

const isInvitation = ({ method, path }, { isFirst }) =>
  isFirst && method === 'POST' && parsePath(path).entity.name === 'users';

/**
 * Adds a temporary password to the answer of each write that made a user. It
 * runs after the commit, which keeps hashing outside the organisation's lock.
 */
export const withInvitations = ({ pool, clock }, writes, results) =>
  Promise.all(
    results.map(async (result, index) => {
      if (!isInvitation(writes[index], result)) return result;
      const { password, hash } = await newTemporaryPassword();
      const now = clock.now();
      await storePassword(pool, result.body, { hash, isTemporary: true, now });
      return {
        ...result,
        body: { ...result.body, temporaryPassword: password },
      };
    }),
  );
