import { normalizeDigits } from '@tidyround/domain/text/digits';
import { addMinutes } from '@tidyround/domain/time/dates';
import { asOwner } from '../db/transaction.js';
import { flushAccountLog } from './accountLog.js';
import { createTemporaryPassword } from './passwords.js';

const TEMPORARY_MINUTES = 7 * 24 * 60;

/** Returns `typedLogin` if a user has exactly that login, and otherwise with the digits 0-9. */
export const resolveLogin = async ({ pool }, typedLogin) => {
  const normalizedLogin = normalizeDigits(typedLogin);
  if (normalizedLogin === typedLogin) return typedLogin;
  const { rowCount } = await pool.query('select from users where login = $1', [
    typedLogin,
  ]);
  return rowCount > 0 ? typedLogin : normalizedLogin;
};

/** `passwordHash` is null with no password. `isExpired` applies to a temporary one. */
export const findAccount = async ({ pool, clock }, login) => {
  const { rows } = await pool.query(
    `select u.id, u.org_id as "orgId", o.time_zone as "timeZone",
            a.password_hash as "passwordHash",
            a.temporary_until is not null as "isTemporary",
            a.temporary_until <= $2 as "isExpired"
     from users u
     join organizations o on o.id = u.org_id
     left join accounts a on (a.org_id, a.user_id) = (u.org_id, u.id)
     where u.login = $1`,
    [login, clock.now()],
  );
  return rows[0];
};

/** Stores a password's hash and ends the user's sign-ins and code. Needs the owner's role. */
export const storePassword = (db, user, { hash, isTemporary, now }) =>
  db.query(
    `with ended as (delete from sign_ins where org_id = $1 and user_id = $2),
       voided as (delete from sign_in_codes where org_id = $1 and user_id = $2)
     insert into accounts (org_id, user_id, password_hash, temporary_until, password_set_at)
     values ($1, $2, $3, $4, $5)
     on conflict (org_id, user_id)
       do update set password_hash = $3, temporary_until = $4, password_set_at = $5`,
    [
      user.orgId,
      user.id,
      hash,
      isTemporary ? addMinutes(now, TEMPORARY_MINUTES) : null,
      now,
    ],
  );

/** Saves the user with it, which wakes their waiting pulls to be signed out. */
export const setPassword = ({ store }, caller, userId, { hash, isTemporary }) =>
  store.transact(caller, async ({ db, now, getRecord, saveRecord }) => {
    const user = await getRecord('users', userId);
    await saveRecord('users', { ...user, mustChangePassword: isTemporary });
    await asOwner(db, () =>
      storePassword(db, user, { hash, isTemporary, now }),
    );
  });

export const resetPassword = async (context, caller, userId) => {
  const { password, hash } = await createTemporaryPassword(caller.actor.orgId);
  await setPassword(context, caller, userId, { hash, isTemporary: true });
  await flushAccountLog(context);
  return password;
};
