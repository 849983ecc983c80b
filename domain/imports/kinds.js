export const MOST_BYTES = 5 * 1024 * 1024;
export const MOST_ROWS = 10_000;
export const MAX_COLUMN_COUNT = 2000;

/**
 * The `columns` of each kind of file, as its template lists them. `borrows`
 * gives a column the headings of others, and `unlisted` ones are only read.
 * A `required` column needs a value in each row, unless it `mayBeEmpty`.
 */
export const IMPORT_KINDS = {
  people: {
    columns: [
      'name',
      'role',
      'team',
      'staffNumber',
      'phone',
      'email',
      'login',
      'language',
      'contractHours',
    ],
    required: ['name'],
    unlisted: ['firstName', 'lastName', 'secondLastName'],
  },
  sites: {
    columns: [
      'site',
      'address',
      'client',
      'sector',
      'tasks',
      'instructions',
      'soldHours',
      'monthlyPrice',
      'hourlyCost',
    ],
    required: ['site'],
    borrows: { site: ['name'], address: ['addressPart'] },
  },
  catalogue: {
    columns: ['item', 'unit'],
    required: ['item'],
    borrows: { item: ['name', 'description'] },
  },
  planning: {
    columns: [
      'site',
      'sector',
      'agents',
      'date',
      'start',
      'end',
      'days',
      'everyWeeks',
      'until',
      'endsNextDay',
      'everyMonths',
      'weekOfMonth',
      'dayOfMonth',
    ],
    required: ['site', 'agents', 'date', 'start', 'end'],
    mayBeEmpty: ['agents'],
    unlisted: ['timeRange'],
    borrows: { agents: ['staffNumber', 'name'] },
  },
};

/** The fields that several columns can feed, with the separator that joins them. */
export const FIELD_SEPARATORS = {
  name: ' ',
  firstName: ' ',
  lastName: ' ',
  site: ' ',
  item: ' ',
  address: ', ',
  agents: '\n',
  tasks: '\n',
  instructions: '\n',
};

/** Returns every field that a column of this `kind` of file can feed. */
export const listFields = kind => {
  const { columns, unlisted = [] } = IMPORT_KINDS[kind];
  return [...columns, ...unlisted];
};

export const isImportKind = name => Object.hasOwn(IMPORT_KINDS, name);
