export const receiptName = (userId, key) => `${userId} ${key}`;

/** The receipts of earlier writes with these requests' idempotency keys. */
export const findReceipts = async (db, orgId, requests) => {
  const keys = requests.flatMap(({ caller, writes }) =>
    writes.filter(({ key }) => key).map(({ key }) => [caller.actor.id, key]),
  );
  if (keys.length === 0) return new Map();

  // `limit 1` keeps the subquery as one index lookup per key, instead of a join.
  const { rows } = await db.query({
    name: 'find receipts',
    text: `select receipt.* from unnest($2::uuid[], $3::text[]) as keys (user_id, key), lateral (
             select user_id as "userId", key, status,
                    error_code as "errorCode", record_id as "recordId"
             from receipts
             where (org_id, user_id, key) = ($1, keys.user_id, keys.key)
             limit 1) receipt`,
    values: [orgId, keys.map(([userId]) => userId), keys.map(([, key]) => key)],
  });
  return new Map(rows.map(row => [receiptName(row.userId, row.key), row]));
};

export const saveReceipts = async (db, orgId, receipts) => {
  if (receipts.length === 0) return;
  await db.query({
    name: 'save receipts',
    text: `insert into receipts (org_id, user_id, key, status, error_code, record_id)
           select $1, r.* from jsonb_to_recordset($2) as r (
             "userId" uuid, key text, status smallint, "errorCode" text, "recordId" text)`,
    values: [orgId, JSON.stringify(receipts)],
  });
};
