import { findHeader } from '@tidyround/domain/imports/header';
import { fileRefusal } from './fileRefusal.js';
import { readWorkbook } from './readWorkbook.js';

const ZIP_SIGNATURE = '504b0304';

// Its tables of encodings take as long to load as a small workbook takes to read.
const readText = async (...args) =>
  (await import('./readText.js')).readText(...args);

/** Returns the file's `header`, and the `source` fields that say where and how it was found. */
export const openFile = async (kind, bytes, options) => {
  const isWorkbook = bytes.toString('hex', 0, 4) === ZIP_SIGNATURE;
  const { sheets, encoding = null } = isWorkbook
    ? await readWorkbook(bytes)
    : await readText(kind, bytes, options.encoding);
  const sheetNames = sheets.flatMap(({ name }) => name ?? []);
  if (options.sheet && !sheetNames.includes(options.sheet)) {
    throw fileRefusal('unknown_sheet');
  }

  const header = findHeader(
    kind,
    sheets.filter(({ name }) => !options.sheet || name === options.sheet),
  );
  if (!header) throw fileRefusal('empty_file');
  const sheet = header.sheet.name ?? null;
  const ignoredSheets = sheetNames.filter(name => name !== sheet);
  return {
    header,
    source: { sheet, sheets: sheetNames, ignoredSheets, encoding },
  };
};
