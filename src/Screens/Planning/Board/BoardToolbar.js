import { useNavigation } from '@react-navigation/native';
import { weekOf } from '@tidyround/domain/time/period';
import { StyleSheet } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { TARGET } from '../../../Themes/metrics.js';
import { WeekArrows } from '../Controls/WeekArrows.js';
import { formatWeek } from '../formatWeek.js';

const GROUPINGS = ['agent', 'site'];

/** Selects the board's week and its row grouping. */
export const BoardToolbar = ({ date, by, onChange, onJump }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const week = formatWeek(weekOf(date), useFormat());

  return (
    <>
      <Line gap={0} style={styles.week}>
        <WeekArrows date={date} onChange={onChange} tone="text">
          <Touchable
            label={joinLabels(week, t('planning.jump'))}
            onPress={onJump}
            style={styles.name}
          >
            <Text variant="heading" center>
              {week}
            </Text>
          </Touchable>
        </WeekArrows>
      </Line>
      <Chip
        title={t('planning.today')}
        onPress={() => onChange(today)}
        style={styles.today}
      />
      <Line>
        {GROUPINGS.map(name => (
          <Chip
            key={name}
            title={t(`planning.by.${name}`)}
            isSelected={name === by}
            onPress={() => navigation.setParams({ by: name })}
          />
        ))}
      </Line>
    </>
  );
};

const styles = StyleSheet.create({
  week: { marginStart: -10, flexShrink: 1 },
  // Wide enough that the arrows stay put from one week to the next.
  name: {
    minWidth: 220,
    minHeight: TARGET,
    flexShrink: 1,
    justifyContent: 'center',
  },
  today: { marginEnd: 16 },
});
