import { useTheme } from '@rneui/themed';
import { interventions } from '@tidyround/domain/interventions/interventions';
import { windowStart } from '@tidyround/domain/records/window';
import { WEEKDAYS, datesBetween, mondayOf } from '@tidyround/domain/time/dates';
import { monthOf, shiftPeriod } from '@tidyround/domain/time/period';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { View } from 'react-native';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { IconButton } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { Icon } from '../../../Controls/Icon.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useIsNarrow } from '../../../Hooks/useIsNarrow.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useRuleContext } from '../../../Hooks/useRuleContext.js';
import { useOpen } from '../../../Navigation/useOpen.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../../../Themes/metrics.js';
import { useSiteHistory } from '../../Insights/useInsights.js';
import { HistoryNote } from '../../Planning/Controls/HistoryNote.js';
import { useStateLook } from '../../Planning/Controls/VisitState.js';
import { formatWeekday } from '../../Planning/dayNames.js';
import { selectDayStates } from '../selectors.js';

const useDayStates = (siteId, month) => {
  const context = useRuleContext();
  const firstCachedDate = windowStart(
    interventions,
    context.actor.role,
    context.today,
  );
  const history = useSiteHistory(
    { ...month, siteId },
    month.from < firstCachedDate,
  );
  const states = useRecordSelector(
    selectDayStates,
    { ...month, siteId, firstCachedDate, history: history.data },
    context,
  );
  return { states, history };
};

const Day = ({ date, state, onPress }) => {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const format = useFormat();
  const isToday = date === useToday();
  const { label, icon, tone } = useStateLook(state ?? 'planned');
  const isTinted = Boolean(state) && state !== 'planned';
  return (
    <Touchable
      label={joinLabels(format.date(date, 'weekday'), state && label)}
      onPress={onPress}
      style={styles.cell}
    >
      <View
        style={[
          styles.day,
          isTinted && { backgroundColor: colors[`${tone}Tint`] },
          isToday && styles.today,
        ]}
      >
        <Text
          variant="secondary"
          tone={isTinted ? tone : 'text'}
          maxFontSizeMultiplier={1.3}
        >
          {Number(date.slice(8))}
        </Text>
        {state && (
          <Icon name={isTinted ? icon : 'circle-small'} size={14} tone={tone} />
        )}
      </View>
    </Touchable>
  );
};

/** A month of the site's visits. A day opens Planning on it. */
export const CalendarCard = ({ site }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const format = useFormat();
  const open = useOpen();
  const isNarrow = useIsNarrow();
  const [month, setMonth] = useState(monthOf(useToday()));
  const { states, history } = useDayStates(site.id, month);

  const renderArrow = (icon, label, direction) => (
    <IconButton
      isRepeatable
      icon={icon}
      label={label}
      onPress={() => setMonth(shiftPeriod(month, direction))}
    />
  );

  return (
    <Section
      icon="calendar-month-outline"
      title={capitalise(format.date(month.from, 'month'))}
      style={isNarrow && styles.narrowCard}
      aside={
        <Line gap={0} style={styles.arrows}>
          {renderArrow('chevron-left', t('period.previous'), -1)}
          {renderArrow('chevron-right', t('period.next'), 1)}
        </Line>
      }
    >
      <View style={[styles.grid, isNarrow && styles.narrowGrid]}>
        {WEEKDAYS.map(weekday => (
          <Text
            key={weekday}
            variant="secondary"
            center
            maxFontSizeMultiplier={1.2}
            style={styles.cell}
          >
            {capitalise(formatWeekday(weekday, format))}
          </Text>
        ))}
        {datesBetween(mondayOf(month.from), month.to).map(date =>
          date < month.from ? (
            <View key={date} style={styles.cell} />
          ) : (
            <Day
              key={date}
              date={date}
              state={states[date]}
              onPress={() => open('Planning', { date, siteId: site.id })}
            />
          ),
        )}
      </View>
      {history.error && <HistoryNote {...history} />}
    </Section>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  arrows: { marginVertical: -8, marginEnd: -10 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -2 },
  // Seven targets need the page's margins on the narrowest phone.
  narrowCard: { marginHorizontal: -8 },
  narrowGrid: { marginHorizontal: -14 },
  cell: { width: '14.28%', padding: 2 },
  day: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  today: { borderWidth: 2, borderColor: colors.brand },
}));
