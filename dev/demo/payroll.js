import { hasOpenFlags } from '@tidyround/domain/interventions/flags';
import { addMinutes } from '@tidyround/domain/time/dates';
import {
  getLastMonth,
  getMonth,
  shiftMonth,
} from '@tidyround/domain/time/months';
import { instantOf } from '@tidyround/domain/time/zone';

const acceptFlaggedHours = async ({ edit, people }, workTimes) => {
  for (const { id, events } of workTimes.filter(hasOpenFlags)) {
    const reviewedAt = addMinutes(events.at(-1).receivedAt, 30);
    await edit(people.elise, reviewedAt, 'work-times', id, { reviewed: true });
  }
};

/**
 * Closes the month before last, then corrects one of its entries. Last month gets
 * that adjustment, has nothing left to review, and is approved for the South team.
 */
export const addPayroll = async demo => {
  const { create, edit, list, now, today, timeZone, people } = demo;
  const { elise, karim, sofia, tom, ines, pavel, rita, yusuf } = people;
  const lastMonth = getLastMonth(today);
  const closedMonth = shiftMonth(lastMonth, -1);
  const workTimes = await list(elise, 'work-times');

  await acceptFlaggedHours(
    demo,
    workTimes.filter(({ date }) => getMonth(date) <= lastMonth),
  );

  const closedAt = instantOf(`${lastMonth}-08`, '10:00', timeZone);
  await create(elise, closedAt, 'payroll-periods', { month: closedMonth });

  const { id, workedMin } = workTimes.find(
    ({ userId, date }) => userId === tom.id && getMonth(date) === closedMonth,
  );
  await edit(karim, addMinutes(closedAt, 24 * 60), 'work-times', id, {
    workedMin: workedMin + 45,
    reason: 'Stayed to mop up a leak',
  });

  for (const { id: userId } of [ines, pavel, rita, yusuf]) {
    await create(sofia, now, 'payroll-approvals', { userId, month: lastMonth });
  }
};
