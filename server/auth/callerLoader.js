import DataLoader from 'dataloader';

// `tokens` is in a subquery: a join that is planned on small tables scans every sign-in.
const buildCallerSql = tables => `
  select
    (select row_to_json(r) from ${tables.get('users').source}
     where (t.org_id, t.id) = (u.org_id, u.id)) as actor,
    u.active and u.role is not null and o.active as "isAuthorised",
    s.disabled_at is not null as "hasEnded",
    a.last_contact_at > $2::timestamptz - interval '1 minute' as "wasJustSeen",
    o.time_zone as "timeZone",
    team.supervisor_id as "supervisorId",
    json_build_object('stamp', c.stamp, 'epoch', c.epoch, 'prunedTo', c.pruned_to) as clock,
    case when c.restored_at is not null then
      json_build_object('backedUpAt', c.backed_up_at, 'restoredAt', c.restored_at)
    end as "restoreWindow",
    u.id || array(
      select member.id from teams led
      join users member on (member.org_id, member.team_id) = (led.org_id, led.id)
      where u.role = 'supervisor' and (led.org_id, led.supervisor_id) = (u.org_id, u.id)
        and coalesce(member.role, 'agent') = 'agent'
      order by member.id) as reach
  from sign_ins s
  join accounts a on (a.org_id, a.user_id) = (s.org_id, s.user_id)
  join users u on (u.org_id, u.id) = (s.org_id, s.user_id)
  join organizations o on o.id = s.org_id
  join clocks c on c.org_id = s.org_id
  left join teams team on (team.org_id, team.id) = (u.org_id, u.team_id)
  where s.id = (
    select sign_in_id from tokens k
    where k.hash = hashes.hash and k.kind = 'access' and k.expires_at > $2)`;

// The sub-select hides the array's length, so PostgreSQL reuses one plan for any batch.
const buildBatchSql = tables => `
  select (select row_to_json(caller) from (${buildCallerSql(tables)}) caller) as caller
  from unnest((select $1::bytea[])) with ordinality as hashes (hash, index)
  order by index`;

// A locked account is skipped: its next request records the contact.
const RECORD_CONTACTS_SQL = `
  update accounts set last_contact_at = $3
  where (org_id, user_id) in (
    select org_id, user_id from accounts
    where (org_id, user_id) in (select * from unnest($1::uuid[], $2::uuid[]))
    for no key update skip locked)`;

const recordContacts = async (pool, callers, now) => {
  const actors = callers
    .filter(
      caller => caller?.isAuthorised && !caller.hasEnded && !caller.wasJustSeen,
    )
    .map(({ actor }) => actor);
  if (actors.length === 0) return;
  await pool.query(RECORD_CONTACTS_SQL, [
    actors.map(({ orgId }) => orgId),
    actors.map(({ id }) => id),
    now,
  ]);
};

/**
 * Loads callers by the hash of their access token, and records their contact. An unknown
 * or expired token gives null. Requests in one turn of the event loop share the queries.
 */
export const createCallerLoader = ({ pool, tables, clock }) => {
  const text = buildBatchSql(tables);
  const loadCallers = async tokenHashes => {
    const values = [tokenHashes, clock.now()];
    const { rows } = await pool.query({ name: 'load callers', text, values });
    const callers = rows.map(({ caller }) => caller);
    await recordContacts(pool, callers, clock.now());
    return callers;
  };
  return new DataLoader(loadCallers, {
    cache: false,
    batchScheduleFn: setImmediate,
  });
};
