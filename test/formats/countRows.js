/** Returns `{ oid, name, rowCount }` for each table. A table keeps its `oid` when it is renamed. */
export const countRows = async pool => {
  const { rows: tables } = await pool.query(
    `select oid, relname as name from pg_class
     where relkind = 'r' and relnamespace = current_schema()::regnamespace`,
  );
  for (const table of tables) {
    const { rowCount } = await pool.query(`select from ${table.name}`);
    table.rowCount = rowCount;
  }
  return tables;
};
