const PAGE_SIZE = 1000;

/**
 * Yields the rows of `table` that `caller` may read, in pages ordered by `keyColumns`.
 * Each page is its own transaction, so that a long export holds no connection.
 */
export async function* generatePages(
  { store, signal },
  caller,
  { table, keyColumns = ['id'] },
) {
  const placeholders = keyColumns.map((column, index) => `$${index + 2}`);
  let lastKey = [];
  for (;;) {
    signal.throwIfAborted();
    const afterLastKey =
      lastKey.length > 0 ? `and (${keyColumns}) > (${placeholders})` : '';
    const values = [caller.actor.orgId, ...lastKey];
    const { rows } = await store.read(caller, ({ db }) =>
      db.query(
        `select to_json(t) as fields from (
           select * from ${table} where org_id = $1 ${afterLastKey}
           order by ${keyColumns} limit ${PAGE_SIZE}) t`,
        values,
      ),
    );
    const page = rows.map(({ fields }) => fields);
    if (page.length > 0) yield page;
    if (page.length < PAGE_SIZE) return;
    lastKey = keyColumns.map(column => page.at(-1)[column]);
  }
}
