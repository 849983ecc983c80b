import {
  formatAmounts,
  getAmountLabel,
  listCategoryColumns,
  preventLineBreaks,
} from '@tidyround/domain/payroll/wording';
import { joinList } from '@tidyround/domain/text/joinList';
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

const formatMonth = (month, locale) =>
  formatDate(`${month}-01`, locale, 'month');

const describeDay = ({ shifts, amounts }, t, timeZone) => {
  const formatTime = instant => (instant ? timeAt(instant, timeZone) : '…');
  const formatShift = ({ startedAt, endedAt }) =>
    startedAt
      ? `${formatTime(startedAt)}–${formatTime(endedAt)}`
      : t('hours.entered');
  const absenceKinds = Object.keys(amounts.absenceMin).filter(
    kind => amounts.absenceMin[kind] > 0,
  );
  const missed = { time: formatMinutes(amounts.missedMin, t) };
  return joinList(
    [
      ...shifts.map(formatShift),
      ...absenceKinds.map(kind => getAmountLabel(kind, t)),
      ...(amounts.missedMin > 0 ? [t('payroll.missedTime', missed)] : []),
    ].map(preventLineBreaks),
  );
};

const drawDays = (pdf, line, timeZone) => {
  const { t, locale } = pdf;
  // Empty columns give their width to the times.
  const minuteColumns = [
    { title: t('hours.worked'), getMinutes: amounts => amounts.workedMin },
    ...listCategoryColumns(
      line.days.map(day => day.amounts),
      t,
    ),
  ];
  const listMinuteCells = amounts =>
    minuteColumns.map(({ getMinutes }) =>
      getMinutes(amounts) > 0 ? formatMinutes(getMinutes(amounts), t) : '',
    );
  const columns = [
    { title: t('fieldNames.date'), flex: 1.25 },
    { title: t('payroll.times'), flex: 9 - minuteColumns.length },
    ...minuteColumns.map(({ title }) => ({ title, align: 'right' })),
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
  const text = formatAmounts(amounts, pdf.t, { formatAmount });
  makeRoom(pdf, 3 * size);
  writeText(pdf, title, { variant: 'label', tone: 'brand', size });
  writeText(pdf, text || pdf.t('hours.noTime'), { size });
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
