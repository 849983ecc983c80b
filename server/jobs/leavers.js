import { getLatestExpiredDay } from '@tidyround/domain/people/leaving';
import { isLastManager } from '@tidyround/domain/people/users';
import { sortBy } from '@tidyround/domain/text/sorting';
import { forEachOrganization } from './organizations.js';

const disableLeavers = ({ store }, caller) =>
  store.transact(caller, async unitOfWork => {
    const { now, selectRecords, runWithRecords, saveRecord } = unitOfWork;
    const users = await selectRecords(
      'users',
      't.active and t.last_day <= $2',
      [getLatestExpiredDay(now, caller.timeZone)],
    );
    for (const user of sortBy(users, ({ lastDay }) => lastDay)) {
      if (await runWithRecords(records => isLastManager(records, user)))
        continue;
      await saveRecord('users', { ...user, active: false });
    }
  });

/** Disables each account at noon on the day after its leaving date. */
export const leavers = {
  name: 'leavers',
  cron: '*/15 * * * *',
  run: context =>
    forEachOrganization(context, caller => disableLeavers(context, caller)),
};
