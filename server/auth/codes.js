import { addMinutes } from '@tidyround/domain/time/dates';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { randomInt } from 'node:crypto';
import { deliver } from './channels.js';
import { hashPassword, verifyPassword } from './passwords.js';

const DIGITS = 8;
const LIFE_MINUTES = 15;
const MOST_TRIES = 5;

/** Sends a new code, unless the account cannot sign in or got one in the last minute. */
export const sendCode = async ({ pool, clock, channels }, login) => {
  const code = String(randomInt(10 ** DIGITS)).padStart(DIGITS, '0');
  const { rows } = await pool.query(
    `with person as (
       select u.* from users u
       join organizations o on o.id = u.org_id
       join accounts a on (a.org_id, a.user_id) = (u.org_id, u.id)
       where u.login = $1 and u.active and u.role is not null and o.active),
     issued as (
       insert into sign_in_codes as c (org_id, user_id, code_hash, sent_at)
       select org_id, id, $2, $3 from person
       on conflict (org_id, user_id) do update set code_hash = $2, sent_at = $3, tries = 0
         where c.sent_at <= excluded.sent_at - interval '1 minute'
       returning user_id)
     select email, phone, locale from person, issued`,
    // So few digits need a slow hash, like a password.
    [login, await hashPassword(code), clock.now()],
  );
  const [person] = rows;
  if (!person) return;

  const t = translatorFor(person.locale);
  await deliver(channels, person, {
    subject: t('signIn.codeSubject'),
    text: t('signIn.codeMessage', { code, minutes: LIFE_MINUTES }),
  });
};

/** Whether this is the login's current code, which is then used up. */
export const spendCode = async ({ pool, clock }, login, code) => {
  const { rows } = await pool.query(
    `select c.code_hash as hash from sign_in_codes c
     join users u on (u.org_id, u.id) = (c.org_id, c.user_id)
     where u.login = $1 and c.sent_at > $2`,
    [login, addMinutes(clock.now(), -LIFE_MINUTES)],
  );
  const hash = rows[0]?.hash;

  // Side by side, so that the time of the hash hides whether a row was written.
  const [isRight, counted] = await Promise.all([
    verifyPassword(hash, code),
    pool.query(
      'update sign_in_codes set tries = tries + 1 where code_hash = $1 and tries < $2',
      [hash, MOST_TRIES],
    ),
  ]);
  if (!isRight || counted.rowCount === 0) return false;

  const spent = await pool.query(
    'delete from sign_in_codes where code_hash = $1',
    [hash],
  );
  return spent.rowCount === 1;
};
