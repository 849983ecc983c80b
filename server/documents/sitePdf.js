import { countVisit, emptyTally } from '@tidyround/domain/insights/tally';
import { isManager } from '@tidyround/domain/people/roles';
import { averageScore, bandOf } from '@tidyround/domain/quality/score';
import { getSectorName } from '@tidyround/domain/sites/sectorNames';
import { formatDate } from '@tidyround/domain/translations/formats';
import { createPdf } from './pdf.js';
import {
  drawFacts,
  drawFigures,
  drawParagraph,
  drawSection,
  drawTitle,
} from './pdfBlocks.js';
import { drawPhotos } from './pdfPhotos.js';
import { drawTable } from './pdfTable.js';

const TONES = {
  done: 'good',
  missed: 'bad',
  cancelled: 'muted',
  closed: 'muted',
  to_reschedule: 'warning',
  unfinished: 'warning',
  unrecorded: 'muted',
  open: 'muted',
};

const drawTotals = (pdf, { visits, extraJobs, checks }) => {
  const { t } = pdf;
  const { planned, done, missed } = visits.reduce(countVisit, emptyTally());
  const score = averageScore(checks);
  drawFigures(pdf, [
    { label: t('insights.visitsPlanned'), value: planned },
    { label: t('insights.visitsDone'), value: done, tone: 'good' },
    {
      label: t('insights.visitsMissed'),
      value: missed,
      tone: missed > 0 ? 'bad' : 'text',
    },
    { label: t('insights.extraWork'), value: extraJobs.length },
    {
      label: t('insights.averageScore'),
      value: score ?? '–',
      tone: score === null ? 'muted' : bandOf(score),
    },
  ]);
};

const drawLists = (pdf, { visits, extraJobs, checks, sectors }) => {
  const { t, locale } = pdf;
  const drawList = (title, items, columns, cellsOf) => {
    if (items.length === 0) return;
    drawSection(pdf, title);
    drawTable(pdf, {
      columns: [
        { title: t('fieldNames.date') },
        { title: t('fieldNames.sectorId'), flex: 1.6 },
        ...columns,
      ],
      rows: items.map(item => [
        formatDate(item.date, locale, 'weekdayShort'),
        getSectorName(
          sectors.find(({ id }) => id === item.sectorId),
          locale,
        ),
        ...cellsOf(item),
      ]),
    });
  };

  drawList(
    t('insights.checks'),
    checks,
    [{ title: t('insights.score'), flex: 2.4, variant: 'label' }],
    ({ score }) => [{ text: `${score} / 100`, tone: bandOf(score) }],
  );
  drawList(
    t('insights.extraWork'),
    extraJobs,
    [{ title: t('fieldNames.description'), flex: 2.4 }],
    ({ description }) => [description],
  );
  drawList(
    t('insights.visits'),
    visits,
    [
      { title: t('insights.slot'), flex: 1.2 },
      { title: t('fieldNames.status'), flex: 1.2, variant: 'label' },
    ],
    ({ start, end, outcome }) => [
      `${start}–${end}`,
      { text: t(`insights.outcomes.${outcome}`), tone: TONES[outcome] },
    ],
  );
};

const drawPictures = (pdf, { pictures, photoCount }) => {
  const { t, locale } = pdf;
  const captioned = pictures.map(({ bytes, owner: { date, title } }) => ({
    bytes,
    caption: `${formatDate(date, locale, 'dayShort')} · ${title ?? t('insights.check')}`,
  }));
  drawPhotos(pdf, captioned, { perRow: 3 });
  if (photoCount > pictures.length) {
    const counts = { shown: pictures.length, total: photoCount };
    drawParagraph(pdf, t('insights.latestPhotos', counts), {
      variant: 'small',
    });
  }
};

/** A period at one site, for its client. It names no cleaner, and gives no hours or reasons. */
export const sitePdf = (summary, reader) => {
  const { site, organization, from, to } = summary;
  const { locale } = reader;
  const period = [from, to]
    .map(day => formatDate(day, locale, 'full'))
    .join(' – ');
  const pdf = createPdf({
    title: `${site.name}, ${period}`,
    organizationName: organization.name,
    locale,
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
  if (!isManager(reader)) {
    drawParagraph(pdf, t('insights.oneTeamOnly'), { variant: 'small' });
  }
  drawLists(pdf, summary);
  drawPictures(pdf, summary);
  return pdf;
};
