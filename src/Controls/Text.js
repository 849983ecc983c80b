import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { StyleSheet, Text as NativeText } from 'react-native';
import { memoizeStyle } from '../Themes/makeStyles.js';
import { MAX_FONT_SCALE, TYPE } from '../Themes/metrics.js';

const DEFAULT_TONES = { secondary: 'muted', caption: 'muted' };

const getTextStyle = memoizeStyle(({ colors, fontFamily }, variant, tone) => ({
  ...TYPE[variant],
  fontFamily,
  flexShrink: 1,
  // Without it, a browser never makes a flex item narrower than its longest word.
  maxWidth: '100%',
  color: colors[tone ?? DEFAULT_TONES[variant] ?? 'text'],
}));

/** `variant` is a name from TYPE, and `tone` a colour of the theme. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  center,
  style,
  ...props
}) {
  const textStyle = getTextStyle(useTheme().theme, variant, tone);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={
        center || style
          ? [textStyle, center && styles.centered, style]
          : textStyle
      }
      {...props}
    />
  );
});

/** The small heading above a group of cards. */
export const Caption = ({ children }) => (
  <Text
    variant="caption"
    role="heading"
    aria-level={2}
    style={styles.uppercase}
  >
    {children}
  </Text>
);

/** Joins the parts that are there with a middle dot. */
export const joinLabels = (...parts) => parts.filter(Boolean).join(' · ');

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  uppercase: { textTransform: 'uppercase' },
});
