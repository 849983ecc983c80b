import { remindOfFollowUp } from '@tidyround/domain/appointments/followUp';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { forEachOrganization } from './organizations.js';

// A due date begins at midnight, which is no time to make a phone ring.
const EARLIEST = '07:00';

const NEEDS_REMINDER = `not t.follow_up_done and t.follow_up_due <= $2
  and t.reminded_for is distinct from t.follow_up_due`;

const remindOrganisers = async ({ store, clock }, caller) => {
  const now = clock.now();
  if (timeAt(now, caller.timeZone) < EARLIEST) return;

  await store.transact(caller, async unitOfWork => {
    const today = dateAt(now, caller.timeZone);
    const due = await unitOfWork.selectRecords('appointments', NEEDS_REMINDER, [
      today,
    ]);
    const outcomes = await unitOfWork.runWithRecords(records =>
      due.map(appointment => remindOfFollowUp(appointment, records)),
    );
    // No audit fields: a reminder is no edit, and must not win a conflict with one.
    outcomes.forEach(unitOfWork.stage);
    unitOfWork.notify(outcomes.flatMap(({ notices }) => notices));
  });
};

export const dueFollowUps = {
  name: 'due_follow_ups',
  cron: '*/15 * * * *',
  run: context =>
    forEachOrganization(context, caller => remindOrganisers(context, caller)),
};
