import { useTheme } from '@rneui/themed';
import { inSteps } from '@tidyround/domain/insights/steps';
import { StyleSheet, View } from 'react-native';
import { BarChart } from '../../../Controls/BarChart.js';
import { Line } from '../../../Controls/Layout.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { chartColor } from '../../../Themes/colors.js';

/** As many bars as stay wide enough for a thumb. */
const PHONE_BARS = 7;

const TICK_STYLES = {
  week: 'dayShort',
  month: 'monthShort',
  quarter: 'quarter',
};

const formatTick = ({ from }, unit, barCount, format) => {
  if (unit === 'day') {
    return barCount > PHONE_BARS
      ? String(Number(from.slice(8)))
      : format.date(from, 'weekdayName');
  }
  return format.date(from, TICK_STYLES[unit]);
};

const Key = ({ label, tone }) => {
  const { colors } = useTheme().theme;
  return (
    <Line gap={6} style={styles.key}>
      <View
        style={[styles.swatch, { backgroundColor: chartColor(colors, tone) }]}
      />
      <Text variant="secondary">{label}</Text>
    </Line>
  );
};

/**
 * Daily tallies as stacked bars by day, week, month or quarter. Each of `series`
 * is `{ label, tone, valueOf(tally) }`, from the bottom up.
 */
export const StepChart = ({
  days,
  series,
  mostBars = PHONE_BARS,
  figureOf,
  onOpen,
}) => {
  const format = useFormat();
  const { unit, steps } = inSteps(days, mostBars);

  const bars = steps.map(step => {
    const parts = series.map(({ valueOf, ...part }) => ({
      ...part,
      value: valueOf(step),
    }));
    const dates = [...new Set([step.from, step.to])].map(day =>
      format.date(day, 'day'),
    );
    return {
      parts,
      name: joinLabels(
        dates.join(' – '),
        ...parts.map(({ label, value }) => `${label} ${Math.round(value)}`),
      ),
      value: parts.reduce((sum, { value }) => sum + value, 0),
      figure: figureOf(step) > 0 ? format.number(figureOf(step)) : '',
      tick: formatTick(step, unit, steps.length, format),
      onPress: () => onOpen(step),
    };
  });

  return (
    <>
      <View style={styles.chart}>
        <BarChart bars={bars} height={140} gap={steps.length > 14 ? 3 : 6} />
      </View>
      <Line wrap gap={4}>
        {series.map(({ label, tone }) => (
          <Key key={tone} label={label} tone={tone} />
        ))}
      </Line>
    </>
  );
};

const styles = StyleSheet.create({
  chart: { flexGrow: 1, justifyContent: 'flex-end' },
  key: { marginEnd: 10 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});
