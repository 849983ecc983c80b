import { createHash } from 'node:crypto';
import { z } from 'zod';

/** Changes whenever the caller's rights do, which makes their cache stale. */
const getScope = ({ actor, reach, supervisorId, clock }) =>
  createHash('sha256')
    .update([clock.epoch, actor.role, actor.teamId, supervisorId, reach].join())
    .digest('base64url')
    .slice(0, 10);

/**
 * `stamp.scope`, and while a device is being filled `stamp.scope.filledAt`:
 * the clock when that began. Only rows older than that are cut to its window.
 */
export const cursorSchema = z
  .string()
  .regex(/^[0-9a-z]{1,10}\.[\w-]{10}(\.[0-9a-z]{1,10})?$/)
  .transform(text => {
    const [stamp, scope, filledAt = '0'] = text.split('.');
    return {
      stamp: parseInt(stamp, 36),
      scope,
      filledAt: parseInt(filledAt, 36),
    };
  });

export const formatCursor = ({ stamp, scope, filledAt }) =>
  [stamp.toString(36), scope]
    .concat(filledAt > stamp ? filledAt.toString(36) : [])
    .join('.');

export const buildCursor = (stamp, caller) => ({
  stamp,
  scope: getScope(caller),
  filledAt: 0,
});

/** Where a pull starts: at `cursor` if it is still valid, or else at the beginning. */
export const getStartingPoint = (cursor, caller) => {
  const { stamp, prunedTo } = caller.clock;
  const scope = getScope(caller);
  const reached = cursor && Math.max(cursor.stamp, cursor.filledAt);
  const isValid =
    cursor?.scope === scope && reached >= prunedTo && reached <= stamp;
  return isValid
    ? { start: cursor, reset: false }
    : { start: { stamp: 0, scope, filledAt: stamp }, reset: true };
};
