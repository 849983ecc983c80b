import { DATE_COLUMNS } from '@tidyround/domain/imports/cells';
import { IMPORT_KINDS } from '@tidyround/domain/imports/kinds';
import { headingOf } from '@tidyround/domain/imports/vocabulary';

/** The spreadsheet columns of a file that an import of this `kind` reads. */
export const listTemplateColumns = (kind, t) =>
  IMPORT_KINDS[kind].columns.map(column => ({
    title: headingOf(t, column),
    kind: DATE_COLUMNS.includes(column) ? 'date' : 'text',
    width: 22,
    valueOf: row => row[column]?.toString(),
  }));
