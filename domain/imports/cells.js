import { ROLES } from '../people/roles.js';
import { normalizeDigits } from '../text/digits.js';
import { LANGUAGES } from '../translations/languages.js';
import { readCents, readDuration } from './amounts.js';
import { orderSettledBy, readingsOf } from './dates.js';
import { IMPORT_KINDS } from './kinds.js';
import { readTime } from './times.js';
import { dictionaryOf } from './vocabulary.js';
import { readWeekdays } from './weekdays.js';

export const DATE_COLUMNS = ['date', 'until'];
const MULTILINE_COLUMNS = ['address', 'tasks', 'instructions', 'agents'];
// These keep their digits as typed.
const NAME_COLUMNS = [
  'name',
  'team',
  'site',
  'client',
  'sector',
  'item',
  'unit',
];
const LONGEST_CELL = 25_000;

// What people and programs write in a cell that has no value.
const NOTHING = /^([-–—]+|n\/a|null)$/i;
// #REF!, #DIV/0!, #NAME?, #N/A and their translations.
const FORMULA_ERROR = /(^|\s)#([¡¿]?[\p{Lu}/0]{3,12}[!?]|N\/[AD])(,?\s|$)/u;

const spelt = names =>
  dictionaryOf(names.map(name => [name, `imports.words.${name}`]));

const languageNamed = spelt(LANGUAGES);

const yesOrNo = dictionaryOf([
  [true, 'imports.words.yes'],
  [false, 'imports.words.no'],
]);

const wholeNumber = text =>
  /^\d+([.,]0+)?$/.test(text) ? parseInt(text, 10) : undefined;

const lastWeek = dictionaryOf([[-1, 'imports.words.last']]);

const createRangeReader = max => text => {
  const value = wholeNumber(text);
  return value >= 1 && value <= max ? value : undefined;
};

const readWeekNumber = createRangeReader(4);

// Each gives undefined for text that it cannot read.
const READERS = {
  role: [spelt(ROLES), 'unknown_role'],
  language: [text => languageNamed(text.split(/[-_]/)[0]), 'unknown_language'],
  start: [readTime, 'not_a_time'],
  end: [readTime, 'not_a_time'],
  days: [readWeekdays, 'not_weekdays'],
  everyWeeks: [wholeNumber, 'not_whole'],
  everyMonths: [createRangeReader(12), 'out_of_range'],
  weekOfMonth: [text => readWeekNumber(text) ?? lastWeek(text), 'not_a_week'],
  dayOfMonth: [createRangeReader(31), 'out_of_range'],
  contractHours: [readDuration, 'not_hours'],
  soldHours: [readDuration, 'not_hours'],
  monthlyPrice: [readCents, 'not_an_amount'],
  hourlyCost: [readCents, 'not_an_amount'],
  endsNextDay: [yesOrNo, 'not_yes_or_no'],
};

const readDate = (text, order) => {
  const readings = readingsOf(text);
  const { dmy, mdy } = readings;
  if (!order && dmy !== mdy) return { code: 'ambiguous_date' };
  return { value: readings[order ?? 'dmy'], code: 'not_a_date' };
};

const readCell = (column, text, dateOrder) => {
  if (text.length > LONGEST_CELL) return { code: 'too_long' };
  const line = normalizeDigits(text).replace(/\s+/g, ' ');
  if (/\p{Cc}/u.test(line)) return { code: 'bad_characters' };
  if (FORMULA_ERROR.test(line)) return { code: 'formula_error' };
  if (MULTILINE_COLUMNS.includes(column)) return { value: text };
  if (DATE_COLUMNS.includes(column)) return readDate(line, dateOrder);
  if (NAME_COLUMNS.includes(column))
    return { value: text.replace(/\s+/g, ' ') };
  const [read, code] = READERS[column] ?? [String];
  return { value: read(line), code };
};

/**
 * Gives `readRow(row)`, which gives a row's `values`, and its `problems` by column.
 * `dateOrder` is the user's answer, for a file whose dates do not settle it.
 */
export const createRowReader = (kind, rows, dateOrder) => {
  const dates = rows.flatMap(({ texts }) =>
    DATE_COLUMNS.flatMap(column => texts[column] ?? []),
  );
  const order = orderSettledBy(dates) ?? dateOrder;
  const { required, mayBeEmpty = [] } = IMPORT_KINDS[kind];

  return ({ texts }) => {
    const values = {};
    const problems = {};
    for (const [column, text] of Object.entries(texts)) {
      if (NOTHING.test(text)) continue;
      const { value, code } = readCell(column, text, order);
      if (value === undefined) problems[column] = code;
      else values[column] = value;
    }
    for (const column of required) {
      if (!(column in values) && !mayBeEmpty.includes(column))
        problems[column] ??= 'required';
    }
    return { values, problems };
  };
};
