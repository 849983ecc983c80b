import { SSF, read } from '@e965/xlsx';
import { DAY_MINUTES } from '@tidyround/domain/time/dates';

const FORMAT_LITERAL = /".*?"|\\.|\[[^\]hms]*\]|\[\$.*?\]/gi;

const READ_OPTIONS = {
  dense: true,
  cellNF: true,
  // Hidden rows and columns are read only with this option.
  cellStyles: true,
  cellFormula: false,
  cellHTML: false,
};

// A date is written in ISO 8601, because its format may omit the year or put the month first.
const formatDateCell = ({ v: serial, z: format }, date1904) => {
  const tokens = format.replace(FORMAT_LITERAL, '');
  const hasTime = serial < 1 || /[hs]/i.test(tokens);
  const hasDate = !hasTime || (serial >= 1 && /[dy]/i.test(tokens));
  // 06:30 is stored as a fraction of a day, which may be slightly too small.
  const rounded = Math.round(serial * DAY_MINUTES) / DAY_MINUTES;
  if (/\[h/i.test(tokens)) return SSF.format('[h]:mm', rounded);
  const isoFormat = [hasDate && 'yyyy-mm-dd', hasTime && 'hh:mm'];
  return SSF.format(isoFormat.filter(Boolean).join(' '), rounded, { date1904 });
};

const formatCell = (cell, date1904) => {
  if (!cell) return '';
  if (cell.t === 'e') return cell.w ?? '#VALUE!';
  if (cell.t !== 'n') return String(cell.v ?? '');
  // The General format would shorten a 12-digit phone number to 4.477E+11.
  if (!cell.z || /^(general|@)$/i.test(cell.z)) return String(cell.v);
  const text = SSF.is_date(cell.z) ? formatDateCell(cell, date1904) : cell.w;
  return text || String(cell.v);
};

/** A cell that is merged over several rows is the value of each. */
const fillMergedCells = (textsByRow, merges = []) => {
  for (const { s: first, e: last } of merges) {
    const text = textsByRow[first.r]?.[first.c];
    if (!text) continue;
    textsByRow.slice(first.r + 1, last.r + 1).forEach(texts => {
      texts[first.c] = text;
    });
  }
};

const readRows = (worksheet, date1904) => {
  // Both arrays are sparse: `forEach` and `flatMap` skip their empty rows.
  const textsByRow = [];
  worksheet['!data']?.forEach((cells, index) => {
    const texts = cells.map(cell => formatCell(cell, date1904));
    if (texts.some(Boolean)) textsByRow[index] = texts;
  });
  fillMergedCells(textsByRow, worksheet['!merges']);
  return textsByRow.flatMap((texts, index) => ({
    line: index + 1,
    cells: Array.from(texts, text => text ?? ''),
    isHidden: worksheet['!rows']?.[index]?.hidden,
  }));
};

/** Returns `{ name, rows, hiddenColumns }` for each visible worksheet, with its cells as displayed. */
export const readDisplayedSheets = bytes => {
  const { SheetNames, Sheets, Workbook } = read(bytes, READ_OPTIONS);
  return SheetNames.flatMap((name, index) => {
    const worksheet = Sheets[name];
    const isHidden = Workbook?.Sheets?.[index]?.Hidden;
    if (!worksheet || worksheet['!type'] === 'chart' || isHidden) return [];
    return {
      name,
      rows: readRows(worksheet, Workbook?.WBProps?.date1904),
      hiddenColumns: (worksheet['!cols'] ?? []).flatMap(
        (column, columnIndex) => (column.hidden ? columnIndex : []),
      ),
    };
  });
};
