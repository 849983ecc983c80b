import { MAX_RESPONSE_BYTES } from '../limits/responseSize.js';

export const PAGE_SIZE = 12_000;

/** The first parameter that the result of `getCondition` may use. */
export const FIRST_CONDITION_PARAMETER = 5;

const buildTextSql = ({ byField }, field) =>
  byField.has(field) ? `t.${byField.get(field).column}::text` : 'null::text';

// Rows are sorted before they become JSON, so only those on the page are serialised.
const buildChangesSql = (entity, table, condition) => `(
  select t.stamp, '${entity.name}' as entity, row_to_json(r)::text as json,
    ${buildTextSql(table, 'siteId')} as "siteId",
    ${buildTextSql(table, entity.subjectField)} as "subjectId",
    null as "removedId"
  from (
    select * from ${table.name} t
    where t.org_id = $1 and t.stamp > $2 and t.stamp <= $3 and (${condition})
    order by t.stamp) t, ${table.projection}
  order by t.stamp)`;

const buildRemovalsSql = entities => `(
  select stamp, entity, null as json, null as "siteId", null as "subjectId", id as "removedId"
  from removals
  where org_id = $1 and stamp > greatest($2::bigint, $4::bigint) and stamp <= $3
    and entity = any ('{${entities.map(({ name }) => name)}}')
  order by stamp)`;

const buildRowsSql = (tables, entities, getCondition) => {
  const branches = entities.map((entity, index) =>
    buildChangesSql(
      entity,
      tables.get(entity.name),
      getCondition(entity, index),
    ),
  );
  return `${[...branches, buildRemovalsSql(entities)].join(' union all ')}
    order by stamp limit ${PAGE_SIZE}`;
};

// Ends `rowsSql` with the row that "fillsPage". The condition is on a running count,
// at which PostgreSQL stops reading. With one on the sum, it would serialise every row.
const limitBytes = rowsSql => `
  select * from (
    select *, count(*) filter (where "fillsPage") over running as "fullCount"
    from (
      select *, sum(octet_length(json)) over running >= ${MAX_RESPONSE_BYTES} as "fillsPage"
      from (${rowsSql}) page
      window running as (order by stamp rows unbounded preceding)) measured
    window running as (order by stamp rows unbounded preceding)) counted
  where "fullCount" <= 1`;

/**
 * Builds the query for one page. Its parameters are the organisation's id, the
 * cursor's stamp, the clock's stamp and the cursor's `filledAt`.
 * `getCondition(entity, index)` returns a further SQL condition on the row `t`.
 */
export const buildPageSql = (tables, entities, getCondition = () => 'true') =>
  limitBytes(buildRowsSql(tables, entities, getCondition));

/**
 * Builds the query for one page of the records of `entity` that meet `condition`.
 * A changed record that does not meet it may have done so before, and gives an `unlistedId`.
 */
export const buildFilteredPageSql = (tables, entity, condition) =>
  limitBytes(`
  select *, null::text as "unlistedId"
  from (${buildRowsSql(tables, [entity], () => condition)}) listed
  union all (
    select t.stamp, '${entity.name}', null, null, null, null, t.id::text
    from ${tables.get(entity.name).name} t
    where t.org_id = $1 and t.stamp > greatest($2::bigint, $4::bigint) and t.stamp <= $3
      and (${condition}) is not true
    order by t.stamp limit ${PAGE_SIZE})
  order by stamp limit ${PAGE_SIZE}`);
