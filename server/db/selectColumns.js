/** Returns `id` and the SQL list `columns` for each of an organisation's rows in `table`. */
export const selectColumns = async (db, orgId, table, columns) => {
  const sql = `select id, ${columns} from ${table} where org_id = $1`;
  return (await db.query(sql, [orgId])).rows;
};
