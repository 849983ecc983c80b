import { Refusal } from '@tidyround/domain/records/refusal';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { Router } from 'express';
import { createPdf, sendPdf } from './pdf.js';
import {
  drawFacts,
  drawParagraph,
  drawSection,
  drawTitle,
} from './pdfBlocks.js';
import { drawPhotos, loadPictures } from './pdfPhotos.js';

const gather = (records, id) => {
  const report = records.get('reports', id);
  if (!report) throw new Refusal('not_found');
  const intervention = records.get('interventions', report.interventionId);
  return {
    report,
    organization: records.get('organizations', report.orgId),
    author: records.get('users', report.authorId),
    site: records.get('sites', intervention?.siteId),
    sector: records.get('sectors', intervention?.sectorId),
    photos: report.photoIds.map(photoId => records.get('photos', photoId)),
  };
};

const layOut = (found, pictures, { actor: { locale }, timeZone }) => {
  const { report, organization, author, site, sector } = found;
  const t = translatorFor(locale);
  const day = formatDate(dateAt(report.createdAt, timeZone), locale, 'full');
  const pdf = createPdf({
    title: `${t('reports.report')} – ${report.title}`,
    organizationName: organization.name,
    locale,
  });

  drawTitle(pdf, { kind: t('reports.report'), title: report.title });
  drawFacts(pdf, [
    [t('reports.author'), author.displayName],
    [t('fieldNames.date'), `${day}, ${timeAt(report.createdAt, timeZone)}`],
    [t('fieldNames.siteId'), site?.name],
    [t('fieldNames.sectorId'), sector?.name],
    [t('pdf.address'), site?.addressText],
    [t('pdf.client'), site?.clientName],
  ]);
  if (report.body) {
    drawSection(pdf, t('fieldNames.body'));
    drawParagraph(pdf, report.body);
  }
  drawPhotos(pdf, pictures, { perRow: Math.min(pictures.length, 2) });
  return pdf;
};

export const reportPdfRoute = ({ store, photoStore }) =>
  Router().get('/reports/:id/pdf', async ({ caller, params }, res) => {
    const found = await store.read(caller, ({ records, decide }) =>
      decide(() => gather(records, params.id.toLowerCase())),
    );
    const pictures = await loadPictures(photoStore, found.photos);
    await sendPdf(res, layOut(found, pictures, caller));
  });
