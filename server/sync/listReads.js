import { buildCursor } from './cursor.js';

// A write is stamped before it commits, so a poll can miss rows whose stamps are
// earlier than the poll. `list_reads` therefore records the clock that each list
// was read at, and a poll by instant resumes from the clock that its reader saw.

/** Begins the record of reads where it is unknown: after a restore or an upgrade. */
export const startListReads = ({ pool, clock }) =>
  pool.query(
    'update clocks set reads_known_from = $1 where reads_known_from is null',
    [clock.now()],
  );

export const recordListRead = ({ pool, clock }, caller) => {
  const { stamp, scope } = buildCursor(caller.clock.stamp, caller);
  return pool.query({
    name: 'record list read',
    text: `insert into list_reads as r (org_id, user_id, stamp, scope, read_at)
           values ($1, $2, $3, $4, $5)
           on conflict (org_id, user_id, stamp, scope)
             do update set read_at = greatest(r.read_at, $5)`,
    values: [caller.actor.orgId, caller.actor.id, stamp, scope, clock.now()],
  });
};

export const deleteListReadsBefore = ({ pool }, instant) =>
  pool.query(
    `with deleted as (delete from list_reads where read_at < $1 returning org_id)
     update clocks set reads_known_from = $1
     where reads_known_from < $1 and org_id in (select org_id from deleted)`,
    [instant],
  );

// The margin allows for a client whose clock is slightly ahead of the server's.
const READS_SINCE_SQL = `
  select c.reads_known_from <= $3 as "areKnown", o.created_at > $3 as "predatesOrganization",
    reads.stamp as "earliestStamp", reads.scopes
  from clocks c join organizations o on o.id = c.org_id, lateral (
    select min(stamp) as stamp, coalesce(array_agg(distinct scope), '{}') as scopes
    from list_reads
    where org_id = $1 and user_id = $2 and read_at >= $3::timestamptz - interval '2 seconds') reads
  where c.org_id = $1`;

/**
 * Returns a cursor for all that `caller` may have missed in a list that they
 * requested at `instant`. Undefined if they must discard that list.
 */
export const findCursorAt = async (context, caller, instant) => {
  // PostgreSQL has no year 0, and nothing is stamped before 1970.
  const instantMs = Math.max(0, Date.parse(instant));
  const { rows } = await context.pool.query({
    name: 'find list reads',
    text: READS_SINCE_SQL,
    values: [caller.actor.orgId, caller.actor.id, new Date(instantMs)],
  });
  const [{ areKnown, predatesOrganization, earliestStamp, scopes }] = rows;
  // The database was restored under a running server.
  if (areKnown === null) await startListReads(context);

  const clockStamp = caller.clock.stamp;
  const stamp = Math.min(instantMs, earliestStamp ?? Infinity, clockStamp);
  const cursor = buildCursor(stamp, caller);
  if (!areKnown || scopes.some(scope => scope !== cursor.scope)) {
    return undefined;
  }
  // Such a reader holds no record yet, and so needs no removals.
  return predatesOrganization ? { ...cursor, filledAt: clockStamp } : cursor;
};
