import { serverCaller } from '../records/store.js';
import { saveSiteCode } from './replaceSiteCode.js';

const MISSING_CODES_SQL = `
  select e."orgId", e."siteId", e.code, e.at as "validFrom", o.time_zone as "timeZone"
  from jsonb_to_recordset($1) as e (at text, "orgId" uuid, "siteId" uuid, code text)
  join sites s on (s.org_id, s.id) = (e."orgId", e."siteId")
  join organizations o on o.id = s.org_id
  where not exists (
    select from site_codes c
    where (c.org_id, c.site_id) = (s.org_id, s.id) and c.valid_from >= e.at::timestamptz)
  order by e.at`;

/** Gives the sites of a restored database the codes that the account log's `events` made since its backup. */
export const replaySiteCodes = async ({ pool, store }, events) => {
  const { rows } = await pool.query(MISSING_CODES_SQL, [
    JSON.stringify(events),
  ]);
  for (const { orgId, timeZone, siteId, ...siteCode } of rows) {
    await store.transact(
      serverCaller({ id: orgId, timeZone }),
      async unitOfWork =>
        saveSiteCode(
          unitOfWork,
          await unitOfWork.getRecord('sites', siteId),
          siteCode,
        ),
    );
  }
};
