import { serverCaller } from '../records/store.js';

/**
 * The server's half of push, handed in as `channels.push`. A push carries no
 * content: it only makes the app sync.
 *
 * @typedef {object} PushChannel
 * @property {(push: { tokens: string[] }) => Promise<{ deadTokens?: string[] } | void>} send
 *   `deadTokens` are those that will never work again, which are then dropped.
 */

const loadTokenHolders = async (pool, { orgId, userIds }) => {
  const { rows } = await pool.query(
    `select u.id, u.push_tokens as "pushTokens", o.time_zone as "timeZone"
     from users u join organizations o on o.id = u.org_id
     where u.org_id = $1 and u.id = any ($2) and u.push_tokens <> '[]'`,
    [orgId, userIds],
  );
  return rows;
};

const dropTokens = (store, caller, { userIds, isDead }) =>
  store.transact(caller, async ({ getRecords, saveRecord }) => {
    for (const user of (await getRecords('users', userIds)).values()) {
      const pushTokens = user.pushTokens.filter(token => !isDead(token));
      await saveRecord('users', { ...user, pushTokens });
    }
  });

/** Pushes to the devices of `notified.userIds`, and drops the tokens that are reported dead. */
export const sendPush = async ({ pool, store, channels }, notified) => {
  if (!channels.push) return;
  const users = await loadTokenHolders(pool, notified);
  if (users.length === 0) return;

  // The users of a shared phone hold the same token.
  const tokens = [...new Set(users.flatMap(({ pushTokens }) => pushTokens))];
  const result = await channels.push.send({ tokens });
  const deadTokens = new Set(result?.deadTokens);
  const isDead = token => deadTokens.has(token);
  const userIds = users
    .filter(({ pushTokens }) => pushTokens.some(isDead))
    .map(({ id }) => id);
  if (userIds.length === 0) return;

  const [{ timeZone }] = users;
  const caller = serverCaller({ id: notified.orgId, timeZone });
  await dropTokens(store, caller, { userIds, isDead });
};
