import { datesBetween } from '@tidyround/domain/time/dates';
import { weekOf } from '@tidyround/domain/time/period';
import { capitalise } from '@tidyround/domain/translations/formats';
import { View } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { BUTTON_HEIGHT, RADIUS } from '../../../Themes/metrics.js';
import { WeekArrows } from './WeekArrows.js';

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

/** The arrows call `onChange`, and a day `onPickDay`. */
export const WeekStrip = ({ date, isWholeWeek, onChange, onPickDay }) => {
  const styles = useStyles();
  const { from, to } = weekOf(date);
  return (
    <Line gap={0} style={styles.band}>
      <WeekArrows date={date} onChange={onChange} tone="onHeader">
        <View style={[styles.days, isWholeWeek && styles.wholeWeek]}>
          {datesBetween(from, to).map(day => (
            <Day
              key={day}
              day={day}
              isSelected={!isWholeWeek && day === date}
              onPress={() => onPickDay(day)}
            />
          ))}
        </View>
      </WeekArrows>
    </Line>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  band: { paddingBottom: 12 },
  days: {
    flex: 1,
    flexDirection: 'row',
    // The days borrow the arrows' padding, to be a thumb wide on most phones.
    marginHorizontal: -6,
    borderRadius: RADIUS.field,
  },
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
