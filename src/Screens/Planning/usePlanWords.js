import { addDays, mondayOf } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { joinLabels } from '../../Controls/Text.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordsOf } from '../../Hooks/useRecords.js';

export const endText = ({ end, endsNextDay }) =>
  endsNextDay ? `${end}\u00a0+1` : end;

export const slotText = assignment =>
  `${assignment.start}–${endText(assignment)}`;

/** An assignment's site, sector, crew and rhythm in words. */
export const usePlanWords = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const records = useRecordsOf('users', 'sites', 'sectors');
  const today = useToday();

  const nameOf = userId => records.get('users', userId)?.displayName;
  const weekday = number =>
    format.date(addDays(mondayOf(today), number - 1), 'weekdayName');

  const weekdaysText = weekdays => {
    if (weekdays.length === 7) return t('planning.everyDay');
    const days = [...weekdays].sort();
    const [first, last] = [days[0], days.at(-1)];
    return days.length > 2 && last - first === days.length - 1
      ? t('planning.dayRange', { first: weekday(first), last: weekday(last) })
      : t('planning.everyOf', { days: days.map(weekday).join(', ') });
  };

  return {
    nameOf,
    weekday,
    site: ({ siteId }) => records.get('sites', siteId)?.name,
    address: ({ siteId }) => records.get('sites', siteId)?.addressText,
    sector: ({ sectorId }) => records.get('sectors', sectorId)?.name,
    crew: ({ agentIds }) => agentIds.map(nameOf).join(', '),
    rhythm: ({ weeklyRepeat, weekdays, everyWeeks }) =>
      weeklyRepeat
        ? joinLabels(
            capitalise(weekdaysText(weekdays)),
            everyWeeks > 1 && t('planning.everyWeeks', { count: everyWeeks }),
          )
        : undefined,
  };
};
