import { Refusal } from '@tidyround/domain/records/refusal';
import { addMinutes } from '@tidyround/domain/time/dates';
import { createHash, randomBytes } from 'node:crypto';

const ACCESS_MINUTES = 15;

/** The lifetime of a refresh token and of a delivery token. */
export const SIGN_IN_MINUTES = 60 * 24 * 60;

const createToken = () => randomBytes(32).toString('base64url');

export const hashToken = token => createHash('sha256').update(token).digest();

// `steps` ends in `sign_in (id, parent_hash)`, and its values start at $6.
const issueTokens = async ({ pool, clock }, steps, values) => {
  const tokens = {
    accessToken: createToken(),
    refreshToken: createToken(),
    deliveryToken: createToken(),
  };
  const { rowCount } = await pool.query(
    `with ${steps}
     insert into tokens (sign_in_id, parent_hash, kind, hash, expires_at)
     select sign_in.id, sign_in.parent_hash, issued.* from sign_in, (values
       ('access', $1::bytea, $2::timestamptz), ('refresh', $3, $4), ('delivery', $5, $4)) as issued`,
    [
      hashToken(tokens.accessToken),
      addMinutes(clock.now(), ACCESS_MINUTES),
      hashToken(tokens.refreshToken),
      addMinutes(clock.now(), SIGN_IN_MINUTES),
      hashToken(tokens.deliveryToken),
      ...values,
    ],
  );
  if (rowCount === 0) throw new Refusal('unauthenticated');
  return tokens;
};

/** Opens nothing if the password was reset while it was being checked. */
export const openSignIn = (context, { orgId, id, passwordHash }) =>
  issueTokens(
    context,
    `sign_in as (
       insert into sign_ins (org_id, user_id)
       select org_id, user_id from accounts
       where org_id = $6 and user_id = $7 and password_hash = $8 for share
       returning id, null::bytea as parent_hash)`,
    [orgId, id, passwordHash],
  );

/**
 * A refresh token stays good until one of its successors is used, so a lost
 * reply signs nobody out. A delivery token lasts as long as the one issued with it.
 */
export const rotateTokens = (context, refreshToken) =>
  issueTokens(
    context,
    `sign_in as (
       select s.id, t.hash as parent_hash, t.parent_hash as grandparent_hash
       from tokens t join sign_ins s on s.id = t.sign_in_id
       where t.hash = $6 and t.kind = 'refresh' and t.expires_at > $7
       for update of s),
     retired as (
       delete from tokens t using sign_in
       where t.sign_in_id = sign_in.id and (t.expires_at <= $7
         or t.parent_hash is distinct from $6 and case t.kind
           when 'refresh' then t.hash <> $6
           when 'delivery' then t.parent_hash is distinct from sign_in.grandparent_hash end))`,
    [hashToken(refreshToken), context.clock.now()],
  );

export const closeSignIn = ({ pool }, refreshToken) =>
  pool.query(
    `delete from sign_ins where id =
       (select sign_in_id from tokens where hash = $1 and kind = 'refresh')`,
    [hashToken(refreshToken)],
  );

/** Ends the sign-in of `tokens`, which nobody has received. Its earlier delivery token stays. */
export const withdrawTokens = ({ pool }, { deliveryToken }) =>
  pool.query(
    `delete from tokens where (hash = $1 or kind <> 'delivery')
       and sign_in_id = (select sign_in_id from tokens where hash = $1)`,
    [hashToken(deliveryToken)],
  );
