import { create as openFont } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { inVisualOrder } from './pdfDirection.js';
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

const prepare = ({ doc }, text, { variant = 'body', width = WIDTH, size }) => {
  const type = TYPE[variant];
  doc.font(type.font).fontSize(size ?? type.size);
  const fits = line => doc.widthOfString(`${line}\n`) < width;
  const shown = inVisualOrder(printable(text, type.font), fits);
  return [shown, { width, lineGap: LINE_GAP }];
};

const getLineHeight = ({ doc }) => doc.currentLineHeight(true) + LINE_GAP;

export const heightOfText = (pdf, text, options = {}) => {
  const { lines = Infinity } = options;
  const height = pdf.doc.heightOfString(...prepare(pdf, text, options));
  return Math.min(height, lines * getLineHeight(pdf));
};

/**
 * All text goes through here. It flows on from the last block, over pages, unless
 * given `x` and `y`. `variant` names a TYPE, and `lines` cuts it short with "…".
 */
export const writeText = (pdf, text, options = {}) => {
  const { doc } = pdf;
  const { x = START, y = doc.y, variant = 'body', align, lines } = options;
  const [shown, layout] = prepare(pdf, text, options);
  const limit = lines && {
    height: lines * getLineHeight(pdf),
    ellipsis: true,
  };
  pdf.hasMissingGlyphs ||= shown.includes(MISSING_MARK);
  doc
    .fillColor(INK[options.tone ?? TYPE[variant].tone ?? 'text'])
    .text(shown, x, y, { ...layout, align, ...limit });
};
