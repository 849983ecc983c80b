import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { chartColor } from '../Themes/colors.js';
import { Text, joinLabels } from './Text.js';
import { Touchable } from './Touchable.js';

const Bar = ({
  name,
  value,
  figure = value ?? '–',
  tick,
  tone = 'brand',
  parts,
  scale,
  onPress,
}) => {
  const { colors } = useTheme().theme;
  const Frame = onPress ? Touchable : View;
  const height = Math.max(3, value * scale);
  const label = parts ? name : `${name}: ${figure}`;
  return (
    <Frame
      // Voice control finds a button by the words that it shows.
      aria-label={onPress ? joinLabels(String(figure), tick, name) : label}
      style={styles.column}
      {...(onPress ? { onPress } : { accessible: true, role: 'img' })}
    >
      <Text variant="secondary" center numberOfLines={1}>
        {figure}
      </Text>
      <View
        style={[
          styles.bar,
          parts && styles.slim,
          { height, backgroundColor: colors.border },
        ]}
      >
        {(parts ?? [{ value, tone }]).map(part => (
          <View
            key={part.tone}
            style={{
              flexGrow: value ? part.value / value : 0,
              backgroundColor: chartColor(colors, part.tone),
            }}
          />
        ))}
      </View>
      {tick && (
        <Text variant="secondary" center numberOfLines={1} style={styles.tick}>
          {tick}
        </Text>
      )}
    </Frame>
  );
};

/**
 * Each bar is `{ name, value, figure, tick, tone, onPress }`. `name` is read
 * aloud, `tick` stands under the bar, and a null value leaves a gap. A stacked
 * bar also lists its `{ value, tone }` `parts`, from the bottom up.
 */
export const BarChart = ({
  bars,
  most = Math.max(1, ...bars.map(bar => bar.value)),
  height = 56,
  gap = 8,
}) => (
  <View style={[styles.chart, { gap }]}>
    {bars.map(bar => (
      <Bar key={bar.name} {...bar} scale={height / most} />
    ))}
  </View>
);

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: 2, justifyContent: 'flex-end' },
  bar: {
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopStartRadius: 4,
    borderTopEndRadius: 4,
  },
  slim: { width: '100%', maxWidth: 44, alignSelf: 'center' },
  tick: { fontSize: 11 },
});
