import { buildDisabledUser } from '@tidyround/domain/people/inactivePeriods';
import { getLatestExpiredDay } from '@tidyround/domain/people/leaving';
import {
  buildUserEffects,
  isLastManager,
} from '@tidyround/domain/people/users';
import { addAuditFields } from '@tidyround/domain/records/auditFields';
import { sortBy } from '@tidyround/domain/text/sorting';
import { randomUUID } from 'node:crypto';
import { forEachOrganization } from './organizations.js';

const disableUser = async (
  { now, runWithRecords, stage, notify },
  { actor },
  user,
) => {
  const key = randomUUID();
  const outcome = await runWithRecords(records => {
    const context = { records, actor, record: user, key, time: now };
    return addAuditFields(
      buildUserEffects(buildDisabledUser(user, now), context),
      context,
    );
  });
  stage(outcome);
  notify(outcome.notices);
};

const disableLeavers = ({ store }, caller) =>
  store.transact(caller, async unitOfWork => {
    const { now, selectRecords, runWithRecords } = unitOfWork;
    const users = await selectRecords(
      'users',
      't.active and t.last_day <= $2',
      [getLatestExpiredDay(now, caller.timeZone)],
    );
    for (const user of sortBy(users, ({ lastDay }) => lastDay)) {
      if (await runWithRecords(records => isLastManager(records, user)))
        continue;
      await disableUser(unitOfWork, caller, user);
    }
  });

/** Disables each account at noon on the day after its leaving date. */
export const leavers = {
  name: 'leavers',
  cron: '*/15 * * * *',
  run: context =>
    forEachOrganization(context, caller => disableLeavers(context, caller)),
};
