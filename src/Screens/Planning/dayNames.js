import { addDays } from '@tidyround/domain/time/dates';

const REFERENCE_MONDAY = '2024-01-01';

/** Any date on `weekday`, from which to format its name. */
const getSampleDate = weekday => addDays(REFERENCE_MONDAY, weekday - 1);

/** `weekday` is 1 for Monday to 7 for Sunday. */
export const formatWeekday = (weekday, format) =>
  format.date(getSampleDate(weekday), 'weekdayName');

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
    weekday: format.date(getSampleDate(weekday), 'weekdayFullName'),
  });
};
