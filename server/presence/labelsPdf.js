import {
  buildLabelText,
  formatCode,
} from '@tidyround/domain/presence/codeFormat';
import { refuseFields } from '@tidyround/domain/records/refusal';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { createPdf, finishPdf, makeRoom } from '../documents/pdf.js';
import { columnOf, drawCutLine } from '../documents/pdfBlocks.js';
import { drawQrCode } from '../documents/pdfQrCode.js';
import { GAP } from '../documents/pdfStyle.js';
import { writeText } from '../documents/pdfText.js';
import { splitIntoChunks } from '../limits/chunks.js';

const LABELS_PER_ROW = 3;
const LABEL_HEIGHT = 216;
const PADDING = 10;
const QR_SIZE = 120;

// Runs as the database's owner, because no user's reads include codes.
const loadLabels = async (pool, orgId, siteIds) => {
  const { rows } = await pool.query(
    `select s.id as "siteId", s.name as "siteName", c.code, o.name as "organizationName"
     from site_codes c
     join sites s on (s.org_id, s.id) = (c.org_id, c.site_id)
     join organizations o on o.id = c.org_id
     where c.org_id = $1 and c.replaced_at is null
       and case when $2::uuid[] is null then s.active else s.id = any ($2) end
     order by lower(s.name), s.id`,
    [orgId, siteIds],
  );
  return rows;
};

const drawLabel = (pdf, label, { x, y, width }) => {
  const textBox = {
    x: x + PADDING,
    width: width - 2 * PADDING,
    align: 'center',
  };
  drawCutLine(pdf, { x, y, width, height: LABEL_HEIGHT });
  writeText(pdf, label.organizationName, {
    ...textBox,
    y: y + PADDING,
    variant: 'caption',
    tone: 'brand',
    lines: 1,
  });
  writeText(pdf, label.siteName, {
    ...textBox,
    y: y + 23,
    variant: 'label',
    lines: 2,
  });
  drawQrCode(pdf, buildLabelText(label), {
    x: x + (width - QR_SIZE) / 2,
    y: y + 48,
    size: QR_SIZE,
  });
  writeText(pdf, formatCode(label.code), {
    ...textBox,
    y: y + 166,
    variant: 'label',
    size: 12,
    lines: 1,
  });
  writeText(pdf, pdf.t('presence.labels.howTo'), {
    ...textBox,
    y: y + 185,
    variant: 'small',
    lines: 2,
  });
};

/** Draws the labels of `query.siteIds`, or else of every active site that has a code. */
export default async ({ pool }, { caller: { actor }, query: { siteIds } }) => {
  const labels = await loadLabels(pool, actor.orgId, siteIds);
  refuseFields({
    siteIds: labels.length < (siteIds?.length ?? 1) && 'no_site_code',
  });

  const pdf = createPdf({
    title: translatorFor(actor.locale)('presence.labels.title'),
    organizationName: labels[0].organizationName,
    locale: actor.locale,
  });
  for (const row of splitIntoChunks(labels, LABELS_PER_ROW)) {
    const y = makeRoom(pdf, LABEL_HEIGHT);
    row.forEach((label, index) =>
      drawLabel(pdf, label, { ...columnOf(index, LABELS_PER_ROW), y }),
    );
    pdf.doc.y = y + LABEL_HEIGHT + GAP;
  }
  return finishPdf(pdf);
};
