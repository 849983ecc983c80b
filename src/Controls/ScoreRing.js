import { useTheme } from '@rneui/themed';
import { bandOf } from '@tidyround/domain/quality/score';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { useTranslation } from '../Context/Language.js';
import { chartColor } from '../Themes/colors.js';
import { Text } from './Text.js';

/** A quality score inside a ring of its band's colour. A null score is an empty ring. */
export const ScoreRing = ({ score, size = 48 }) => {
  const { t } = useTranslation();
  const { colors } = useTheme().theme;
  const fontSize = Math.round(size * 0.33);
  const strokeWidth = Math.round(size / 10);
  const middle = size / 2;
  const r = middle - strokeWidth / 2;
  const ring = { cx: middle, cy: middle, r, strokeWidth, fill: 'none' };
  const around = 2 * Math.PI * r;
  return (
    <View
      accessible
      role="img"
      aria-label={
        score === null ? t('quality.noScore') : t('quality.scoreOf', { score })
      }
    >
      <Svg width={size} height={size}>
        <Circle {...ring} stroke={colors.border} />
        <Circle
          {...ring}
          stroke={chartColor(colors, bandOf(score))}
          strokeDasharray={[(around * score) / 100, around]}
          transform={`rotate(-90 ${middle} ${middle})`}
        />
      </Svg>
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
