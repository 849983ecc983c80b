import { formatSlipCode } from '@tidyround/domain/people/slipCode';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { splitIntoChunks } from '../limits/chunks.js';
import { createPdf, finishPdf, makeRoom } from './pdf.js';
import { columnOf, drawCutLine, drawPanel } from './pdfBlocks.js';
import { isRtlLocale } from './pdfDirection.js';
import { drawQrCode } from './pdfQrCode.js';
import { GAP, TYPE } from './pdfStyle.js';
import { writeText } from './pdfText.js';

const PER_ROW = 2;
const HEIGHT = 220;
const QR_SIZE = 84;
const PADDING = 14;
const MAX_VALUE_SIZE = 13;
const MIN_VALUE_SIZE = 5;

// Credentials are never truncated: the font shrinks until `value` fits `width`.
const getValueFontSize = ({ doc }, value, width) => {
  const widthPerPoint = doc
    .font(TYPE.label.font)
    .fontSize(1)
    .widthOfString(`${value} `);
  return Math.max(
    MIN_VALUE_SIZE,
    Math.min(MAX_VALUE_SIZE, width / widthPerPoint),
  );
};

const drawSlip = (pdf, slip, { x, y, width }) => {
  const locale = slip.locale ?? pdf.locale;
  const t = translatorFor(locale);
  const isRtl = isRtlLocale(locale);
  const inside = { x: x + PADDING, width: width - 2 * PADDING, locale };
  const qrX = isRtl ? x + PADDING / 2 : x + width - QR_SIZE - PADDING / 2;
  const qrIndent = QR_SIZE - PADDING / 2;
  const besideQr = {
    x: inside.x + (isRtl ? qrIndent : 0),
    width: inside.width - qrIndent,
    locale,
  };
  const inPanel = { x: inside.x + GAP, width: inside.width - 2 * GAP, locale };

  drawCutLine(pdf, { x, y, width, height: HEIGHT });
  writeText(pdf, `Tidyround · ${pdf.organizationName}`, {
    ...besideQr,
    y: y + PADDING,
    variant: 'caption',
    tone: 'brand',
    lines: 2,
  });
  writeText(pdf, slip.displayName, {
    ...besideQr,
    y: y + 42,
    variant: 'section',
    tone: 'text',
    lines: 2,
  });
  drawQrCode(pdf, formatSlipCode(slip), {
    x: qrX,
    y: y + 3,
    size: QR_SIZE,
    // Larger modules matter more than error correction on a slip that is used once.
    ecc: 'low',
  });
  drawPanel(pdf, { ...inside, y: y + 87, height: 96 });
  [
    // Browsers and the phone app both default to HTTPS.
    [t('slips.address'), slip.address.replace(/^https:\/\//, '')],
    [t('slips.login'), slip.login],
    [t('slips.password'), slip.temporaryPassword],
  ].forEach(([label, value], index) => {
    const top = y + 93 + index * 29;
    writeText(pdf, label, { ...inPanel, y: top, variant: 'small' });
    writeText(pdf, value, {
      ...inPanel,
      y: top + 9,
      variant: 'label',
      size: getValueFontSize(pdf, value, inPanel.width),
    });
  });
  writeText(pdf, t('slips.howTo'), {
    ...inside,
    y: y + 188,
    variant: 'small',
    lines: 2,
  });
};

/** Lays out the slips that the manager was just given: the server keeps no readable password. */
export default async ({ store }, { caller, slips, address }) => {
  const { actor } = caller;
  const organization = await store.read(caller, ({ getRecord }) =>
    getRecord('organizations', actor.orgId),
  );
  const pdf = createPdf({
    title: translatorFor(actor.locale)('slips.title', {
      count: slips.length,
    }),
    organizationName: organization.name,
    locale: actor.locale,
  });

  for (const row of splitIntoChunks(slips, PER_ROW)) {
    const y = makeRoom(pdf, HEIGHT);
    row.forEach((slip, index) =>
      drawSlip(pdf, { ...slip, address }, { ...columnOf(index, PER_ROW), y }),
    );
    pdf.doc.y = y + HEIGHT + GAP;
  }
  return finishPdf(pdf);
};
