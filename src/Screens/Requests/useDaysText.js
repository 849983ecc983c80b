import { capitalise } from '@tidyround/domain/translations/formats';
import { useFormat } from '../../Hooks/useFormat.js';

/** Gives "Thu 7 Jan" for one day, and "Thu 7 Jan – Mon 11 Jan" for several. */
export const useDaysText = () => {
  const format = useFormat();
  return ({ firstDay, lastDay }) =>
    capitalise(
      [...new Set([firstDay, lastDay])]
        .map(day => format.date(day, 'weekdayShort'))
        .join(' – '),
    );
};
