import { createTables } from '@tidyround/domain/records/table';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/**
 * Lets pure rules read the database. `records` answers from memory and notes
 * what it lacked; `decide` runs a rule, fetches all of that together, and runs
 * the rule again until it lacks nothing.
 */
export const createLoader = ({ db, tables, orgId }) => {
  const { tableOf } = createTables();
  const syncStates = new WeakMap();
  const asked = new Set();
  let lacking = new Map();

  const fetch = async (entity, condition, values, name) => {
    const { rows } = await db.query({
      name,
      text: `select row_to_json(r) as record, t.audience, t.settled_on as "settledOn"
             from ${tables.get(entity).source}
             where t.org_id = $1 and (${condition})`,
      values: [orgId, ...values],
    });
    return rows.map(({ record, ...syncState }) => {
      tableOf(entity).set(record.id, record);
      syncStates.set(record, syncState);
      return record;
    });
  };

  const fetchMatches = (shape, { entity, matches }) => {
    const { byField } = tables.get(entity);
    const fields = Object.keys(matches[0]);
    const tests = fields.map((field, index) => {
      const { column, type } = byField.get(field);
      return `t.${column} = any ($${index + 2}::${type}[])`;
    });
    const values = fields.map(field => [
      ...new Set(matches.map(match => match[field])),
    ]);
    return fetch(entity, tests.join(' and ') || 'true', values, shape);
  };

  const canExist = (entity, [field, value]) =>
    tables.get(entity).byField.get(field).type === 'uuid'
      ? UUID.test(value)
      : value !== null && value !== undefined;

  const need = (entity, match) => {
    const shape = `${entity}:${Object.keys(match)}`;
    const question = `${shape}=${Object.values(match)}`;
    if (asked.has(question)) return;
    asked.add(question);
    if (!Object.entries(match).every(pair => canExist(entity, pair))) return;
    if (!lacking.has(shape)) lacking.set(shape, { entity, matches: [] });
    lacking.get(shape).matches.push(match);
  };

  const where = (entity, match) => {
    need(entity, match);
    return tableOf(entity).where(match);
  };

  const get = (entity, id) => {
    const { rows } = tableOf(entity);
    if (!rows.has(id)) need(entity, { id });
    return rows.get(id);
  };

  const decide = async rule => {
    for (;;) {
      try {
        const result = rule();
        if (lacking.size === 0) return result;
      } catch (error) {
        // A rule that failed without its records may pass with them.
        if (lacking.size === 0) throw error;
      }
      const round = lacking;
      lacking = new Map();
      for (const [shape, wanted] of round) await fetchMatches(shape, wanted);
    }
  };

  return {
    records: { get, where, all: entity => where(entity, {}) },
    decide,
    /** Records by an SQL condition on `t`, whose values start at `$2`. */
    select: (entity, condition, values = []) =>
      fetch(entity, condition, values),
    /** The audience and `settledOn` with which a fetched record is stored. */
    syncStateOf: record => syncStates.get(record),
  };
};
