import { weakMapMemoize } from '@reduxjs/toolkit';
import { countDaysBetween } from '@tidyround/domain/time/dates';
import { dateAt, timeAt } from '@tidyround/domain/time/zone';
import {
  formatDate,
  resolveDateStyle,
} from '@tidyround/domain/translations/formats';
import { getNumberLocale } from '@tidyround/domain/translations/languages';
import { translatorFor } from '@tidyround/domain/translations/translator';
import { useSelector } from 'react-redux';
import { useToday } from '../Context/Clock.js';
import { useUserSession } from '../Context/Engine.js';
import { selectLanguage } from '../Redux/selectors.js';

const RELATIVE_DAY_KEYS = {
  '-1': 'common.yesterday',
  0: 'common.today',
  1: 'common.tomorrow',
};

const getFormatters = weakMapMemoize((language, timeZone, today) => {
  const t = translatorFor(language);
  const formatDateAs = weakMapMemoize((date, style) =>
    formatDate(date, language, resolveDateStyle(style, date, today)),
  );
  const formatTime = instant => timeAt(instant, timeZone);
  const getDate = instant => dateAt(instant, timeZone);

  /** Returns "today", "5 January", or the date with its year if that is not the current one. */
  const formatDay = weakMapMemoize(date => {
    const relativeKey = RELATIVE_DAY_KEYS[countDaysBetween(today, date)];
    return relativeKey ? t(relativeKey) : formatDateAs(date, 'day');
  });

  return {
    timeZone,
    date: formatDateAs,
    time: formatTime,
    dateOf: getDate,
    day: formatDay,
    dayAndTime: instant =>
      `${formatDay(getDate(instant))} ${formatTime(instant)}`,
    number: value => value.toLocaleString(getNumberLocale(language)),
  };
});

/** Formatters for the user's language and the organisation's zone, shared by all components. */
export const useFormat = () => {
  const language = useSelector(selectLanguage);
  const { timeZone } = useUserSession().account;
  return getFormatters(language, timeZone, useToday());
};
