import { getEntity } from '@tidyround/domain/commands/registry';
import { present } from '../records/responses.js';
import { startingPoint } from './cursor.js';
import { PAGE_SIZE } from './pageSql.js';

const append = (groups, name, item) => (groups[name] ??= []).push(item);

const readClock = async (db, orgId) => {
  const { rows } = await db.query({
    name: 'read clock',
    text: 'select stamp from clocks where org_id = $1',
    values: [orgId],
  });
  return rows[0].stamp;
};

/** Merges the JSON texts of two non-empty objects without parsing them. */
const mergeJsonObjects = (first, second) =>
  `${first.slice(0, -1)},${second.slice(1)}`;

// Parsing doubles the cost of a page, so only records that differ by reader are parsed.
const presentTexts = (entity, texts, context) => {
  if (entity.present) {
    return texts.map(text =>
      JSON.stringify(present(entity, JSON.parse(text), context)),
    );
  }
  if (!entity.constantFields) return texts;
  const constantsJson = JSON.stringify(entity.constantFields);
  return texts.map(text => mergeJsonObjects(text, constantsJson));
};

const presentChanges = (changes, context) =>
  Object.entries(changes).map(([name, texts]) => [
    name,
    presentTexts(getEntity(name), texts, context),
  ]);

// A removal reaches the whole old audience; some of it still reads the record.
const reallyGone = (removed, records) =>
  Object.entries(removed)
    .map(([name, ids]) => [
      name,
      [...new Set(ids)].filter(id => !records.get(name, id)),
    ])
    .filter(([, ids]) => ids.length > 0);

export const createEmptyPage = cursor => ({
  changes: {},
  removed: {},
  cursor,
  more: false,
  reset: false,
});

/**
 * Reads one page after `cursor`: JSON texts in `changes` and ids in `removed`,
 * by entity. `queryRows(db, values, start)` returns the rows of a query from
 * `buildPageSql`, in the order in which to send them.
 */
export const pullPage = async (store, caller, cursor, queryRows) => {
  const { from: start, reset } = startingPoint(cursor, caller);
  if (start.stamp === caller.clock.stamp) {
    return { ...createEmptyPage(start), reset };
  }

  return store.read(caller, async ({ db, records, decide }) => {
    const { orgId } = caller.actor;
    const clockStamp = await readClock(db, orgId);
    const values = [orgId, start.stamp, clockStamp, start.filledAt];
    const rows = await queryRows(db, values, start);
    const more = rows.length === PAGE_SIZE;
    const stamp = more ? Math.max(...rows.map(row => row.stamp)) : clockStamp;

    const changes = {};
    const removed = {};
    for (const { entity, json, removedId } of rows) {
      if (json) append(changes, entity, json);
      else append(removed, entity, removedId);
    }
    return decide(() => ({
      changes: Object.fromEntries(
        presentChanges(changes, { ...caller, records }),
      ),
      removed: Object.fromEntries(reallyGone(removed, records)),
      cursor: { ...start, stamp },
      more,
      reset,
    }));
  });
};

/** JSON for `fields`, with one more field whose value is JSON text already. */
export const withJsonField = (name, json, fields) =>
  mergeJsonObjects(`{"${name}":${json}}`, JSON.stringify(fields));
