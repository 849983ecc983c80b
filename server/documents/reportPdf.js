import { Refusal } from '@tidyround/domain/records/refusal';
import { isShared } from '@tidyround/domain/sharing/content';
import { getSectorName } from '@tidyround/domain/sites/sectorNames';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { loadLetterhead } from './letterhead.js';
import { createPdf, finishPdf } from './pdf.js';
import {
  drawFacts,
  drawInternalNotice,
  drawParagraph,
  drawSection,
  drawTitle,
} from './pdfBlocks.js';
import { drawPhotos, loadPictures } from './pdfPhotos.js';

const loadReportDetails = async (reader, id) => {
  const { getRecord, getRecords } = reader;
  const report = await getRecord('reports', id);
  if (!report) throw new Refusal('not_found');
  const intervention = await getRecord('interventions', report.interventionId);
  const photosById = await getRecords('photos', report.photoIds);
  return {
    report,
    letterhead: await loadLetterhead(reader, report.orgId),
    author: await getRecord('users', report.authorId),
    site: await getRecord('sites', intervention?.siteId ?? report.siteId),
    sector: await getRecord('sectors', intervention?.sectorId),
    photos: report.photoIds.map(photoId => photosById.get(photoId)),
  };
};

const buildReportPdf = (details, pictures, { actor: { locale }, timeZone }) => {
  const { report, letterhead, author, site, sector } = details;
  const t = translatorFor(locale);
  const day = formatDate(dateAt(report.createdAt, timeZone), locale, 'full');
  const pdf = createPdf({
    title: `${t('reports.report')} – ${report.title}`,
    ...letterhead,
    locale,
  });

  const isInternal = !isShared(report);
  if (isInternal) drawInternalNotice(pdf);
  drawTitle(pdf, { kind: t('reports.report'), title: report.title });
  const editedAt = report.history.at(-1)?.at;
  drawFacts(pdf, [
    [t('reports.author'), isInternal && author.displayName],
    [t('fieldNames.date'), `${day}, ${timeAt(report.createdAt, timeZone)}`],
    [t('fieldNames.siteId'), site?.name],
    [t('fieldNames.sectorId'), sector && getSectorName(sector, locale)],
    [t('pdf.address'), site?.addressText],
    [t('pdf.client'), site?.clientName],
    [
      t('quality.lastEdited'),
      editedAt && formatDate(dateAt(editedAt, timeZone), locale, 'full'),
    ],
  ]);
  if (report.body) {
    drawSection(pdf, t('fieldNames.body'));
    drawParagraph(pdf, report.body);
  }
  drawPhotos(pdf, pictures, { perRow: Math.min(pictures.length, 2) });
  return pdf;
};

export default async ({ store, photoStore }, { caller, params }) => {
  const details = await store.read(caller, reader =>
    loadReportDetails(reader, params.id),
  );
  const pictures = await loadPictures(photoStore, details.photos);
  return finishPdf(buildReportPdf(details, pictures, caller));
};
