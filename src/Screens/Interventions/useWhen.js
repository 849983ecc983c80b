import { capitalise } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../Context/Language.js';
import { useFormat } from '../../Hooks/useFormat.js';

/** Words an intervention's day with its slot, its start or its due date. */
export const useWhen = () => {
  const { t } = useTranslation();
  const format = useFormat();
  return ({ date, status, plannedStart, plannedEnd, startedAt }) => {
    const day = format.day(date);
    if (status === 'planned') return t('interventions.due', { day });
    const times = [plannedStart ?? startedAt, plannedEnd].filter(Boolean);
    return `${capitalise(day)} ${times.map(format.time).join('–')}`.trim();
  };
};
