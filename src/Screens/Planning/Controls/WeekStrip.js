import { datesBetween } from '@tidyround/domain/time/dates';
import { weekOf } from '@tidyround/domain/time/period';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Deferred } from '../../../Controls/Deferred.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { BUTTON_HEIGHT, RADIUS, TARGET } from '../../../Themes/metrics.js';
import { WeekArrows } from './WeekArrows.js';
import { WeekMarks } from './WeekMarks.js';

// The days take this much of each arrow's padding.
const ARROW_OVERLAP = 6;

const Day = ({ day, isSelected, onPress }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const isToday = day === useToday();
  const name = capitalise(format.date(day, 'weekdayName').replace('.', ''));
  const text = {
    tone: isSelected ? 'header' : 'onHeader',
    maxFontSizeMultiplier: 1.2,
    numberOfLines: 1,
  };
  return (
    <Touchable
      label={joinLabels(
        `${name} ${format.date(day, 'day')}`,
        isToday && t('common.today'),
      )}
      aria-pressed={isSelected}
      accessibilityState={{ selected: isSelected }}
      onPress={onPress}
      style={[
        styles.day,
        isToday && styles.today,
        isSelected && styles.selected,
      ]}
    >
      <Text variant="small" style={styles.name} {...text}>
        {name}
      </Text>
      <Text variant="title" {...text}>
        {Number(day.slice(8))}
      </Text>
    </Touchable>
  );
};

/** In a narrower window, arrows would leave each day less than a target's width. */
export const MIN_WIDTH_WITH_ARROWS = 9 * TARGET - 2 * ARROW_OVERLAP;

/** The week of `date`, marked for the visits that pass `filters`. It has arrows only with `onChangeWeek`. */
export const WeekStrip = ({
  date,
  filters,
  isWholeWeek,
  onChangeWeek,
  onPickDay,
}) => {
  const styles = useStyles();
  const { from, to } = weekOf(date);
  const days = useMemo(() => datesBetween(from, to), [from, to]);
  const strip = (
    <View
      style={[
        styles.days,
        onChangeWeek && styles.betweenArrows,
        isWholeWeek && styles.wholeWeek,
      ]}
    >
      {days.map(day => (
        <Day
          key={day}
          day={day}
          isSelected={!isWholeWeek && day === date}
          onPress={() => onPickDay(day)}
        />
      ))}
      <Deferred>
        <WeekMarks days={days} filters={filters} />
      </Deferred>
    </View>
  );
  return (
    <Line gap={0} style={styles.band}>
      {onChangeWeek ? (
        <WeekArrows date={date} onChange={onChangeWeek} tone="onHeader">
          {strip}
        </WeekArrows>
      ) : (
        strip
      )}
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  band: { paddingBottom: 20 },
  days: {
    flex: 1,
    flexDirection: 'row',
    marginHorizontal: 6,
    borderRadius: RADIUS.field,
  },
  betweenArrows: { marginHorizontal: -ARROW_OVERLAP },
  wholeWeek: { backgroundColor: colors.onHeaderTint },
  day: {
    flex: 1,
    minHeight: BUTTON_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  name: { fontWeight: '400' },
  today: { borderWidth: 1, borderColor: colors.onHeader },
  selected: { backgroundColor: colors.onHeader },
}));
