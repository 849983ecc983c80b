import { useToday } from '../../Context/Clock.js';
import { useFormat } from '../../Hooks/useFormat.js';

/** Returns a function that names a month inside a sentence, with its year unless it is this one. */
export const useMonthName = () => {
  const format = useFormat();
  const year = useToday().slice(0, 4);
  return month =>
    format.date(`${month}-01`, month.startsWith(year) ? 'monthName' : 'month');
};
