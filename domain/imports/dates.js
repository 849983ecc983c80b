import { date } from '../records/fields.js';
import { fold } from '../text/search.js';
import { addDays } from '../time/dates.js';
import { monthNamed } from './calendarNames.js';

export const DATE_ORDERS = ['dmy', 'mdy'];

const SPREADSHEET_DAY_ZERO = '1899-12-30';
const LONGEST_DATE = 60;

const dateOf = (year, month, day) => {
  const parts = [year.length === 2 ? `20${year}` : year, month, day];
  return date.safeParse(
    parts.map(part => String(part).padStart(2, '0')).join('-'),
  ).data;
};

const onlyReading = value => ({ dmy: value, mdy: value });

/** What a date means when its day comes first (`dmy`), and when its month does (`mdy`). */
export const readingsOf = text => {
  if (text.length > LONGEST_DATE) return {};
  const [, serial] = /^(\d{5})(?:[.,]\d+)?$/.exec(text) ?? [];
  if (serial) {
    return onlyReading(
      date.safeParse(addDays(SPREADSHEET_DAY_ZERO, Number(serial))).data,
    );
  }

  const spelt = fold(text)
    .replace(/[t ]\d\d?:\d\d.*/, '')
    .replace(/^(20\d\d)([01]\d)(\d\d)$/, '$1-$2-$3');
  const numbers = spelt.match(/\d+/g) ?? [];
  const [first, second, third] = numbers;
  const startsWithYear = first?.length === 4;
  if (numbers.length === 3) {
    return startsWithYear
      ? onlyReading(dateOf(first, second, third))
      : {
          dmy: dateOf(third, second, first),
          mdy: dateOf(third, first, second),
        };
  }

  // The last one, because "mar." before the date is a Tuesday.
  const month = spelt
    .match(/[a-z\p{Script=Arabic}]{3,}/gu)
    ?.map(monthNamed)
    .findLast(Boolean);
  if (numbers.length !== 2 || !month) return {};
  return onlyReading(
    startsWithYear
      ? dateOf(first, month, second)
      : dateOf(second, month, first),
  );
};

/** The order that most of a file's dates need, such as 'dmy' for 15/03/2027, if any does. */
export const orderSettledBy = texts => {
  const lead = texts
    .map(readingsOf)
    .reduce((sum, { dmy, mdy }) => sum + Boolean(dmy) - Boolean(mdy), 0);
  if (lead === 0) return undefined;
  return lead > 0 ? 'dmy' : 'mdy';
};
