import { useTheme } from '@rneui/themed';
import { StyleSheet, View } from 'react-native';
import { chartColor } from '../Themes/colors.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * Each bar is `{ name, value, figure, tick, tone, onPress }`. `name` is read
 * aloud, `tick` stands under the bar, and a null value leaves a gap.
 */
export const BarChart = ({
  bars,
  most = Math.max(1, ...bars.map(bar => bar.value)),
  height = 56,
}) => {
  const { colors } = useTheme().theme;
  return (
    <View style={styles.chart}>
      {bars.map(
        ({
          name,
          value,
          figure = value ?? '–',
          tick,
          tone = 'brand',
          onPress,
        }) => {
          const Frame = onPress ? Touchable : View;
          const backgroundColor = value
            ? chartColor(colors, tone)
            : colors.border;
          return (
            <Frame
              key={name}
              aria-label={`${name}: ${figure}`}
              style={styles.column}
              {...(onPress ? { onPress } : { role: 'img' })}
            >
              <Text variant="secondary" center numberOfLines={1}>
                {figure}
              </Text>
              <View
                style={[
                  styles.bar,
                  {
                    backgroundColor,
                    height: Math.max(3, (value / most) * height),
                  },
                ]}
              />
              {tick && (
                <Text
                  variant="secondary"
                  center
                  numberOfLines={1}
                  style={styles.tick}
                >
                  {tick}
                </Text>
              )}
            </Frame>
          );
        },
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: 8 },
  column: { flex: 1, gap: 2, justifyContent: 'flex-end' },
  bar: { borderTopStartRadius: 4, borderTopEndRadius: 4 },
  tick: { fontSize: 11 },
});
