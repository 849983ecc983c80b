import { joinList } from '@tidyround/domain/text/joinList';
import { capitalise } from '@tidyround/domain/translations/formats';
import { joinLabels } from '../../Controls/Text.js';
import { formatMonthlyDay, formatWeekday } from './dayNames.js';

export const formatWeekdays = (weekdays, { t, format }) => {
  if (weekdays.length === 7) return t('planning.everyDay');
  const days = [...weekdays].sort();
  const names = days.map(weekday => formatWeekday(weekday, format));
  const isRange = days.length > 2 && days.at(-1) - days[0] === days.length - 1;
  return isRange
    ? t('planning.dayRange', { first: names[0], last: names.at(-1) })
    : t('planning.everyOf', { days: joinList(names) });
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
