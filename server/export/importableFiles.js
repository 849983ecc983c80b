import { numberRepeatedNames } from '@tidyround/domain/imports/distinctNames';
import { ROW_BUILDERS } from '@tidyround/domain/imports/importableRows';
import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { dateAt } from '@tidyround/domain/time/zone';
import { buildSpreadsheet } from '../documents/spreadsheet.js';
import { loadRecordsToMatch } from '../imports/storedRecords.js';
import { listTemplateColumns } from '../imports/templateColumns.js';

/** Yields one workbook for each kind of import, numbered in the order in which to import them. */
export async function* generateImportableFiles({ store, clock }, caller, t) {
  const today = dateAt(clock.now(), caller.timeZone);
  for (const [index, kind] of Object.keys(IMPORT_KINDS).entries()) {
    const storedRecords = await store.read(caller, reader =>
      loadRecordsToMatch(reader, { kind, rows: [], today }),
    );
    const records = numberRepeatedNames(storedRecords);
    const name = t(`imports.kinds.${kind}`);
    const columns = listTemplateColumns(kind, t);
    const { fileName, content } = await buildSpreadsheet({
      name: `${index + 1} ${name}`,
      format: 'xlsx',
      sheets: [
        { name, columns, rows: ROW_BUILDERS[kind]({ records, today, t }) },
      ],
    });
    yield { path: fileName, content };
  }
}
