import {
  TOP_RATING,
  bandOf,
  bandOfItem,
} from '@tidyround/domain/quality/score';
import { Refusal } from '@tidyround/domain/records/refusal';
import { dateAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { Router } from 'express';
import { createPdf, sendPdf } from './pdf.js';
import {
  drawFacts,
  drawFigures,
  drawParagraph,
  drawSection,
  drawTitle,
} from './pdfBlocks.js';
import { drawPhotos, loadPictures } from './pdfPhotos.js';
import { drawTable } from './pdfTable.js';

const gather = (records, id) => {
  const check = records.get('quality-checks', id);
  if (!check) throw new Refusal('not_found');
  return {
    check,
    earlier: records.get('quality-checks', check.recheckOf),
    organization: records.get('organizations', check.orgId),
    agent: records.get('users', check.agentId),
    inspector: records.get('users', check.inspectorId),
    site: records.get('sites', check.siteId),
    sector: records.get('sectors', check.sectorId),
    photos: check.photoIds.map(photoId => records.get('photos', photoId)),
  };
};

const drawScore = (pdf, { score, items }, earlier) => {
  const { t, locale } = pdf;
  const band = bandOf(score);
  const good = items.filter(item => bandOfItem(item) === 'good');
  const figures = [
    {
      label: `${t('quality.score')} · ${t(`quality.bands.${band}`)}`,
      value: `${score} / 100`,
      tone: band,
    },
    {
      label: t('quality.itemsUpToStandard'),
      value: `${good.length} / ${items.length}`,
    },
    earlier && {
      label: t('quality.checkOf', {
        day: formatDate(earlier.date, locale, 'full'),
      }),
      value: `${earlier.score} / 100`,
      tone: 'muted',
    },
  ];
  drawFigures(pdf, figures.filter(Boolean));
};

const drawItems = (pdf, items) => {
  const { t } = pdf;
  drawSection(pdf, t('fieldNames.items'));
  drawTable(pdf, {
    columns: [
      { title: t('quality.item'), flex: 3 },
      { title: t('quality.rating') },
      { title: t('quality.remark'), flex: 3.5 },
    ],
    rows: items.map(item => [
      item.label,
      {
        text: `${item.rating} / ${TOP_RATING}`,
        tone: bandOfItem(item),
        variant: 'label',
      },
      item.note,
    ]),
  });
};

const layOut = (found, pictures, { actor: { locale }, timeZone }) => {
  const { check, site, sector } = found;
  const t = translatorFor(locale);
  const day = date => formatDate(date, locale, 'full');
  const editedAt = check.history.at(-1)?.at;
  const kind = t('quality.check');
  const pdf = createPdf({
    title: `${kind} – ${site.name} – ${day(check.date)}`,
    organizationName: found.organization.name,
    locale,
  });

  drawTitle(pdf, { kind, title: site.name, subtitle: site.addressText });
  drawScore(pdf, check, found.earlier);
  drawFacts(pdf, [
    [t('fieldNames.sectorId'), sector.name],
    [t('fieldNames.date'), day(check.date)],
    [t('fieldNames.agentId'), found.agent.displayName],
    [t('quality.inspector'), found.inspector.displayName],
    [t('pdf.client'), site.clientName],
    [t('quality.lastEdited'), editedAt && day(dateAt(editedAt, timeZone))],
  ]);
  if (check.comment) {
    drawSection(pdf, t('quality.comment'));
    drawParagraph(pdf, check.comment);
  }
  drawItems(pdf, check.items);
  drawPhotos(pdf, pictures, { perRow: 3 });
  return pdf;
};

export const checkPdfRoute = ({ store, photoStore }) =>
  Router().get('/quality-checks/:id/pdf', async ({ caller, params }, res) => {
    const found = await store.read(caller, ({ records, decide }) =>
      decide(() => gather(records, params.id.toLowerCase())),
    );
    const pictures = await loadPictures(photoStore, found.photos);
    await sendPdf(res, layOut(found, pictures, caller));
  });
