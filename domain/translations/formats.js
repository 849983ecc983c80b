import moment from 'moment';
import { translatorFor } from './translator.js';

import 'moment/locale/ar.js';
import 'moment/locale/es.js';
import 'moment/locale/fr.js';
import 'moment/locale/pt.js';

// Dates use the digits 0-9 in every language, like times and codes.
moment.updateLocale('ar', { postformat: text => text });

// Importing or updating a locale makes it the default one.
moment.locale('en');

/** A calendar date in one of the styles under `dateStyles` in the strings. */
export const formatDate = (date, locale, style) =>
  moment
    .utc(Date.parse(date))
    .locale(locale)
    .format(translatorFor(locale)(`dateStyles.${style}`));

const STYLES_WITH_YEAR = {
  day: 'full',
  dayShort: 'dayShortWithYear',
  weekday: 'weekdayWithYear',
  weekdayShort: 'weekdayShortWithYear',
};

/** Returns the variant of `style` that includes the year, unless `date` is in the year of `today`. */
export const resolveDateStyle = (style, date, today) =>
  date.slice(0, 4) === today.slice(0, 4)
    ? style
    : (STYLES_WITH_YEAR[style] ?? style);

/** "45 min", "2 h" or "1 h 56", in the language of `t`. */
export const formatMinutes = (total, t) => {
  const whole = Math.round(Math.abs(total));
  const sign = total < 0 && whole > 0 ? '−' : '';
  const [hours, minutes] = [Math.floor(whole / 60), whole % 60];
  if (hours === 0) return `${sign}${minutes} ${t('durations.minuteUnit')}`;
  const wholeHours = `${sign}${hours} ${t('durations.hourUnit')}`;
  if (minutes === 0) return wholeHours;
  return `${wholeHours} ${String(minutes).padStart(2, '0')}`;
};

export const formatSignedMinutes = (total, t) =>
  (total > 0 ? '+' : '') + formatMinutes(total, t);

export const capitalise = text => text.charAt(0).toUpperCase() + text.slice(1);
