/** By user id, when their device last reached the server. Only the owner of `pool` reads that. */
export const loadLastContacts = async (pool, orgId) => {
  const { rows } = await pool.query({
    text: 'select user_id, last_contact_at from accounts where org_id = $1 and last_contact_at is not null',
    values: [orgId],
    rowMode: 'array',
  });
  return new Map(rows.map(([userId, at]) => [userId, at.toISOString()]));
};
