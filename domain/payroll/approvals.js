import { v5 as uuidV5 } from 'uuid';
import { z } from 'zod';
import { leads } from '../people/roles.js';
import { audienceOf } from '../records/audience.js';
import { text, uuid } from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { getMonth, getMonthPeriod, monthField } from '../time/months.js';

/** An approval holds while the person's figures still have its `fingerprint`. */
export const payrollApprovals = {
  name: 'payroll-approvals',
  audience: ({ userId }) => audienceOf(userId),
  getRetentionDate: ({ month }) => getMonthPeriod(month).to,
  filters: ['userId'],
  verbatimFields: ['fingerprint', 'month'],
};

/** The effects that save `approvals`, in place of the same people's `previous` ones. */
const replaceApprovals = (previous, approvals) => {
  const userIds = new Set(approvals.map(({ userId }) => userId));
  return {
    save: { [payrollApprovals.name]: approvals },
    remove: {
      [payrollApprovals.name]: previous
        .filter(({ userId }) => userIds.has(userId))
        .map(({ id }) => id),
    },
  };
};

/** The effects that approve each of the `figures` of `month` that is not approved. */
export const approveRemaining = (month, { records, actor, figures, key }) =>
  replaceApprovals(
    records.where(payrollApprovals.name, { month }),
    figures.lines
      .filter(line => !line.approved)
      .map(({ userId, fingerprint }) => ({
        id: uuidV5(`${actor.id}/${key}/${userId}`, uuidV5.URL),
        userId,
        month,
        fingerprint,
        approvedBy: actor.id,
      })),
  );

export const approvePayroll = {
  name: 'approvePayroll',
  method: 'POST',
  entity: payrollApprovals.name,
  schema: z.object({
    id: uuid,
    userId: uuid,
    month: monthField,
    // That of the figures which the lead saw.
    fingerprint: text(100).optional(),
  }),
  allows: ({ records, actor, input }) => leads(records, actor, input.userId),
  apply: ({ records, actor, input, figures, today }) => {
    const { id, userId, month } = input;
    const previous = records.where(payrollApprovals.name, { month, userId });
    const [period] = records.where('payroll-periods', { month });
    refuseFields({
      userId: !records.get('users', userId) && 'unknown',
      month: month > getMonth(today) && 'month_not_started',
    });
    if (period?.status === 'closed') {
      throw new Refusal('changed', { reason: 'month_closed' });
    }

    const { fingerprint } = figures.lines.find(line => line.userId === userId);
    if (input.fingerprint && input.fingerprint !== fingerprint) {
      throw new Refusal('changed', { reason: 'figures_changed' });
    }
    return replaceApprovals(previous, [
      { id, userId, month, fingerprint, approvedBy: actor.id },
    ]);
  },
};
