import { entities } from '@tidyround/domain/records/registry';

const SYNC_FIELDS = ['stamp', 'audience', 'settledOn'];

const camelCase = name =>
  name.replace(/_(.)/g, (_, letter) => letter.toUpperCase());

const wireValue = ({ column, type }) => {
  if (type === 'timestamptz') {
    return `to_char(t.${column}, 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
  }
  return type === 'time' ? `left(t.${column}::text, 5)` : `t.${column}`;
};

const list = (columns, format) => columns.map(format).join(', ');

const recordset = columns =>
  `jsonb_to_recordset($2) as r (${list(columns, c => `"${c.field}" ${c.type}`)})`;

const update = (name, key, columns) => `
  update ${name} t set ${list(columns, c => `${c.column} = r."${c.field}"`)}
  from ${recordset([key, ...columns])}
  where t.org_id = $1 and t.id = r.id`;

const describe = (name, columns) => {
  const byField = new Map(columns.map(column => [column.field, column]));
  const key = byField.get('id');
  const isForSync = ({ field }) => SYNC_FIELDS.includes(field);
  const given = columns.filter(({ field }) => field !== 'orgId');
  const shown = columns.filter(column => !isForSync(column));
  return {
    name,
    byField,
    // `t` is the stored row and `r` the record, as the API names and spells it.
    source: `${name} t, lateral (
      select ${list(shown, c => `${wireValue(c)} as "${c.field}"`)}) r`,
    // Each of these takes the organisation's id and a JSON list of rows.
    insert: `
      insert into ${name} (org_id, ${list(given, c => c.column)})
      select $1, r.* from ${recordset(given)}`,
    update: update(
      name,
      key,
      given.filter(column => column !== key),
    ),
    restamp: update(name, key, columns.filter(isForSync)),
    delete: `
      delete from ${name} t using ${recordset([key])}
      where t.org_id = $1 and t.id = r.id`,
  };
};

/** Each entity's SQL, made from its table's columns: no field is listed twice. */
export const describeTables = async pool => {
  const { rows } = await pool.query(`
    select table_name, column_name, quote_ident(column_name) as quoted, udt_name
    from information_schema.columns
    where table_schema = current_schema()
    order by ordinal_position`);

  return new Map(
    entities.map(entity => {
      const name = entity.name.replaceAll('-', '_');
      const columns = rows
        .filter(row => row.table_name === name)
        .map(row => ({
          field: camelCase(row.column_name),
          column: row.quoted,
          type: row.udt_name,
        }));
      return [entity.name, describe(name, columns)];
    }),
  );
};
