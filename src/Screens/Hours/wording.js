import { countDaysBetween } from '@tidyround/domain/time/dates';
import { formatSignedMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';

export const formatDifference = (minutes, t) =>
  minutes === null ? '–' : formatSignedMinutes(minutes, t);

/** Words when someone worked, such as "22:00–02:05 +1". Gives nothing before they start. */
export const useClockWording = () => {
  const { t } = useTranslation();
  const { time, dateOf } = useFormat();
  return ({ clock, startedAt, endedAt }) => {
    if (!startedAt) return undefined;
    if (clock !== 'stopped')
      return t(`hours.clocks.${clock}`, { time: time(startedAt) });
    if (!endedAt) return time(startedAt);
    const days = countDaysBetween(dateOf(startedAt), dateOf(endedAt));
    return `${time(startedAt)}–${time(endedAt)}${days > 0 ? ` +${days}` : ''}`;
  };
};
