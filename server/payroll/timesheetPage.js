import {
  listNonZeroAmounts,
  sumAbsences,
} from '@tidyround/domain/payroll/amounts';
import { getAmountLabel } from '@tidyround/domain/payroll/wording';
import { timeAt } from '@tidyround/domain/time/zone';
import {
  capitalise,
  formatDate,
  formatMinutes,
  formatSignedMinutes,
} from '@tidyround/domain/translations/formats';
import { makeRoom } from '../documents/pdf.js';
import { columnOf, drawTitle } from '../documents/pdfBlocks.js';
import { INK } from '../documents/pdfStyle.js';
import { drawTable } from '../documents/pdfTable.js';
import { writeText } from '../documents/pdfText.js';

// With these, a month of 31 worked days fits on one page.
const TABLE_TEXT_SIZE = 7;
const ROW_PADDING = 2;
const SUMMARY_TEXT_SIZE = 8.5;
const SIGNATURE_HEIGHT = 58;

const TABLE_CATEGORIES = [
  'workedMin',
  'nightMin',
  'sundayMin',
  'holidayMin',
  'travelMin',
];

const formatMonth = (month, locale) =>
  formatDate(`${month}-01`, locale, 'month');

const listMinuteCells = amounts =>
  [...TABLE_CATEGORIES.map(name => amounts[name]), sumAbsences(amounts)].map(
    minutes => (minutes > 0 ? formatMinutes(minutes) : ''),
  );

const describeDay = ({ shifts, amounts }, t, timeZone) => {
  const formatTime = instant => (instant ? timeAt(instant, timeZone) : '…');
  const formatShift = ({ startedAt, endedAt }) =>
    startedAt
      ? `${formatTime(startedAt)}–${formatTime(endedAt)}`
      : t('hours.entered');
  const absenceKinds = Object.keys(amounts.absenceMin).filter(
    kind => amounts.absenceMin[kind] > 0,
  );
  const missed = { time: formatMinutes(amounts.missedMin) };
  return [
    ...shifts.map(formatShift),
    ...absenceKinds.map(kind => getAmountLabel(kind, t)),
    ...(amounts.missedMin > 0 ? [t('payroll.missedTime', missed)] : []),
  ].join(', ');
};

const drawDays = (pdf, line, timeZone) => {
  const { t, locale } = pdf;
  const minuteTitles = [
    ...TABLE_CATEGORIES.map(name => getAmountLabel(name, t)),
    t('payroll.columns.absent'),
  ];
  const columns = [
    { title: t('fieldNames.date'), flex: 1.25 },
    { title: t('payroll.times'), flex: 3 },
    ...minuteTitles.map(title => ({ title, align: 'right' })),
  ];
  const dayRows = line.days.map(day => [
    capitalise(formatDate(day.date, locale, 'weekdayShort')),
    describeDay(day, t, timeZone),
    ...listMinuteCells(day.amounts),
  ]);
  const totalRow = [t('payroll.total'), '', ...listMinuteCells(line.amounts)];
  drawTable(pdf, {
    columns: columns.map(column => ({ ...column, size: TABLE_TEXT_SIZE })),
    rows: [...dayRows, totalRow.map(text => ({ text, variant: 'label' }))],
    padding: ROW_PADDING,
  });
};

const drawAmounts = (pdf, title, amounts, formatAmount) => {
  const size = SUMMARY_TEXT_SIZE;
  // No-break spaces keep each amount with its label.
  const parts = listNonZeroAmounts(amounts).map(([name, minutes]) =>
    `${getAmountLabel(name, pdf.t)} ${formatAmount(minutes)}`.replaceAll(
      ' ',
      '\u00a0',
    ),
  );
  makeRoom(pdf, 3 * size);
  writeText(pdf, title, { variant: 'label', tone: 'brand', size });
  writeText(pdf, parts.join('  ·  ') || pdf.t('hours.noTime'), { size });
  pdf.doc.y += 4;
};

const drawSignatureLines = pdf => {
  const { doc, t } = pdf;
  const y = makeRoom(pdf, SIGNATURE_HEIGHT) + SIGNATURE_HEIGHT - 18;
  const labels = [t('payroll.employeeSigns'), t('payroll.employerSigns')];
  labels.forEach((label, index) => {
    const { x, width } = columnOf(index, labels.length);
    doc.rect(x, y, width - 20, 0.75).fill(INK.muted);
    writeText(pdf, label, { variant: 'small', x, y: y + 4, width, lines: 1 });
  });
};

/** Draws one person's `line` of `payroll`, from the top of the current page. */
export const drawTimesheet = (pdf, line, { month, status }, timeZone) => {
  const { t, locale } = pdf;
  const title = t('payroll.timesheet');
  drawTitle(pdf, {
    kind: status === 'open' ? t('payroll.draftTitle', { title }) : title,
    title: line.displayName,
    subtitle: [
      capitalise(formatMonth(month, locale)),
      line.staffNumber &&
        t('payroll.staffNumber', { number: line.staffNumber }),
      t(line.approved ? 'payroll.approved' : 'payroll.notApproved'),
    ]
      .filter(Boolean)
      .join(' · '),
  });
  drawDays(pdf, line, timeZone);
  drawAmounts(pdf, t('payroll.byCategory'), line.amounts, formatMinutes);
  for (const adjustment of line.adjustments) {
    const heading = t('payroll.adjustmentFor', {
      month: formatMonth(adjustment.month, locale),
    });
    drawAmounts(pdf, heading, adjustment, formatSignedMinutes);
  }
  drawSignatureLines(pdf);
};
