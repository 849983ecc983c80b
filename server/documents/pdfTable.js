import { drawRule, makeRoom } from './pdf.js';
import { drawPanel } from './pdfBlocks.js';
import { mirrorBox } from './pdfDirection.js';
import { GAP, START, WIDTH } from './pdfStyle.js';
import { measureTextHeight, writeText } from './pdfText.js';

const PADDING = 6;
const HEAD_HEIGHT = 22;

const layOutColumns = (columns, padding) => {
  const unit = WIDTH / columns.reduce((sum, { flex = 1 }) => sum + flex, 0);
  let next = START;
  return columns.map(({ flex = 1, ...column }) => {
    const x = next + padding;
    next += flex * unit;
    return { ...column, x, width: flex * unit - 2 * padding };
  });
};

const drawHead = (pdf, columns) => {
  const { y } = pdf.doc;
  drawPanel(pdf, { y, height: HEAD_HEIGHT });
  for (const { title, ...column } of columns) {
    const line = { variant: 'caption', y: y + PADDING, lines: 1 };
    writeText(pdf, title, { ...column, ...line });
  }
  pdf.doc.y = y + HEAD_HEIGHT;
};

// Line breaks could make a row taller than a page.
const buildCell = (content, column) => {
  const cell = content?.text === undefined ? { text: content } : content;
  const text = String(cell.text ?? '').replace(/\s*[\r\n]\s*/g, ' ');
  return { ...column, ...cell, text };
};

/**
 * `columns` are `{ title, flex, align, variant }`, and each row lists its cells: a
 * value, or `{ text, tone, variant }`. The head is repeated on every page.
 */
export const drawTable = (pdf, { columns, rows, padding = PADDING }) => {
  const { doc } = pdf;
  const columnBoxes = layOutColumns(columns, padding).map(box =>
    mirrorBox(pdf, box),
  );
  let headedPage;

  for (const row of rows) {
    const cells = row.map((content, index) =>
      buildCell(content, columnBoxes[index]),
    );
    const heights = cells.map(cell => measureTextHeight(pdf, cell.text, cell));
    const height = Math.max(...heights) + 1.5 * padding;
    makeRoom(pdf, height + (headedPage ? 0 : HEAD_HEIGHT));
    if (doc.page !== headedPage) drawHead(pdf, columnBoxes);
    headedPage = doc.page;

    const { y } = doc;
    for (const cell of cells) {
      writeText(pdf, cell.text, { ...cell, y: y + padding });
    }
    drawRule(pdf, y + height);
    doc.y = y + height;
  }
  doc.y += GAP;
};
