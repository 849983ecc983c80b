import { create as openFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import {
  hasRtlScript,
  isRtlLocale,
  layOutBidiText,
  toFontkitOrder,
  truncateLine,
} from './pdfDirection.js';
import { INK, START, TYPE, WIDTH } from './pdfStyle.js';

const { resolve } = createRequire(import.meta.url);

const FIRST_LIGATURE_CODE_POINT = 0xfb00;

// fontkit keeps a glyph with the characters of its first use. An "e" that one PDF
// embedded only as a part of "é" would have none, and be unsearchable in later PDFs.
const loadFont = name => {
  const font = openFont(
    readFileSync(resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`)),
  );
  font.characterSet
    .filter(codePoint => codePoint < FIRST_LIGATURE_CODE_POINT)
    .forEach(codePoint => font.glyphForCodePoint(codePoint));
  return font;
};

/** Shared by all PDFs, because parsing them takes longer than drawing a page. */
export const FONTS = {
  regular: loadFont('DejaVuSans'),
  bold: loadFont('DejaVuSans-Bold'),
};

export const MISSING_MARK = '\uFFFD';

const LINE_GAP = 2.5;

// A character that the font lacks would otherwise vanish without a sign.
const printable = (text, font) =>
  String(text ?? '')
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/\t/g, ' ')
    .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
    .replace(/[^\n -~]/gu, character =>
      FONTS[font].hasGlyphForCodePoint(character.codePointAt(0))
        ? character
        : MISSING_MARK,
    );

// With `features`, pdfkit shapes a run whole rather than word by word.
const RUN_OPTIONS = { lineBreak: false, features: {} };

const MIRRORED_ALIGNMENTS = { left: 'right', center: 'center', right: 'left' };
const INDENT_RATIOS = { left: 0, center: 0.5, right: 1 };

/** Selects the font. Returns the printable `text`, and its `bidiLines` if it needs reordering. */
const prepareText = (pdf, input, options) => {
  const {
    variant = 'body',
    width = WIDTH,
    size,
    locale = pdf.locale,
  } = options;
  const { lines: maxLineCount = Infinity } = options;
  const type = TYPE[variant];
  pdf.doc.font(type.font).fontSize(size ?? type.size);
  const text = printable(input, type.font);
  if (!hasRtlScript(text)) return { text, width };

  const fits = line => pdf.doc.widthOfString(line) <= width;
  const allLines = layOutBidiText(text, { locale, fits });
  const bidiLines = allLines.slice(0, maxLineCount);
  if (allLines.length > maxLineCount) {
    bidiLines.push(truncateLine(bidiLines.pop(), fits));
  }
  return { text, width, bidiLines };
};

const getLineHeight = ({ doc }) => doc.currentLineHeight(true) + LINE_GAP;

export const measureTextHeight = (pdf, input, options = {}) => {
  const { lines = Infinity } = options;
  const { text, width, bidiLines } = prepareText(pdf, input, options);
  if (bidiLines) return bidiLines.length * getLineHeight(pdf);
  const height = pdf.doc.heightOfString(text, { width, lineGap: LINE_GAP });
  return Math.min(height, lines * getLineHeight(pdf));
};

const drawBidiLine = (pdf, line, { x, width, align }) => {
  const { doc } = pdf;
  const { y } = doc;
  const runs = line.runs.map(toFontkitOrder);
  const runWidths = runs.map(run => doc.widthOfString(run, RUN_OPTIONS));
  const freeWidth = runWidths.reduce((free, each) => free - each, width);
  let runX = x + freeWidth * INDENT_RATIOS[align];
  runs.forEach((run, index) => {
    doc.text(run, runX, y, RUN_OPTIONS);
    runX += runWidths[index];
  });
  doc.y = y + getLineHeight(pdf);
};

/**
 * All text goes through here. It flows on from the last block, over pages, unless
 * given `x` and `y`. `variant` names a TYPE, and `lines` cuts it short with "…".
 * `align` is mirrored if `locale`, by default the document's, is right-to-left.
 */
export const writeText = (pdf, input, options = {}) => {
  const { doc } = pdf;
  const { x = START, y = doc.y, variant = 'body', lines } = options;
  const { locale = pdf.locale, align: ltrAlign = 'left' } = options;
  const align = isRtlLocale(locale) ? MIRRORED_ALIGNMENTS[ltrAlign] : ltrAlign;
  const { text, width, bidiLines } = prepareText(pdf, input, options);
  const color = INK[options.tone ?? TYPE[variant].tone ?? 'text'];
  pdf.hasMissingGlyphs ||= text.includes(MISSING_MARK);
  doc.fillColor(color);

  if (!bidiLines) {
    const limit = lines && {
      height: lines * getLineHeight(pdf),
      ellipsis: true,
    };
    doc.text(text, x, y, { width, lineGap: LINE_GAP, align, ...limit });
    return;
  }
  doc.y = y;
  for (const line of bidiLines) {
    if (!lines && doc.y + doc.currentLineHeight(true) > doc.page.maxY()) {
      doc.addPage().fillColor(color);
    }
    // Wrapped Arabic starts at the right edge in a document of any language.
    const isRtlBlock = line.isRtl && bidiLines.length > 1 && !options.align;
    drawBidiLine(pdf, line, { x, width, align: isRtlBlock ? 'right' : align });
  }
};
