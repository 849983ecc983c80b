import { splitIntoChunks } from '../limits/chunks.js';
import { makeRoom } from './pdf.js';
import { mirrorBox } from './pdfDirection.js';
import { GAP, INK, START, WIDTH } from './pdfStyle.js';
import { measureTextHeight, writeText } from './pdfText.js';

const PADDING = 12;
const FIGURE_HEIGHT = 66;
const MIN_ENTRY_HEIGHT = 50;

/** Shares the page's width between `count` columns. Gives the place of one. */
export const columnOf = (index, count) => {
  const width = (WIDTH - GAP * (count - 1)) / count;
  return { x: START + index * (width + GAP), width };
};

export const drawPanel = ({ doc }, { x = START, y, width = WIDTH, height }) =>
  doc.roundedRect(x, y, width, height, 6).fill(INK.panel);

/** A dashed outline along which a label or a slip is cut out. */
export const drawCutLine = ({ doc }, { x, y, width, height }) =>
  doc
    .save()
    .roundedRect(x, y, width, height, 6)
    .dash(3)
    .lineWidth(0.5)
    .stroke(INK.muted)
    .restore();

/** `kind` says what the document is, in small capitals above its title. `lines` limits each text. */
export const drawTitle = (pdf, { kind, title, subtitle, lines }) => {
  writeText(pdf, kind.toUpperCase(), { variant: 'caption', tone: 'brand' });
  pdf.doc.y += 2;
  writeText(pdf, title, { variant: 'title', lines });
  if (subtitle) writeText(pdf, subtitle, { tone: 'muted', lines });
  pdf.doc.y += GAP;
};

/** A heading, which moves to the next page unless `keepWith` points fit under it. */
export const drawSection = (pdf, title, keepWith = 60) => {
  pdf.doc.y += GAP;
  makeRoom(pdf, 24 + keepWith);
  writeText(pdf, title, { variant: 'section' });
  pdf.doc.y += 4;
};

export const drawParagraph = (pdf, text, options) => {
  writeText(pdf, text, options);
  pdf.doc.y += GAP;
};

/** A titled paragraph in a list. `text` may be empty. */
export const drawEntry = (pdf, { title, subtitle, text }) => {
  makeRoom(pdf, MIN_ENTRY_HEIGHT);
  writeText(pdf, title, { variant: 'label' });
  writeText(pdf, subtitle, { variant: 'small' });
  if (text) writeText(pdf, text);
  pdf.doc.y += GAP;
};

/** Marks the PDF of a record that is not shared with the client. */
export const drawInternalNotice = pdf =>
  drawParagraph(pdf, pdf.t('clientReports.internal'), {
    variant: 'caption',
    tone: 'warning',
  });

/** `[label, value]` pairs, two to a row on a grey panel. Empty values are left out. */
export const drawFacts = (pdf, facts, { lines } = {}) => {
  const width = WIDTH / 2 - 2 * PADDING;
  const value = { variant: 'label', width, lines };
  const rows = splitIntoChunks(
    facts.filter(([, text]) => text),
    2,
  );
  const heights = rows.map(
    row =>
      20 +
      Math.max(...row.map(([, text]) => measureTextHeight(pdf, text, value))),
  );
  const height = heights.reduce((sum, each) => sum + each, PADDING + 2);
  const top = makeRoom(pdf, height);
  drawPanel(pdf, { y: top, height });

  let y = top + PADDING;
  rows.forEach((row, index) => {
    row.forEach(([label, text], column) => {
      const { x } = mirrorBox(pdf, {
        x: START + PADDING + (column * WIDTH) / 2,
        width,
      });
      writeText(pdf, label, { variant: 'small', x, y, width, lines: 1 });
      writeText(pdf, text, { ...value, x, y: y + 12 });
    });
    y += heights[index];
  });
  pdf.doc.y = top + height + GAP;
};

/** A row of up to five `{ label, value, tone }` tiles. */
export const drawFigures = (pdf, figures) => {
  const y = makeRoom(pdf, FIGURE_HEIGHT);
  figures.forEach(({ label, value, tone }, index) => {
    const { x, width } = mirrorBox(pdf, columnOf(index, figures.length));
    const inside = { x: x + GAP, width: width - 2 * GAP };
    drawPanel(pdf, { x, y, width, height: FIGURE_HEIGHT });
    writeText(pdf, value, { ...inside, variant: 'figure', tone, y: y + GAP });
    writeText(pdf, label, { ...inside, variant: 'small', y: y + 36, lines: 2 });
  });
  pdf.doc.y = y + FIGURE_HEIGHT + GAP;
};
