import { getFileTitle } from '@tidyround/domain/payroll/wording';
import { Refusal } from '@tidyround/domain/records/refusal';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { createPdf, finishPdf } from '../documents/pdf.js';
import { drawParagraph } from '../documents/pdfBlocks.js';
import { readPayroll } from './readPayroll.js';
import { drawTimesheet } from './timesheetPage.js';

export default async (context, { caller, query }) => {
  const options = { ...query, includesDays: true };
  const payroll = await readPayroll(context, caller, options);
  const { lines, organizationName, closedAt } = payroll;
  if (query.userId && lines.length === 0) throw new Refusal('not_found');

  const { locale } = caller.actor;
  const t = translatorFor(locale);
  const pdf = createPdf({
    title: getFileTitle('timesheets', payroll, t),
    organizationName,
    locale,
    createdAt: closedAt ?? context.clock.now(),
  });
  if (lines.length === 0) drawParagraph(pdf, t('payroll.none'));
  lines.forEach((line, index) => {
    if (index > 0) pdf.doc.addPage();
    drawTimesheet(pdf, line, payroll, caller.timeZone);
  });
  return finishPdf(pdf);
};
