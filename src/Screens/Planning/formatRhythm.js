import { addDays } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { joinLabels } from '../../Controls/Text.js';

const REFERENCE_MONDAY = '2024-01-01';

/** `weekday` is 1 for Monday to 7 for Sunday. */
export const formatWeekday = (weekday, format) =>
  format.date(addDays(REFERENCE_MONDAY, weekday - 1), 'weekdayName');

export const formatWeekdays = (weekdays, { t, format }) => {
  if (weekdays.length === 7) return t('planning.everyDay');
  const days = [...weekdays].sort();
  const names = days.map(weekday => formatWeekday(weekday, format));
  const isRange = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRange
    ? t('planning.dayRange', { first: names[0], last: names.at(-1) })
    : t('planning.everyOf', { days: names.join(', ') });
};

const ORDINAL_NAMES = {
  1: 'first',
  2: 'second',
  3: 'third',
  4: 'fourth',
  '-1': 'last',
};

/** Returns "First Tuesday" or "Day 15". */
export const formatMonthlyDay = ({ day, weekday, ordinal }, { t, format }) => {
  if (day) return t('repeats.dayNumber', { day });
  // In Portuguese, Saturday and Sunday take another gender than the other days.
  const kind = weekday > 5 ? 'weekendDay' : 'workday';
  return t(`repeats.ordinals.${kind}.${ORDINAL_NAMES[ordinal]}`, {
    weekday: format.date(
      addDays(REFERENCE_MONDAY, weekday - 1),
      'weekdayFullName',
    ),
  });
};

/** Describes how `assignment` repeats, or returns undefined if it does not. */
export const formatRhythm = (assignment, { t, format }) => {
  const { weeklyRepeat, weekdays, everyWeeks, monthlyRepeat } = assignment;
  if (monthlyRepeat) {
    return joinLabels(
      formatMonthlyDay(monthlyRepeat, { t, format }),
      t('repeats.everyMonths', { count: monthlyRepeat.everyMonths }),
    );
  }
  if (!weeklyRepeat) return undefined;
  return joinLabels(
    capitalise(formatWeekdays(weekdays, { t, format })),
    everyWeeks > 1 && t('planning.everyWeeks', { count: everyWeeks }),
  );
};
