import { entities } from '@tidyround/domain/commands/registry';
import { EVERYONE } from '@tidyround/domain/records/audience';
import { groupBy } from '@tidyround/domain/records/groupBy';
import { Refusal } from '@tidyround/domain/records/refusal';
import { mapInSlices } from '../limits/eventLoop.js';
import { CHANNEL, buildChangeEvent } from '../sync/changeEvents.js';

// Parents are written before their children, and deleted after them.
const STATEMENT_ORDER = [
  ...entities.flatMap(({ name }) =>
    ['insert', 'update', 'restamp'].map(action => [name, action]),
  ),
  ...entities.map(({ name }) => [name, 'delete']).reverse(),
];

const assertStorable = (table, row) => {
  const field = Object.keys(row).find(name => !table.byField.has(name));
  if (field) throw new Error(`${table.name} has no column for ${field}`);
};

/** Locks the organisation against other writers, and returns its clock. */
export const lockClock = async (db, orgId) => {
  const { rows } = await db.query({
    name: 'lock clock',
    text: `select stamp, erases_typed_before as "erasesTypedBefore"
           from clocks where org_id = $1 for update`,
    values: [orgId],
  });
  return rows[0] ?? { stamp: 0 };
};

const insertRemovals = ({ db, orgId }, removals) =>
  db.query(
    `insert into removals (org_id, stamp, entity, id, audience, lead_audience, readers)
     select $1, r.* from jsonb_to_recordset($2) as r (
       stamp bigint, entity text, id text, audience uuid[], "leadAudience" uuid[], readers text)`,
    [orgId, JSON.stringify(removals)],
  );

const runStatement = async ({ db, orgId }, table, action, rows) => {
  rows.forEach(row => assertStorable(table, row));
  const rowTexts = await mapInSlices(rows, JSON.stringify);
  const { rowCount } = await db.query({
    name: `${action} ${table.name}`,
    text: table[action],
    values: [orgId, `[${rowTexts.join()}]`],
  });
  // A policy skips a row that may not be deleted, and raises no error.
  if (rowCount < rows.length) throw new Refusal('forbidden');
};

const getReadership = (readers, { audience, leadAudience }) => ({
  audience:
    audience === EVERYONE ? EVERYONE : [...audience, ...(leadAudience ?? [])],
  readers,
});

const advanceClock = (
  { db, orgId },
  { stamp, entityStamps },
  { rows, removals },
) => {
  const readerships = [
    ...rows
      .filter(({ action }) => action !== 'delete')
      .map(({ readers, row }) => getReadership(readers, row)),
    ...removals.map(removal => getReadership(removal.readers, removal)),
  ];
  const event = buildChangeEvent(orgId, stamp, readerships);
  return db.query({
    name: 'advance clock',
    text: `insert into clocks (org_id, stamp, entity_stamps) values ($1, $2, $3)
           on conflict (org_id) do update
             set stamp = $2, entity_stamps = clocks.entity_stamps || $3
           returning pg_notify('${CHANNEL}', $4)`,
    values: [orgId, stamp, entityStamps, JSON.stringify(event)],
  });
};

/** Writes the result of `buildRowChanges`. Each row and removal gets its own stamp above `lastStamp`. */
export const saveRows = async (transaction, changes) => {
  const { tables, lastStamp } = transaction;
  if (changes.rows.length === 0) return;
  let stamp = lastStamp;
  const entityStamps = {};
  const addStamp = (entity, row) => {
    entityStamps[entity] = ++stamp;
    return { ...row, stamp };
  };

  if (changes.removals.length > 0) {
    await insertRemovals(
      transaction,
      changes.removals.map(removal => addStamp(removal.entity, removal)),
    );
  }
  const changesByStatement = groupBy(changes.rows, ({ entity, action }) => [
    `${action} ${entity}`,
  ]);
  for (const [entity, action] of STATEMENT_ORDER) {
    const rowChanges = changesByStatement.get(`${action} ${entity}`);
    if (!rowChanges) continue;

    const rows = rowChanges.map(({ row }) => addStamp(entity, row));
    await runStatement(transaction, tables.get(entity), action, rows);
  }
  await advanceClock(transaction, { stamp, entityStamps }, changes);
};
