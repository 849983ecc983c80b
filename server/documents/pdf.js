import { translatorFor } from '@tidyround/domain/translations/translator';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { INK, MARGINS, START, WIDTH } from './pdfStyle.js';
import { FONT_FILES, MISSING_MARK, writeText } from './pdfText.js';

const MARK_SIZE = 28;
const HEAD_TOP = 36;
const PAGE_NUMBER_WIDTH = 100;

const drawMark = doc => {
  doc
    .save()
    .translate(START, HEAD_TOP)
    .scale(MARK_SIZE / 96);
  doc.roundedRect(0, 0, 96, 96, 22).fill(INK.brand);
  doc
    .path('M46 22A26 26 0 1 0 73.7 52')
    .lineWidth(9)
    .lineCap('round')
    .stroke(INK.paper);
  doc
    .path('M67 12Q70 27 85 30Q70 33 67 48Q64 33 49 30Q64 27 67 12Z')
    .fill(INK.sparkle);
  doc.restore();
};

export const drawRule = ({ doc }, y, tone = 'border') =>
  doc.rect(START, y, WIDTH, 0.75).fill(INK[tone]);

const drawHead = pdf => {
  drawMark(pdf.doc);
  writeText(pdf, pdf.organizationName, {
    variant: 'section',
    tone: 'text',
    x: START + MARK_SIZE + 10,
    y: HEAD_TOP + 7,
    width: WIDTH - MARK_SIZE - 10,
    lines: 1,
  });
  drawRule(pdf, HEAD_TOP + MARK_SIZE + 10, 'brand');
};

const drawFoot = (pdf, page, pages) => {
  const { doc, t, title } = pdf;
  const y = doc.page.maxY() + 20;
  const line = { variant: 'small', y, lines: 1 };
  writeText(pdf, title, { ...line, width: WIDTH - PAGE_NUMBER_WIDTH });
  writeText(pdf, t('pdf.page', { page, pages }), { ...line, align: 'right' });
  if (pdf.hasMissingGlyphs) {
    const note = t('pdf.missingGlyphs', { mark: MISSING_MARK });
    writeText(pdf, note, { ...line, y: y + 12, tone: 'warning' });
  }
};

/**
 * An A4 document for the blocks to draw on. `title` names it in its foot and its
 * file. With the same `createdAt`, the same content gives the same bytes.
 */
export const createPdf = ({
  title,
  organizationName,
  locale,
  createdAt = Date.now(),
}) => {
  const doc = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    font: null,
    lang: locale,
    bufferPages: true,
    displayTitle: true,
    info: {
      Title: title,
      Author: organizationName,
      Creator: 'Tidyround',
      CreationDate: new Date(createdAt),
    },
  });
  Object.entries(FONT_FILES).forEach(font => doc.registerFont(...font));
  return { doc, t: translatorFor(locale), locale, title, organizationName };
};

/** Starts a new page unless this one has `height` points left. Gives where to draw. */
export const makeRoom = ({ doc }, height) => {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
  return doc.y;
};

const fileNameOf = title =>
  `${title.replace(/[\p{C}\s\\/:*?"<>|%]+/gu, ' ').trim()}.pdf`;

/** Adds each page's head and foot, and returns `{ fileName, content }`. */
export const finishPdf = async pdf => {
  const { doc } = pdf;
  const { count } = doc.bufferedPageRange();
  for (let page = 1; page <= count; page += 1) {
    doc.switchToPage(page - 1);
    drawHead(pdf);
    drawFoot(pdf, page, count);
  }
  doc.end();
  return { fileName: fileNameOf(pdf.title), content: await buffer(doc) };
};
