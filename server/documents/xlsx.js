import writeExcelFile from 'write-excel-file/node';

const CELL_BUILDERS = {
  text: value => ({ value, type: String }),
  whole: value => ({ value, type: Number }),
  decimal: value => ({ value, type: Number, format: '0.0000' }),
  date: value => ({ value: new Date(value), type: Date, format: 'yyyy-mm-dd' }),
};

const createRows = ({ columns, rows }) =>
  rows.map(values =>
    values.map((value, index) =>
      value === '' ? null : CELL_BUILDERS[columns[index].kind](value),
    ),
  );

// In a cell with Excel's default format, a typed 007 becomes 7.
const createBlankRows = ({ columns, blankRowCount = 0 }) =>
  Array(blankRowCount).fill(
    columns.map(({ kind }) =>
      kind === 'text' ? { type: String, format: '@' } : null,
    ),
  );

const createSheet = sheet => ({
  sheet: sheet.name,
  stickyRowsCount: 1,
  columns: sheet.columns.map(({ title, width = 10 }) => ({
    width: Math.max(width, title.length + 3),
  })),
  data: [
    sheet.columns.map(({ title }) => ({ value: title, fontWeight: 'bold' })),
    ...createRows(sheet),
    ...createBlankRows(sheet),
  ],
});

/** Returns the XLSX file of `sheets`, which come from `evaluateSheet` in spreadsheet.js. */
export const buildXlsx = sheets =>
  writeExcelFile(sheets.map(createSheet)).toBuffer();
