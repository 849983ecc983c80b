import { CATEGORIES } from '@tidyround/domain/payroll/amounts';
import { getAmountLabel } from '@tidyround/domain/payroll/wording';
import { ABSENCE_KINDS } from '@tidyround/domain/requests/absences';

const MINUTE_GETTERS = [
  ...CATEGORIES.map(name => [name, row => row.amounts[name]]),
  ...ABSENCE_KINDS.map(kind => [kind, row => row.amounts.absenceMin[kind]]),
];

const listAmountColumns = t => [
  ...MINUTE_GETTERS.map(([name, getMinutes]) => ({
    title: t('payroll.inMinutes', { label: getAmountLabel(name, t) }),
    kind: 'whole',
    valueOf: getMinutes,
  })),
  ...MINUTE_GETTERS.map(([name, getMinutes]) => ({
    title: t('payroll.inHours', { label: getAmountLabel(name, t) }),
    kind: 'decimal',
    valueOf: row => getMinutes(row) / 60,
  })),
];

const listAdjustmentRows = line =>
  line.adjustments.map(amounts => ({
    line,
    amounts,
    adjustedMonth: amounts.month,
  }));

/**
 * The sheets `byPerson` and `byWeek`. In both, each adjustment has a row after its
 * person's, so that a column adds up to what is to be paid.
 */
export const buildPayrollSheets = ({ month, status, lines }, t) => {
  const statusText = t(status === 'open' ? 'payroll.draft' : 'payroll.final');
  const buildColumns = (...periodColumns) => [
    {
      title: t('hours.columns.staffNumber'),
      valueOf: row => row.line.staffNumber,
    },
    {
      title: t('hours.person'),
      valueOf: row => row.line.displayName,
      width: 26,
    },
    { title: t('fieldNames.month'), valueOf: () => month },
    { title: t('fieldNames.status'), valueOf: () => statusText },
    ...periodColumns,
    { title: t('payroll.adjustedMonth'), valueOf: row => row.adjustedMonth },
    ...listAmountColumns(t),
  ];

  return {
    byPerson: {
      name: t('hours.views.people'),
      columns: buildColumns(),
      rows: lines.flatMap(line => [
        { line, amounts: line.amounts },
        ...listAdjustmentRows(line),
      ]),
    },
    byWeek: {
      name: t('hours.views.weeks'),
      columns: buildColumns({
        title: t('hours.week'),
        kind: 'date',
        width: 12,
        valueOf: row => row.amounts.monday,
      }),
      rows: lines.flatMap(line => [
        ...line.weeks.map(amounts => ({ line, amounts })),
        ...listAdjustmentRows(line),
      ]),
    },
  };
};
