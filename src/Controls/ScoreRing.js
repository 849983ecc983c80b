import { useTheme } from '@rneui/themed';
import { bandOf } from '@tidyround/domain/quality/score';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle } from 'react-native-progress';
import { chartColor } from '../Themes/colors.js';
import { Text } from './Text.js';

/** A quality score inside a ring of its band's colour. A null score is an empty ring. */
export const ScoreRing = ({ score, size = 48 }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const fontSize = Math.round(size * 0.33);
  return (
    <View
      accessible
      role="img"
      aria-label={
        score === null ? t('quality.noScore') : t('quality.scoreOf', { score })
      }
    >
      <Circle
        animated={false}
        size={size}
        progress={(score ?? 0) / 100}
        thickness={Math.round(size / 10)}
        borderWidth={0}
        color={chartColor(colors, bandOf(score))}
        unfilledColor={colors.border}
        fill="none"
      />
      <View style={[StyleSheet.absoluteFill, styles.middle]}>
        <Text
          variant="figure"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.25 }}
        >
          {score ?? '–'}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  middle: { alignItems: 'center', justifyContent: 'center' },
});
