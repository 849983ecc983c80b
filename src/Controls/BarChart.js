import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { chartColor } from '../Themes/colors.js';
import { Text, joinLabels } from './Text.js';
import { Touchable } from './Touchable.js';

const Bar = ({ name, value, figure, tick, parts, scale, onPress }) => {
  const { colors } = useTheme().theme;
  const height = Math.max(3, value * scale);
  return (
    <Touchable
      // Voice control finds a button by the words that it shows.
      label={joinLabels(figure, tick, name)}
      style={styles.column}
      onPress={onPress}
    >
      <Text variant="secondary" center numberOfLines={1}>
        {figure}
      </Text>
      <View style={[styles.bar, { height, backgroundColor: colors.border }]}>
        {parts.map(part => (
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
    </Touchable>
  );
};

/**
 * Each bar is `{ name, value, parts, figure, tick, onPress }`. `name` is read aloud,
 * `tick` stands under the bar, and the `{ value, tone }` `parts` stack from the bottom up.
 */
export const BarChart = ({ bars, height, gap }) => {
  const scale = height / Math.max(1, ...bars.map(bar => bar.value));
  return (
    <View style={[styles.chart, { gap }]}>
      {bars.map(bar => (
        <Bar key={bar.name} {...bar} scale={scale} />
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row' },
  column: { flex: 1, gap: 2, justifyContent: 'flex-end' },
  bar: {
    width: '100%',
    maxWidth: 44,
    alignSelf: 'center',
    flexDirection: 'column-reverse',
    overflow: 'hidden',
    borderTopStartRadius: 4,
    borderTopEndRadius: 4,
  },
  tick: { fontSize: 11 },
});
