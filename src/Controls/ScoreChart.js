import { useTheme } from '@rneui/themed';
import { TARGET_SCORE, bandOf } from '@tidyround/domain/quality/score';
import { View } from 'react-native';
import Svg, { Line as SvgLine } from 'react-native-svg';
import { useDirection } from '../Context/Direction.js';
import { chartColor } from '../Themes/colors.js';
import { makeStyles } from '../Themes/makeStyles.js';
import { Text, joinLabels } from './Text.js';
import { Touchable } from './Touchable.js';

const MAX_SCORE = 100;
const DOT_SIZE = 8;
const LABEL_HEIGHT = 22;

const getDotTone = (score, target) => {
  if (score >= target) return 'brand';
  return bandOf(score) === 'bad' ? 'bad' : 'warning';
};

const Point = ({ name, score, tick, onPress, y, color, height }) => {
  const styles = useStyles();
  const Frame = onPress ? Touchable : View;
  const figure = String(score ?? '–');
  return (
    <Frame
      // Voice control finds a button by the words that it shows.
      aria-label={
        onPress ? joinLabels(figure, tick, name) : `${name}: ${figure}`
      }
      style={styles.column}
      {...(onPress ? { onPress } : { accessible: true, role: 'img' })}
    >
      <View
        style={[
          styles.plot,
          { height, paddingBottom: height - y - DOT_SIZE / 2 },
        ]}
      >
        {score !== null && (
          <>
            <Text
              variant="secondary"
              maxFontSizeMultiplier={1.2}
              style={styles.score}
            >
              {score}
            </Text>
            <View style={[styles.dot, { backgroundColor: color }]} />
          </>
        )}
      </View>
      {Boolean(tick) && (
        <Text variant="secondary" center numberOfLines={1} style={styles.tick}>
          {tick}
        </Text>
      )}
    </Frame>
  );
};

/**
 * Scores over time as a line, with `target` dashed. Each of `points` is
 * `{ name, score, tick, onPress }`: `name` is read aloud, `tick` stands under
 * the point, and the line skips a null `score`.
 */
export const ScoreChart = ({ points, target = TARGET_SCORE, height = 80 }) => {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  const minScore =
    Math.min(target, ...points.map(({ score }) => score ?? target)) - 5;
  const top = LABEL_HEIGHT + DOT_SIZE / 2;
  const scale = (height - top - DOT_SIZE / 2) / (MAX_SCORE - minScore);
  const getY = score => top + (MAX_SCORE - score) * scale;
  const isRtl = useDirection() === 'rtl';
  const getX = index => {
    const percent = ((index + 0.5) * 100) / points.length;
    return `${isRtl ? 100 - percent : percent}%`;
  };
  const vertices = points.flatMap(({ score }, index) =>
    score === null ? [] : { x: getX(index), y: getY(score) },
  );

  return (
    <View style={styles.chart}>
      <Svg aria-hidden width="100%" height={height} style={styles.lines}>
        <SvgLine
          x1="0"
          x2="100%"
          y1={getY(target)}
          y2={getY(target)}
          stroke={colors.muted}
          strokeDasharray="3 4"
        />
        {vertices.slice(1).map(({ x, y }, index) => (
          <SvgLine
            key={x}
            x1={vertices[index].x}
            y1={vertices[index].y}
            x2={x}
            y2={y}
            stroke={colors.brand}
            strokeWidth={2}
          />
        ))}
      </Svg>
      {points.map((point, index) => (
        <Point
          key={index}
          {...point}
          y={getY(point.score ?? target)}
          color={chartColor(colors, getDotTone(point.score, target))}
          height={height}
        />
      ))}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  chart: { flexDirection: 'row' },
  lines: { position: 'absolute' },
  column: { flex: 1, gap: 2 },
  plot: { alignItems: 'center', justifyContent: 'flex-end' },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
  // Masks the target line, which would strike through a score just under it.
  score: {
    paddingHorizontal: 2,
    marginBottom: 2,
    lineHeight: 14,
    backgroundColor: colors.card,
  },
  tick: { fontSize: 11 },
}));
