import { z } from 'zod';
import { managersOnly } from '../people/roles.js';
import { requiredText, uuid } from '../records/fields.js';
import { Refusal, refuseFields } from '../records/refusal.js';
import { getMonth, monthField } from '../time/months.js';
import { approveRemaining } from './approvals.js';
import { findOrderProblem, getLatestClosedMonth } from './closingOrder.js';

/** A month that is closed, or that was and has been reopened. */
export const payrollPeriods = {
  name: 'payroll-periods',
  // An empty audience leaves only the managers.
  audience: () => [],
};

/** Why a month's flagged or open `entries` prevent its close, or undefined without any. */
export const findEntryProblem = entries => {
  if (entries.some(entry => entry.needsReview)) return 'entries_to_review';
  return entries.length > 0 ? 'clocks_open' : undefined;
};

export const closePayroll = {
  name: 'closePayroll',
  method: 'POST',
  entity: payrollPeriods.name,
  schema: z.object({ id: uuid, month: monthField }),
  allows: managersOnly,
  apply: context => {
    const { records, actor, input, figures, now, today } = context;
    const { month } = input;
    refuseFields({ month: month >= getMonth(today) && 'month_not_ended' });
    const periods = records.where(payrollPeriods.name, {});
    const current = periods.find(period => period.month === month);
    const reason =
      findOrderProblem(periods, month) ??
      findEntryProblem(figures.lines.flatMap(line => line.unsettledEntries));
    if (reason) throw new Refusal('changed', { reason, current });

    const period = {
      ...(current ?? { ...input, reopenings: [] }),
      status: 'closed',
      closedAt: now,
      closedBy: actor.id,
    };
    const { save, remove } = approveRemaining(month, context);
    return {
      id: period.id,
      save: { ...save, [payrollPeriods.name]: [period] },
      remove,
    };
  },
};

export const reopenPayroll = {
  name: 'reopenPayroll',
  method: 'PATCH',
  entity: payrollPeriods.name,
  schema: z.object({ status: z.literal('open'), reason: requiredText(500) }),
  skipsConflictCheck: true,
  allows: managersOnly,
  apply: ({ records, record, actor, input, now }) => {
    const periods = records.where(payrollPeriods.name, {});
    if (record.month !== getLatestClosedMonth(periods)) {
      throw new Refusal('changed', {
        reason: record.status === 'open' ? 'month_open' : 'not_latest_closed',
        current: record,
      });
    }
    const reopening = { at: now, by: actor.id, reason: input.reason };
    const reopenings = [...record.reopenings, reopening];
    return {
      save: {
        [payrollPeriods.name]: [{ ...record, status: 'open', reopenings }],
      },
    };
  },
};
