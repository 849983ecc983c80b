import { listNonZeroAmounts } from '@tidyround/domain/payroll/amounts';
import { at } from './taps.js';

export const [JANUARY, FEBRUARY, MARCH] = ['2027-01', '2027-02', '2027-03'];

/** Runs `action` at noon on `date`, so that what it plans is not backdated. */
export const runOnDate = async (server, date, action) => {
  const now = server.clock.now();
  server.clock.set(at('12:00', date));
  const result = await action();
  server.clock.set(now);
  return result;
};

/** Plans the agent on Tuesdays from 08:00 to 10:00, from 5 January: four visits a month until March. */
export const planTuesdays = (server, company, fields) =>
  runOnDate(server, '2026-11-30', () =>
    company.plan({ date: '2027-01-05', weeklyRepeat: true, ...fields }),
  );

/** Enters `workedMin` from the planned start, for the first of the crew unless `userId` is given. */
export const enterHours = (lead, assignment, date, workedMin, userId) =>
  lead.create('work-times', {
    assignmentId: assignment.id,
    date,
    userId: userId ?? assignment.agentIds[0],
    workedMin,
    reason: 'Phone not working',
  });

export const markAbsent = (lead, person, fields) =>
  lead.create('requests', {
    type: 'absence',
    subject: 'Absence',
    onBehalfOf: person.id,
    outcome: 'accepted',
    lastDay: fields.firstDay,
    ...fields,
  });

export const readPayroll = (reader, month) =>
  reader.read(`/payroll?month=${month}`);

export const readItem = async (reader, month, person) =>
  (await readPayroll(reader, month)).items.find(
    ({ userId }) => userId === person.id,
  );

export const getNonZeroAmounts = amounts =>
  Object.fromEntries(listNonZeroAmounts(amounts));

export const closeMonth = (manager, month) =>
  manager.create('payroll-periods', { month });

export const reopenMonth = (manager, period) =>
  manager.patch(`/payroll-periods/${period.id}`, {
    status: 'open',
    reason: 'A visit was forgotten',
  });
