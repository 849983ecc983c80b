export const MOST_BYTES = 5 * 1024 * 1024;
export const MOST_ROWS = 10_000;

/**
 * The `columns` of each kind of file, as its template lists them. `borrows`
 * gives a column the headings of others, and `unlisted` ones are only read.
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
    ],
    required: ['name'],
    unlisted: ['firstName', 'lastName', 'secondLastName'],
  },
  sites: {
    columns: ['site', 'address', 'client', 'sector', 'tasks', 'instructions'],
    required: ['site'],
    borrows: { site: ['name'] },
  },
  catalogue: {
    columns: ['item', 'unit'],
    required: ['item'],
    borrows: { item: ['name'] },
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
    ],
    required: ['site', 'agents', 'date', 'start', 'end'],
    borrows: { agents: ['staffNumber', 'name'] },
  },
};

export const isImportKind = name => Object.hasOwn(IMPORT_KINDS, name);
