import { createTables } from '@tidyround/domain/records/table';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const buildSelectSql = (table, condition) => `
  select row_to_json(r) as record, to_json(t.audience) as audience,
    t.settled_on as "settledOn"
  from ${table.source}
  where t.org_id = $1 and (${condition})`;

// Takes one array of values per field. `offset 0` keeps the subquery as one index
// lookup per key; without statistics, a join or `= any` reads the whole organisation.
const buildLookupSql = (table, fields) => {
  const columns = fields.map(field => table.byField.get(field));
  const arrays = columns.map(({ type }, index) => `$${index + 2}::${type}[]`);
  const names = columns.map(({ column }) => column);
  const condition = names.map(name => `t.${name} = keys.${name}`).join(' and ');
  return `select matches.* from unnest(${arrays}) as keys (${names}),
    lateral (${buildSelectSql(table, condition)} offset 0) matches`;
};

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

  const fetchRecords = async (entity, { name, text, values }) => {
    const { rows } = await db.query({ name, text, values: [orgId, ...values] });
    return rows.map(({ record, ...syncState }) => {
      tableOf(entity).set(record.id, record);
      syncStates.set(record, syncState);
      return record;
    });
  };

  const selectRecords = (entity, condition, values = []) =>
    fetchRecords(entity, {
      text: buildSelectSql(tables.get(entity), condition),
      values,
    });

  const fetchMatches = (statementName, { entity, matches }) => {
    const fields = Object.keys(matches[0]);
    if (fields.length === 0) return selectRecords(entity, 'true');
    return fetchRecords(entity, {
      name: statementName,
      text: buildLookupSql(tables.get(entity), fields),
      values: fields.map(field => matches.map(match => match[field])),
    });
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
    select: selectRecords,
    /** The audience and `settledOn` with which a fetched record is stored. */
    syncStateOf: record => syncStates.get(record),
  };
};
