import { addDays, datesBetween, mondayOf } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import moment from 'moment';
import { useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Calendar, LocaleConfig } from 'react-native-calendars';
import { useToday } from '../Context/Clock.js';
import { useTranslation } from '../Context/Language.js';
import { useFormat } from '../Hooks/useFormat.js';
import { makeStyles } from '../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../Themes/metrics.js';
import { IconButton } from './Button.js';
import { Column, Line } from './Layout.js';
import { Text, joinLabels } from './Text.js';
import { Touchable } from './Touchable.js';

// The library reads its theme once, so every colour is in our header and days.
const BARE = {
  'stylesheet.calendar.main': {
    container: {},
    monthView: {},
    week: { flexDirection: 'row' },
    dayContainer: { flex: 1 },
  },
};

const MonthHeader = ({ month, addMonth }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const first = month.toString('yyyy-MM-01');
  const monday = mondayOf(first);
  return (
    <>
      <Line spread>
        <IconButton
          isRepeatable
          icon="chevron-left"
          tone="text"
          label={t('calendar.previous')}
          onPress={() => addMonth(-1)}
        />
        <Text variant="title" role="heading" aria-level={2}>
          {capitalise(format.date(first, 'month'))}
        </Text>
        <IconButton
          isRepeatable
          icon="chevron-right"
          tone="text"
          label={t('calendar.next')}
          onPress={() => addMonth(1)}
        />
      </Line>
      <Line gap={0} aria-hidden style={{ paddingVertical: 4 }}>
        {datesBetween(monday, addDays(monday, 6)).map(date => (
          <Column key={date} fill>
            <Text variant="secondary" center>
              {capitalise(format.date(date, 'weekdayInitial')[0])}
            </Text>
          </Column>
        ))}
      </Line>
    </>
  );
};

const Day = ({ date, marking = {}, onPress }) => {
  const styles = useStyles();
  const format = useFormat();
  const isToday = date.dateString === useToday();
  const { selected = false, accessibilityLabel: mark } = marking;
  const ink = isToday ? 'brand' : 'text';
  return (
    <Touchable
      label={joinLabels(format.date(date.dateString, 'weekday'), mark)}
      aria-pressed={selected}
      accessibilityState={{ selected }}
      onPress={() => onPress(date)}
      style={[styles.day, isToday && styles.today, selected && styles.chosen]}
    >
      <Text
        variant={selected || isToday ? 'label' : 'body'}
        tone={selected ? 'onBrand' : ink}
        maxFontSizeMultiplier={1.4}
      >
        {date.day}
      </Text>
      {Boolean(mark) && (
        <View style={[styles.dot, selected && styles.chosenDot]} />
      )}
    </Touchable>
  );
};

/**
 * A month that opens on `value`, or on today. `marks` maps a date to the words
 * that its dot stands for. `onMonthChange` gets the new month's first day.
 */
export const MonthCalendar = ({ value, onChange, marks, onMonthChange }) => {
  const { language } = useTranslation().i18n;
  const today = useToday();

  // The library announces each new month to screen readers in its own locale.
  useEffect(() => {
    const monthNames = moment.localeData(language).months();
    LocaleConfig.locales[language] = {
      ...LocaleConfig.locales[''],
      monthNames,
    };
    LocaleConfig.defaultLocale = language;
  }, [language]);

  const markedDates = useMemo(() => {
    const marked = {};
    for (const [date, accessibilityLabel] of Object.entries(marks ?? {})) {
      marked[date] = { accessibilityLabel };
    }
    if (value) marked[value] = { ...marked[value], selected: true };
    return marked;
  }, [marks, value]);

  return (
    <Calendar
      initialDate={value ?? today}
      firstDay={1}
      hideExtraDays
      theme={BARE}
      markedDates={markedDates}
      customHeader={MonthHeader}
      dayComponent={Day}
      onDayPress={({ dateString }) => onChange(dateString)}
      onMonthChange={({ dateString }) =>
        onMonthChange?.(`${dateString.slice(0, 8)}01`)
      }
    />
  );
};

const useStyles = makeStyles(({ colors }) => ({
  day: {
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.button,
  },
  today: { backgroundColor: colors.brandTint },
  chosen: { backgroundColor: colors.brand },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 5,
    height: 5,
    borderRadius: RADIUS.round,
    backgroundColor: colors.brand,
  },
  chosenDot: { backgroundColor: colors.onBrand },
}));
