export const dumpEveryTable = async ({ pool }) => {
  const { rows: tables } = await pool.query(
    `select format('%I.%I', schemaname, tablename) as name from pg_tables
     where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  const selects = tables.map(
    ({ name }) => `select t::text as line from ${name} t`,
  );
  const { rows } = await pool.query(selects.join(' union all '));
  return rows.map(({ line }) => line).join('\n');
};

export const erase = async (manager, { id: userId }) => {
  const { id } = await manager.create('deletion-requests', { userId });
  return manager.patch(`/deletion-requests/${id}`, { status: 'done' });
};
