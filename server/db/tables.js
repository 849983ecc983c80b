import { entities } from '@tidyround/domain/commands/registry';

const SYNC_FIELDS = ['stamp', 'audience', 'leadAudience', 'settledOn'];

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

const describeTable = (name, columns) => {
  const byField = new Map(columns.map(column => [column.field, column]));
  const key = byField.get('id');
  const isForSync = ({ field }) => SYNC_FIELDS.includes(field);
  const writableColumns = columns.filter(({ field }) => field !== 'orgId');
  const publicColumns = columns.filter(column => !isForSync(column));
  // `t` is the stored row, and `r` the record with the API's names and formats.
  const projection = `lateral (
    select ${list(publicColumns, c => `${wireValue(c)} as "${c.field}"`)}) r`;
  return {
    name,
    byField,
    recordFields: new Set(publicColumns.map(({ field }) => field)),
    projection,
    source: `${name} t, ${projection}`,
    // Each of these takes the organisation's id and a JSON list of rows.
    insert: `
      insert into ${name} (org_id, ${list(writableColumns, c => c.column)})
      select $1, r.* from ${recordset(writableColumns)}`,
    update: update(
      name,
      key,
      writableColumns.filter(column => column !== key),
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
      return [entity.name, describeTable(name, columns)];
    }),
  );
};
