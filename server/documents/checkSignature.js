import { TOP_RATING } from '@tidyround/domain/quality/score';
import { fitPath } from '@tidyround/domain/quality/signaturePath';
import { isEditedSinceSigning } from '@tidyround/domain/quality/signedVersion';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { makeRoom } from './pdf.js';
import { drawParagraph, drawSection } from './pdfBlocks.js';
import { GAP, INK, START } from './pdfStyle.js';
import { drawTable } from './pdfTable.js';
import { writeText } from './pdfText.js';

const INK_WIDTH = 190;
const INK_HEIGHT = 60;

const drawInk = (pdf, path) => {
  const y = makeRoom(pdf, INK_HEIGHT);
  const box = { x: START, y, width: INK_WIDTH, height: INK_HEIGHT };
  pdf.doc
    .save()
    .path(fitPath(path, box))
    .lineWidth(1.2)
    .lineCap('round')
    .lineJoin('round')
    .stroke(INK.text)
    .restore();
  pdf.doc.y = y + INK_HEIGHT + GAP;
};

export const drawEditedNotice = pdf =>
  drawParagraph(pdf, pdf.t('signatures.editedSince'), {
    variant: 'label',
    tone: 'warning',
  });

// Ratings only: a lead may have removed a remark because it was private.
const drawSignedVersion = (pdf, { score, items }) => {
  const { t } = pdf;
  drawEditedNotice(pdf);
  drawTable(pdf, {
    columns: [
      { title: t('signatures.signedVersion'), flex: 3 },
      { title: t('quality.rating'), flex: 4.5 },
    ],
    rows: [
      ...items.map(({ label, rating }) => [label, `${rating} / ${TOP_RATING}`]),
      [t('quality.score'), `${score} / 100`].map(text => ({
        text,
        variant: 'label',
      })),
    ],
  });
};

/** Draws the client's signature of `check`, or their refusal. */
export const drawSignature = (pdf, check, timeZone) => {
  const { t, locale } = pdf;
  const { name, path, at, version } = check.signature;
  const day = formatDate(dateAt(at, timeZone), locale, 'full');
  const status = path ? t('signatures.signed') : t('signatures.declined');

  drawSection(pdf, t('fieldNames.signature'), 2 * INK_HEIGHT);
  if (path) drawInk(pdf, path);
  writeText(pdf, name, { variant: 'label' });
  drawParagraph(pdf, `${status} · ${day}, ${timeAt(at, timeZone)}`, {
    variant: 'small',
  });
  if (isEditedSinceSigning(check)) drawSignedVersion(pdf, version);
};
