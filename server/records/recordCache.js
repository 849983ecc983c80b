import { createTables } from '@tidyround/domain/records/table';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const buildSelectSql = (table, condition) => `
  select row_to_json(r) as record, to_json(t.audience) as audience,
    t.settled_on as "settledOn"
  from ${table.source}
  where t.org_id = $1 and (${condition})`;

// Takes one array of values per key column. `offset 0` keeps the subquery as one index
// lookup per key; without statistics, a join or `= any` reads the whole organisation.
const buildLookupSql = (table, keyFields, nullFields) => {
  const keyColumns = keyFields.map(field => table.byField.get(field));
  const keyNames = keyColumns.map(({ column }) => column);
  const conditions = [
    'true',
    ...keyNames.map(name => `t.${name} = keys.${name}`),
    ...nullFields.map(field => `t.${table.byField.get(field).column} is null`),
  ];
  const selectSql = buildSelectSql(table, conditions.join(' and '));
  if (keyFields.length === 0) return selectSql;

  const arrays = keyColumns.map(
    ({ type }, index) => `$${index + 2}::${type}[]`,
  );
  return `select matches.* from unnest(${arrays}) as keys (${keyNames}),
    lateral (${selectSql} offset 0) matches`;
};

const getLookupKey = (entity, match) => `${entity} ${JSON.stringify(match)}`;

/** Groups `lookups` by the statement that fetches them. */
const groupByStatement = lookups => {
  const groups = new Map();
  for (const { entity, match } of lookups) {
    const fields = Object.keys(match);
    const keyFields = fields.filter(field => match[field] !== null);
    const nullFields = fields.filter(field => match[field] === null);
    const name = `${entity}:${keyFields}:${nullFields}`;
    if (!groups.has(name)) {
      groups.set(name, { name, entity, keyFields, nullFields, matches: [] });
    }
    groups.get(name).matches.push(match);
  }
  return groups.values();
};

/**
 * The stored records that one transaction has fetched. A lookup is
 * `{ entity, match }`, where `match` holds the values that fields must equal.
 */
export const createRecordCache = ({ db, tables, orgId }) => {
  const { getTable } = createTables();
  const syncMetadataByRecord = new WeakMap();
  const loadedLookupKeys = new Set();

  const fetchRecords = async (entity, { name, text, values }) => {
    const { rows } = await db.query({ name, text, values: [orgId, ...values] });
    return rows.map(({ record, ...syncMetadata }) => {
      getTable(entity).set(record.id, record);
      syncMetadataByRecord.set(record, syncMetadata);
      return record;
    });
  };

  const canMatch = (entity, match) =>
    Object.entries(match).every(([field, value]) => {
      const column = tables.get(entity).byField.get(field);
      if (!column) throw new Error(`${entity} has no field ${field}`);
      if (value === null) return true;
      return column.type === 'uuid' ? UUID.test(value) : value !== undefined;
    });

  const isLoaded = (entity, match) =>
    loadedLookupKeys.has(getLookupKey(entity, match)) ||
    !canMatch(entity, match);

  const load = async lookups => {
    const newLookups = new Map(
      lookups
        .filter(({ entity, match }) => !isLoaded(entity, match))
        .map(lookup => [getLookupKey(lookup.entity, lookup.match), lookup]),
    );
    for (const group of groupByStatement(newLookups.values())) {
      const { name, entity, keyFields, nullFields, matches } = group;
      await fetchRecords(entity, {
        name,
        text: buildLookupSql(tables.get(entity), keyFields, nullFields),
        values: keyFields.map(field => matches.map(match => match[field])),
      });
    }
    newLookups.forEach((_, key) => loadedLookupKeys.add(key));
  };

  return {
    /** Whether the cache holds every stored record that `match` selects. */
    isLoaded,
    /** Fetches `lookups`, with one query for each entity and set of fields. */
    load,
    getTable,
    /** The audiences and retention date with which a fetched record is stored. */
    getSyncMetadata: record => syncMetadataByRecord.get(record),
    selectRecords: (entity, condition, values = []) =>
      fetchRecords(entity, {
        text: buildSelectSql(tables.get(entity), condition),
        values,
      }),
  };
};
