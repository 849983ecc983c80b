import { checks, requireNotVoided } from '@tidyround/domain/quality/checks';
import {
  TOP_RATING,
  bandOf,
  bandOfItem,
} from '@tidyround/domain/quality/score';
import { isEditedSinceSigning } from '@tidyround/domain/quality/signedVersion';
import { Refusal } from '@tidyround/domain/records/refusal';
import { isShared } from '@tidyround/domain/sharing/content';
import { getSectorName } from '@tidyround/domain/sites/sectorNames';
import { dateAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { drawFollowUp, loadFollowUp } from './checkFollowUp.js';
import { drawEditedNotice, drawSignature } from './checkSignature.js';
import { loadLetterhead } from './letterhead.js';
import { createPdf, finishPdf } from './pdf.js';
import {
  drawFacts,
  drawFigures,
  drawInternalNotice,
  drawParagraph,
  drawSection,
  drawTitle,
} from './pdfBlocks.js';
import { drawPhotos, loadPictures } from './pdfPhotos.js';
import { drawTable } from './pdfTable.js';

const loadCheckDetails = async (reader, id, { actor, now }) => {
  const { getRecord, getRecords } = reader;
  const storedCheck = await getRecord('quality-checks', id);
  if (!storedCheck) throw new Refusal('not_found');
  const check = checks.present(storedCheck, { actor });
  requireNotVoided(check);
  const earlier = await getRecord('quality-checks', check.recheckOf);
  const photosById = await getRecords('photos', check.photoIds);
  const isForClient = isShared(check);
  const isPrintable = record =>
    isForClient ? isShared(record) : !record.voided;
  const loadName = async userId =>
    isForClient ? null : (await getRecord('users', userId)).displayName;
  return {
    check,
    isForClient,
    earlier: earlier && isPrintable(earlier) ? earlier : undefined,
    followUp: await loadFollowUp(reader, check, { isPrintable, now }),
    // A check that moved to another site was signed by another client.
    showsSignature:
      Boolean(check.signature) &&
      (!isForClient || check.signature.version.siteId === check.siteId),
    letterhead: await loadLetterhead(reader, check.orgId),
    agentName: await loadName(check.agentId),
    inspectorName: await loadName(check.inspectorId),
    site: await getRecord('sites', check.siteId),
    sector: await getRecord('sectors', check.sectorId),
    photos: check.photoIds.map(photoId => photosById.get(photoId)),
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

const buildCheckPdf = (details, pictures, { actor: { locale }, timeZone }) => {
  const { check, site, sector } = details;
  const t = translatorFor(locale);
  const formatDay = date => formatDate(date, locale, 'full');
  const editedAt = check.history.at(-1)?.at;
  const kind = t('quality.check');
  const pdf = createPdf({
    title: `${kind} – ${site.name} – ${formatDay(check.date)}`,
    ...details.letterhead,
    locale,
  });

  if (!details.isForClient) drawInternalNotice(pdf);
  drawTitle(pdf, { kind, title: site.name, subtitle: site.addressText });
  if (details.showsSignature && isEditedSinceSigning(check))
    drawEditedNotice(pdf);
  drawScore(pdf, check, details.earlier);
  drawFacts(pdf, [
    [t('fieldNames.sectorId'), getSectorName(sector, locale)],
    [t('fieldNames.date'), formatDay(check.date)],
    [t('fieldNames.agentId'), details.agentName],
    [t('quality.inspector'), details.inspectorName],
    [t('pdf.client'), site.clientName],
    [
      t('quality.lastEdited'),
      editedAt && formatDay(dateAt(editedAt, timeZone)),
    ],
  ]);
  if (check.comment) {
    drawSection(pdf, t('quality.comment'));
    drawParagraph(pdf, check.comment);
  }
  drawItems(pdf, check.items);
  drawFollowUp(pdf, details.followUp, timeZone);
  if (details.showsSignature) drawSignature(pdf, check, timeZone);
  drawPhotos(pdf, pictures, { perRow: 3 });
  return pdf;
};

export default async ({ store, clock, photoStore }, { caller, params }) => {
  const details = await store.read(caller, reader =>
    loadCheckDetails(reader, params.id, {
      actor: caller.actor,
      now: clock.now(),
    }),
  );
  const pictures = await loadPictures(photoStore, details.photos);
  return finishPdf(buildCheckPdf(details, pictures, caller));
};
