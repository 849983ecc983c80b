import { formatMinutes } from '@tidyround/domain/translations/formats';

const MAX_HOUR_COUNT = 48;

/** "21 h", or "3 days" past two days. */
export const formatFixTime = (t, minutes) => {
  const hourCount = Math.max(1, Math.round(minutes / 60));
  return hourCount <= MAX_HOUR_COUNT
    ? formatMinutes(hourCount * 60, t)
    : t('requests.dayCount', { count: Math.round(hourCount / 24) });
};
