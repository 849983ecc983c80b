import { formatMinutes } from '@tidyround/domain/translations/formats';

const DAY_MIN = 24 * 60;

export const NO_FIGURE = '–';

export const wordPercent = (value, t) =>
  value === null ? NO_FIGURE : t('insights.percent', { value });

/** From ten hours on, minutes are only noise. */
export const wordHours = (minutes, { t, format }) =>
  minutes < 600
    ? formatMinutes(minutes, t)
    : `${format.number(Math.round(minutes / 60))} ${t('durations.hourUnit')}`;

export const wordWait = (minutes, { t, format }) => {
  if (minutes === null) return NO_FIGURE;
  return minutes < 2 * DAY_MIN
    ? wordHours(minutes, { t, format })
    : t('insights.days', { number: Math.round(minutes / DAY_MIN) });
};
