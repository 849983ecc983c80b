import { entities, getEntity } from '@tidyround/domain/commands/registry';
import { CHANNEL, announcementOf } from '../sync/announcements.js';

// Parents are written before their children, and deleted after them.
const STEPS = [
  ...entities.flatMap(({ name }) =>
    ['insert', 'update', 'restamp'].map(action => [name, action]),
  ),
  ...entities.map(({ name }) => [name, 'delete']).reverse(),
];

const assertStorable = (table, row) => {
  const stray = Object.keys(row).find(field => !table.byField.has(field));
  if (stray) throw new Error(`${table.name} has no column for ${stray}`);
};

const saveRemovals = (db, orgId, removals) =>
  db.query(
    `insert into removals (org_id, stamp, entity, id, audience, readers)
     select $1, r.* from jsonb_to_recordset($2)
       as r (stamp bigint, entity text, id text, audience uuid[], readers text)`,
    [orgId, JSON.stringify(removals)],
  );

/** Takes the organisation's turn to write, and gives its latest stamp. */
export const lockClock = async (db, orgId) => {
  const { rows } = await db.query({
    name: 'lock clock',
    text: 'select stamp from clocks where org_id = $1 for update',
    values: [orgId],
  });
  return rows[0]?.stamp ?? 0;
};

/** Writes rows and removals, each with its own stamp above `lastStamp`. */
export const save = async ({ db, tables, orgId, lastStamp }, placed) => {
  if (placed.rows.length === 0) return;
  let stamp = lastStamp;
  const stamped = row => ({ ...row, stamp: ++stamp });

  if (placed.removals.length > 0) {
    await saveRemovals(db, orgId, placed.removals.map(stamped));
  }
  for (const [entity, action] of STEPS) {
    const rows = placed.rows
      .filter(change => change.entity === entity && change.action === action)
      .map(({ row }) => stamped(row));
    if (rows.length === 0) continue;

    const table = tables.get(entity);
    rows.forEach(row => assertStorable(table, row));
    await db.query({
      name: `${action} ${entity}`,
      text: table[action],
      values: [orgId, JSON.stringify(rows)],
    });
  }

  const readerships = placed.rows
    .filter(({ action }) => action !== 'delete')
    .map(({ entity, row }) => ({
      audience: row.audience,
      readers: getEntity(entity).readers,
    }))
    .concat(placed.removals);
  await db.query({
    name: 'advance clock',
    text: `insert into clocks (org_id, stamp) values ($1, $2)
           on conflict (org_id) do update set stamp = excluded.stamp
           returning pg_notify('${CHANNEL}', $3)`,
    values: [orgId, stamp, announcementOf(orgId, stamp, readerships)],
  });
};
