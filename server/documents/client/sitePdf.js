import { isManager } from '@tidyround/domain/people/roles';
import { averageScore, bandOf } from '@tidyround/domain/quality/score';
import { formatDate } from '@tidyround/domain/translations/formats';
import { createPdf, finishPdf } from '../pdf.js';
import {
  drawEntry,
  drawFacts,
  drawFigures,
  drawParagraph,
  drawSection,
  drawTitle,
} from '../pdfBlocks.js';
import { drawPhotos, loadPictures } from '../pdfPhotos.js';
import { drawComplaint, listComplaintPhotos } from './drawComplaint.js';
import { drawSiteLists } from './drawSiteLists.js';

// Keeps the file small enough to send by e-mail.
const MAX_PHOTO_COUNT = 36;

const drawTotals = (pdf, { totals, extraJobs, checks }) => {
  const { t } = pdf;
  const { planned, done, missed, awaiting } = totals;
  const score = averageScore(checks);
  const figures = [
    { label: t('insights.visitsPlanned'), value: planned },
    { label: t('insights.visitsDone'), value: done, tone: 'good' },
    {
      label: t('insights.visitsMissed'),
      value: missed,
      tone: missed > 0 ? 'bad' : 'text',
    },
    { label: t('insights.extraWork'), value: extraJobs.length },
    score !== null && {
      label: t('insights.averageScore'),
      value: score,
      tone: bandOf(score),
    },
  ];
  drawFigures(pdf, figures.filter(Boolean));
  if (awaiting > 0) {
    drawParagraph(pdf, t('clientReports.awaitingCount', { count: awaiting }), {
      variant: 'small',
    });
  }
};

const drawComplaints = async (pdf, complaints, options) => {
  if (complaints.length === 0) return;
  drawSection(pdf, pdf.t('clientReports.complaints'));
  for (const complaint of complaints) {
    await drawComplaint(pdf, complaint, { ...options, size: 'thumb' });
  }
};

const drawReports = (pdf, reports) => {
  if (reports.length === 0) return;
  drawSection(pdf, pdf.t('menu.Reports'));
  for (const { date, title, body } of reports) {
    const subtitle = formatDate(date, pdf.locale, 'weekdayShort');
    drawEntry(pdf, { title, subtitle, text: body });
  }
};

const drawGallery = async (pdf, summary, photoStore) => {
  const { t, locale } = pdf;
  const printedIds = new Set(
    summary.complaints.flatMap(listComplaintPhotos).map(({ id }) => id),
  );
  const photos = summary.photos.filter(({ id }) => !printedIds.has(id));
  const latest = photos.slice(-MAX_PHOTO_COUNT);
  const files = await loadPictures(photoStore, latest, 'thumb');
  const pictures = latest.map(({ owner: { date, title } }, index) => ({
    ...files[index],
    isPortrait: false,
    caption: `${formatDate(date, locale, 'dayShort')} · ${title ?? t('insights.check')}`,
  }));

  drawPhotos(pdf, pictures, { perRow: 3 });
  if (photos.length > latest.length) {
    const counts = { shown: latest.length, total: photos.length };
    drawParagraph(pdf, t('insights.latestPhotos', counts), {
      variant: 'small',
    });
  }
};

/** Returns the `{ fileName, content }` of a site's PDF. `summary` comes from `loadSiteSummary`. */
export const buildSitePdf = async (summary, scope, photoStore) => {
  const { site, letterhead } = summary;
  const { from, to, timeZone } = scope;
  const { actor } = scope.caller;
  const { locale } = actor;
  const period = [from, to]
    .map(day => formatDate(day, locale, 'full'))
    .join(' – ');
  const pdf = createPdf({
    title: `${site.name}, ${period}`,
    locale,
    ...letterhead,
  });
  const { t } = pdf;

  drawTitle(pdf, {
    kind: t('insights.serviceSummary'),
    title: site.name,
    subtitle: site.addressText,
  });
  drawFacts(pdf, [
    [t('period.title'), period],
    [t('pdf.client'), site.clientName],
  ]);
  drawTotals(pdf, summary);
  if (!isManager(actor)) {
    drawParagraph(pdf, t('insights.oneTeamOnly'), { variant: 'small' });
  }
  await drawComplaints(pdf, summary.complaints, { photoStore, timeZone });
  drawSiteLists(pdf, summary, timeZone);
  drawReports(pdf, summary.reports);
  await drawGallery(pdf, summary, photoStore);
  return finishPdf(pdf);
};
