import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { drawEntry } from '../pdfBlocks.js';
import { drawPictureRows, loadPictures } from '../pdfPhotos.js';
import { drawTable } from '../pdfTable.js';
import {
  buildOutcomeCell,
  formatPresence,
  formatTimeSpan,
} from './workCells.js';

const MAX_AFTER_PHOTO_COUNT = 2;

const formatProgress = (
  { t, locale },
  { reportedAt, resolvedAt },
  timeZone,
) => {
  const getValues = instant => ({
    day: formatDate(dateAt(instant, timeZone), locale, 'dayShort'),
    time: timeAt(instant, timeZone),
  });
  return [
    t('clientReports.reportedAt', getValues(reportedAt)),
    resolvedAt
      ? t('clientReports.resolvedAt', getValues(resolvedAt))
      : t('clientReports.unresolved'),
  ].join(' · ');
};

const drawFixes = (pdf, fixes, timeZone) => {
  const { t, locale } = pdf;
  if (fixes.length === 0) return;
  drawTable(pdf, {
    columns: [
      { title: t('quality.rework') },
      { title: t('clientReports.actualTime') },
      { title: t('fieldNames.status') },
      { title: t('clientReports.presence'), flex: 1.3 },
    ],
    rows: fixes.map(fix => [
      formatDate(fix.date, locale, 'weekdayShort'),
      formatTimeSpan(pdf, fix, timeZone),
      buildOutcomeCell(pdf, fix),
      formatPresence(pdf, fix),
    ]),
  });
};

/** The photos that `drawComplaint` prints. */
export const listComplaintPhotos = ({ beforePhotos, afterPhotos }) => [
  ...beforePhotos,
  ...afterPhotos.slice(-MAX_AFTER_PHOTO_COUNT),
];

/** Draws a complaint from `loadClientComplaint`. `size` is that of its photos: 'thumb' or 'full'. */
export const drawComplaint = async (
  pdf,
  complaint,
  { photoStore, timeZone, size },
) => {
  const { t } = pdf;
  const pictures = await loadPictures(
    photoStore,
    listComplaintPhotos(complaint),
    size,
  );
  const addCaption = (picture, index) => ({
    ...picture,
    caption:
      index < complaint.beforePhotos.length
        ? t('clientReports.before')
        : t('clientReports.after'),
  });

  drawEntry(pdf, {
    title: complaint.subject,
    subtitle: formatProgress(pdf, complaint, timeZone),
    text: complaint.description,
  });
  drawFixes(pdf, complaint.fixes, timeZone);
  drawPictureRows(pdf, pictures.map(addCaption), size === 'full' ? 2 : 3);
};
