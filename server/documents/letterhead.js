/** Returns the JPEG of the organisation's logo, or undefined. */
export const findLogo = async (db, orgId) => {
  const sql = 'select jpeg from logos where org_id = $1';
  return (await db.query(sql, [orgId])).rows[0]?.jpeg;
};

/** Returns the `organizationName` and `logo` options of `createPdf`. */
export const loadLetterhead = async ({ db, getRecord }, orgId) => ({
  organizationName: (await getRecord('organizations', orgId)).name,
  logo: await findLogo(db, orgId),
});
