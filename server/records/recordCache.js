import { Refusal } from '@tidyround/domain/records/refusal';
import { createTables } from '@tidyround/domain/records/table';
import { hash } from 'node:crypto';
import { mapInSlices } from '../limits/eventLoop.js';

const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const MAX_RESULT_BYTES = 64_000_000;

const buildRecordSql = fields =>
  fields
    ? `json_build_object(${fields.map(field => `'${field}', r."${field}"`)})`
    : 'row_to_json(r)';

const buildSelectSql = (table, condition, fields) => `
  select ${buildRecordSql(fields)} as record, to_json(t.audience) as audience,
    to_json(t.lead_audience) as "leadAudience", t.settled_on as "settledOn"
  from ${table.source}
  where t.org_id = $1 and (${condition})`;

// A larger result could exhaust the heap, so the records past the limit arrive as null.
// `offset 0` keeps PostgreSQL from serialising each record twice.
const limitBytes = selectSql => `
  select audience, "leadAudience", "settledOn", case
    when sum(octet_length(record::text)) over (rows unbounded preceding) <= ${MAX_RESULT_BYTES}
    then record end as record
  from (${selectSql} offset 0) selected`;

// Takes one array of values per key column. `offset 0` keeps the subquery as one index
// lookup per key; without statistics, a join or `= any` reads the whole organisation.
const buildLookupSql = (table, { keyFields, nullFields, fields }) => {
  const keyColumns = keyFields.map(field => table.byField.get(field));
  const keyNames = keyColumns.map(({ column }) => column);
  const conditions = [
    'true',
    ...keyNames.map(name => `t.${name} = keys.${name}`),
    ...nullFields.map(field => `t.${table.byField.get(field).column} is null`),
  ];
  const selectSql = buildSelectSql(table, conditions.join(' and '), fields);
  if (keyFields.length === 0) return selectSql;

  // A sub-select hides the array's length, or PostgreSQL would plan each short lookup anew.
  const arrays = keyColumns.map(
    ({ type }, index) => `(select $${index + 2}::${type}[])`,
  );
  return `select matches.* from unnest(${arrays}) as keys (${keyNames}),
    lateral (${selectSql} offset 0) matches`;
};

// Partial records have their own table, so that no other lookup finds them.
const getTableKey = (entity, fields) =>
  fields ? `${entity}(${fields})` : entity;

const getLookupKey = ({ entity, match, fields }) =>
  `${getTableKey(entity, fields)} ${JSON.stringify(match)}`;

/** Groups `lookups` by the statement that fetches them. */
const groupByStatement = lookups => {
  const groups = new Map();
  for (const { entity, match, fields } of lookups) {
    const matchFields = Object.keys(match);
    const keyFields = matchFields.filter(field => match[field] !== null);
    const nullFields = matchFields.filter(field => match[field] === null);
    const key = `${getTableKey(entity, fields)}:${keyFields}:${nullFields}`;
    if (!groups.has(key)) {
      groups.set(key, {
        key,
        entity,
        fields,
        keyFields,
        nullFields,
        matches: [],
      });
    }
    groups.get(key).matches.push(match);
  }
  return groups.values();
};

/**
 * The stored records that one transaction has fetched. A lookup is
 * `{ entity, match, fields? }`, where `match` holds the values that fields must
 * equal, and `fields` are the only ones to fetch.
 */
export const createRecordCache = ({ db, tables, orgId }) => {
  const { getTable } = createTables();
  const syncMetadataByRecord = new WeakMap();
  const loadedLookupKeys = new Set();

  const fetchRecords = async (tableKey, { name, text, values }) => {
    const { rows } = await db.query({
      name,
      text: limitBytes(text),
      values: [orgId, ...values],
    });
    return mapInSlices(rows, ({ record, ...syncMetadata }) => {
      if (!record) throw new Refusal('too_large');
      getTable(tableKey).set(record.id, record);
      syncMetadataByRecord.set(record, syncMetadata);
      return record;
    });
  };

  const canMatch = ({ entity, match }) =>
    Object.keys(match).every(field => {
      const value = match[field];
      const column = tables.get(entity).byField.get(field);
      if (!column) throw new Error(`${entity} has no field ${field}`);
      if (value === null) return true;
      return column.type === 'uuid' ? UUID.test(value) : value !== undefined;
    });

  const isLoaded = (lookup, key = getLookupKey(lookup)) =>
    loadedLookupKeys.has(key) || !canMatch(lookup);

  const load = async lookups => {
    const newLookups = new Map();
    for (const lookup of lookups) {
      const key = getLookupKey(lookup);
      if (!newLookups.has(key) && !isLoaded(lookup, key))
        newLookups.set(key, lookup);
    }
    for (const group of groupByStatement(newLookups.values())) {
      const { key, entity, fields, keyFields, matches } = group;
      await fetchRecords(getTableKey(entity, fields), {
        // PostgreSQL cuts a statement's name at 63 characters.
        name: hash('sha256', key, 'base64url'),
        text: buildLookupSql(tables.get(entity), group),
        values: keyFields.map(field => matches.map(match => match[field])),
      });
    }
    newLookups.forEach((_, key) => loadedLookupKeys.add(key));
  };

  return {
    /** Whether the cache holds every stored record that a lookup selects. */
    isLoaded,
    /** Fetches `lookups`, with one query for each entity and set of fields. */
    load,
    getTable: (entity, fields) => getTable(getTableKey(entity, fields)),
    /** The audiences and retention date with which a fetched record is stored. */
    getSyncMetadata: record => syncMetadataByRecord.get(record),
    selectRecords: (entity, condition, values = []) =>
      fetchRecords(entity, {
        text: buildSelectSql(tables.get(entity), condition),
        values,
      }),
  };
};
