import { buildOpenClockNotices } from '@tidyround/domain/interventions/reconcile';
import { addMinutes } from '@tidyround/domain/time/dates';
import { dateAt } from '@tidyround/domain/time/zone';
import { forEachOrganization } from './organizations.js';

// Longer than the job's period, so that a delayed run misses nothing.
const LOOKBACK_MIN = 20;

const notifyLeads = ({ store }, caller) =>
  store.transact(caller, async unitOfWork => {
    const { now } = unitOfWork;
    const today = dateAt(now, caller.timeZone);
    const since = addMinutes(now, -LOOKBACK_MIN);
    const workTimes = await unitOfWork.selectRecords(
      'work-times',
      `t.stamp is not null and t.settled_on is null and t.events -> -1 ->> 'type' <> 'stop'`,
    );
    const notices = await unitOfWork.runWithRecords(records =>
      buildOpenClockNotices(workTimes, since, { records, now, today }),
    );
    unitOfWork.notify(notices);
  });

export const forgottenClocks = {
  name: 'forgotten_clocks',
  cron: '*/15 * * * *',
  run: context =>
    forEachOrganization(context, caller => notifyLeads(context, caller)),
};
