import { translatorFor } from '@tidyround/domain/translations/translator';
import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { sanitizeFileName } from './fileNames.js';
import { mirrorBox } from './pdfDirection.js';
import { GAP, INK, MARGINS, START, WIDTH } from './pdfStyle.js';
import {
  FONTS,
  MISSING_MARK,
  measureTextHeight,
  writeText,
} from './pdfText.js';

const HEAD_TOP = 32;
const HEAD_HEIGHT = 34;
const MAX_LOGO_WIDTH = 130;
const PAGE_NUMBER_WIDTH = 100;

export const drawRule = ({ doc }, y, tone = 'border') =>
  doc.rect(START, y, WIDTH, 0.75).fill(INK[tone]);

/** Returns the width that the logo takes from the head. */
const drawLogo = ({ doc, logoImage }) => {
  if (!logoImage) return 0;
  const aspectRatio = logoImage.width / logoImage.height;
  const width = Math.min(MAX_LOGO_WIDTH, HEAD_HEIGHT * aspectRatio);
  doc.image(logoImage, START, HEAD_TOP, {
    fit: [width, HEAD_HEIGHT],
    valign: 'center',
  });
  return width + GAP;
};

const drawHead = pdf => {
  const indent = drawLogo(pdf);
  const style = {
    variant: 'section',
    tone: 'text',
    width: WIDTH - indent,
    lines: 2,
  };
  const height = measureTextHeight(pdf, pdf.organizationName, style);
  writeText(pdf, pdf.organizationName, {
    ...style,
    x: START + indent,
    y: HEAD_TOP + (HEAD_HEIGHT - height) / 2,
  });
  drawRule(pdf, HEAD_TOP + HEAD_HEIGHT + 8, 'brand');
};

const drawFoot = (pdf, page, pages) => {
  const { doc, t, title } = pdf;
  const y = doc.page.maxY() + 20;
  const line = { variant: 'small', y, lines: 1 };
  const titleBox = { x: START, width: WIDTH - PAGE_NUMBER_WIDTH };
  writeText(pdf, title, { ...line, ...mirrorBox(pdf, titleBox) });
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
  logo,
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
  Object.entries(FONTS).forEach(font => doc.registerFont(...font));
  return {
    doc,
    t: translatorFor(locale),
    locale,
    title,
    organizationName,
    // Opened once, so that every page shares one copy.
    logoImage: logo && doc.openImage(logo),
  };
};

/** Starts a new page unless this one has `height` points left. Gives where to draw. */
export const makeRoom = ({ doc }, height) => {
  if (doc.y + height > doc.page.maxY()) doc.addPage();
  return doc.y;
};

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
  return {
    fileName: `${sanitizeFileName(pdf.title)}.pdf`,
    content: await buffer(doc),
  };
};
