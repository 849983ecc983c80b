import { isLead } from '@tidyround/domain/people/roles';
import { getLeadAlias } from '@tidyround/domain/records/audience';
import { Refusal } from '@tidyround/domain/records/refusal';
import { hashToken } from './tokens.js';

// One query, which is also all that an idle pull costs.
const callerSql = tables => `
  select
    (select row_to_json(r) from ${tables.get('users').source}
     where (t.org_id, t.id) = (u.org_id, u.id)) as actor,
    u.active and u.role is not null and o.active as "isAuthorised",
    a.last_contact_at > $2::timestamptz - interval '1 minute' as "wasJustSeen",
    o.time_zone as "timeZone",
    team.supervisor_id as "supervisorId",
    json_build_object('stamp', c.stamp, 'epoch', c.epoch, 'prunedTo', c.pruned_to) as clock,
    u.id || array(
      select member.id from teams led
      join users member on (member.org_id, member.team_id) = (led.org_id, led.id)
      where u.role = 'supervisor' and (led.org_id, led.supervisor_id) = (u.org_id, u.id)
        and coalesce(member.role, 'agent') = 'agent'
      order by member.id) as reach
  from tokens k
  join sign_ins s on s.id = k.sign_in_id
  join accounts a on (a.org_id, a.user_id) = (s.org_id, s.user_id)
  join users u on (u.org_id, u.id) = (s.org_id, s.user_id)
  join organizations o on o.id = s.org_id
  join clocks c on c.org_id = s.org_id
  left join teams team on (team.org_id, team.id) = (u.org_id, u.team_id)
  where k.hash = $1 and k.kind = 'access' and k.expires_at > $2`;

/** Loads the holder of `accessToken`. It is never cached, so a change of rights applies at once. */
export const loadCaller = async ({ pool, tables, clock }, accessToken) => {
  const now = clock.now();
  const { rows } = await pool.query({
    name: 'find caller',
    text: callerSql(tables),
    values: [hashToken(accessToken), now],
  });
  if (rows.length === 0) throw new Refusal('unauthenticated');

  const [{ isAuthorised, wasJustSeen, ...caller }] = rows;
  if (!isAuthorised) throw new Refusal('not_authorised');
  if (!wasJustSeen) {
    await pool.query(
      'update accounts set last_contact_at = $3 where org_id = $1 and user_id = $2',
      [caller.actor.orgId, caller.actor.id, now],
    );
  }
  if (isLead(caller.actor)) caller.reach.push(getLeadAlias(caller.actor.id));
  return caller;
};

export const identify = (context, req) => {
  const [, token] = /^Bearer (\S+)$/i.exec(req.get('Authorization')) ?? [];
  if (!token) throw new Refusal('unauthenticated');
  return loadCaller(context, token);
};

/** The same, but a temporary password is not enough. */
export const admit = async (context, req) => {
  const caller = await identify(context, req);
  if (caller.actor.mustChangePassword) {
    throw new Refusal('password_change_required');
  }
  return caller;
};

export const requireCaller = context => async (req, res, next) => {
  req.caller = await admit(context, req);
  next();
};
