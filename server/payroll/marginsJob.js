import { listMargins } from '@tidyround/domain/contracts/margins';
import { indexRecords } from '@tidyround/domain/records/snapshot';
import { getMonthPeriod } from '@tidyround/domain/time/months';
import {
  AT_SITE,
  DATED_IN_PERIOD,
  createRecordScope,
  queryJsonInScope,
} from '../hours/scope.js';

const MINUTES_BY_SITE_AND_DAY = `
  select site_id as "siteId", date, sum(worked_min) as "workedMin"
  from work_times join scope using (org_id)
  where ${DATED_IN_PERIOD} and ${AT_SITE}
  group by site_id, date`;

export default (context, { caller, query: { month, siteId } }) =>
  context.store.read(caller, async ({ db, findRecords }) => {
    const scope = createRecordScope(context, caller, {
      ...getMonthPeriod(month),
      siteId,
    });
    const times = await queryJsonInScope(db, scope, MINUTES_BY_SITE_AND_DAY);
    const records = indexRecords({
      'site-contracts': await findRecords(
        'site-contracts',
        siteId ? { siteId } : {},
      ),
    });
    return { json: { items: listMargins(records, month, times) } };
  });
