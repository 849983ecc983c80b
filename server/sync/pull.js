import { entityNamed } from '@tidyround/domain/records/registry';
import { present } from '../records/answers.js';
import { startingPoint } from './cursor.js';

export const PAGE_ROWS = 12_000;

const append = (groups, name, item) => (groups[name] ??= []).push(item);

/**
 * The SQL of a page. It takes the organisation, the cursor's stamp and its
 * `filledAt`; `conditionFor` narrows each entity, with values from `$4` on.
 */
export const pageSql = (tables, entities, conditionFor) => {
  const changes = entities.map(
    entity => `(
      select t.stamp, '${entity.name}' as entity, row_to_json(r)::text as json, null as id
      from ${tables.get(entity.name).source}
      where t.org_id = $1 and t.stamp > $2 and (${conditionFor(entity)})
      order by t.stamp)`,
  );
  const removals = `(
    select stamp, entity, null, id from removals
    where org_id = $1 and stamp > greatest($2::bigint, $3::bigint)
      and entity in (${entities.map(({ name }) => `'${name}'`)})
    order by stamp)`;
  return `${[...changes, removals].join(' union all ')}
    order by stamp limit ${PAGE_ROWS}`;
};

const readClock = async (db, orgId) => {
  const { rows } = await db.query({
    name: 'read clock',
    text: 'select stamp from clocks where org_id = $1',
    values: [orgId],
  });
  return rows[0].stamp;
};

// Records stay the JSON text that PostgreSQL wrote, unless they differ by reader.
const presented = (changes, context) =>
  Object.entries(changes).map(([name, texts]) => {
    const entity = entityNamed(name);
    const shown = text =>
      JSON.stringify(present(entity, JSON.parse(text), context));
    return [name, entity.present ? texts.map(shown) : texts];
  });

// A removal reaches the whole old audience; some of it still reads the record.
const reallyGone = (removed, records) =>
  Object.entries(removed)
    .map(([name, ids]) => [
      name,
      [...new Set(ids)].filter(id => !records.get(name, id)),
    ])
    .filter(([, ids]) => ids.length > 0);

/** One page after `cursor`: JSON texts in `changes` and ids in `removed`, by entity. */
export const pull = async (store, caller, cursor, { values, ...query }) => {
  const { from, reset } = startingPoint(cursor, caller);
  if (from.stamp === caller.clock.stamp) {
    return { changes: {}, removed: {}, cursor: from, more: false, reset };
  }

  return store.read(caller, async ({ db, records, decide }) => {
    const { orgId } = caller.actor;
    const { rows } = await db.query({
      ...query,
      values: [orgId, from.stamp, from.filledAt, ...values],
    });
    const more = rows.length === PAGE_ROWS;
    const stamp = more ? rows.at(-1).stamp : await readClock(db, orgId);

    const changes = {};
    const removed = {};
    for (const { entity, json, id } of rows) {
      if (json) append(changes, entity, json);
      else append(removed, entity, id);
    }
    return decide(() => ({
      changes: Object.fromEntries(presented(changes, { ...caller, records })),
      removed: Object.fromEntries(reallyGone(removed, records)),
      cursor: { ...from, stamp },
      more,
      reset,
    }));
  });
};

/** JSON for `fields`, with one more field whose value is JSON text already. */
export const withJsonField = (name, json, fields) =>
  `{"${name}":${json},${JSON.stringify(fields).slice(1)}`;
