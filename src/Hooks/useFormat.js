import { daysBetween } from '@tidyround/domain/time/dates';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import { formatDate } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useToday } from '../Context/Clock.js';
import { useWorkspace } from '../Context/Engine.js';

const NEAR_DAYS = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

/** Dates and times in the user's language and the organisation's zone. */
export const useFormat = () => {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const { timeZone } = useWorkspace().account;
  const today = useToday();

  return useMemo(() => {
    const date = (value, style) => formatDate(value, language, style);
    const time = instant => timeAt(instant, timeZone);
    const dateOf = instant => dateAt(instant, timeZone);

    /** "today", "5 January", or with its year when that is another one. */
    const day = value => {
      const near = NEAR_DAYS[daysBetween(today, value)];
      if (near) return t(near);
      return date(
        value,
        value.slice(0, 4) === today.slice(0, 4) ? 'day' : 'full',
      );
    };

    const dayAndTime = instant => `${day(dateOf(instant))} ${time(instant)}`;
    const number = value => value.toLocaleString(language);
    return { timeZone, date, time, dateOf, day, dayAndTime, number };
  }, [t, language, timeZone, today]);
};
