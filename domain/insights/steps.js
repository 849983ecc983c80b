import { mondayOf } from '../time/dates.js';
import { sumOf } from './tally.js';

const KEYS_BY_UNIT = {
  day: date => date,
  week: mondayOf,
  month: date => date.slice(0, 7),
  quarter: date => `${date.slice(0, 4)} ${Math.ceil(date.slice(5, 7) / 3)}`,
};

/**
 * Adds up daily tallies by the finest `unit` that makes at most `most` bars.
 * Each of the `steps` is a tally with its `from` and `to`.
 */
export const inSteps = (days, most) => {
  const keysBy = name => [
    ...new Set(days.map(({ date }) => KEYS_BY_UNIT[name](date))),
  ];
  const unit =
    Object.keys(KEYS_BY_UNIT).find(name => keysBy(name).length <= most) ??
    'quarter';

  const steps = keysBy(unit).map(key => {
    const group = days.filter(({ date }) => KEYS_BY_UNIT[unit](date) === key);
    return { from: group[0].date, to: group.at(-1).date, ...sumOf(group) };
  });
  return { unit, steps };
};
