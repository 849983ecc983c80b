import { Refusal } from '@tidyround/domain/records/refusal';
import { hashToken } from './tokens.js';

const DAYS_AFTER_DISABLING = 7;

// A device uses its delivery token only after a sign-out, so the other tokens end here.
const buildCallerSql = tables => `
  with sign_in as (
    select s.* from tokens k join sign_ins s on s.id = k.sign_in_id
    where k.hash = $1 and k.kind = 'delivery' and k.expires_at > $2
      and (s.disabled_at is null
        or s.disabled_at > $2::timestamptz - interval '${DAYS_AFTER_DISABLING * 24} hours')),
  revoked as (
    delete from tokens using sign_in where sign_in_id = sign_in.id and kind <> 'delivery')
  select
    (select row_to_json(r) from ${tables.get('users').source}
     where (t.org_id, t.id) = (s.org_id, s.user_id)) as actor,
    s.id as "signInId", s.disabled_at as "disabledAt",
    o.active as "isOrganizationActive", o.time_zone as "timeZone"
  from sign_in s join organizations o on o.id = s.org_id`;

/**
 * Loads the holder of `deliveryToken`. If a disabling ended its sign-in, the caller
 * has `disabledAt` and an inactive `actor`, even after the account is enabled again.
 */
export const loadDeliveryCaller = async (context, deliveryToken) => {
  const { pool, tables, clock } = context;
  const { rows } = await pool.query(buildCallerSql(tables), [
    hashToken(deliveryToken),
    clock.now(),
  ]);
  if (rows.length === 0) throw new Refusal('unauthenticated');

  const [{ actor, isOrganizationActive, ...caller }] = rows;
  if (!actor.role || !isOrganizationActive) throw new Refusal('not_authorised');
  if (actor.mustChangePassword) throw new Refusal('password_change_required');
  return {
    ...caller,
    actor: { ...actor, active: !caller.disabledAt },
    reach: [actor.id],
  };
};
