import { useTheme } from '@rneui/themed';
import {
  RIGHT_TO_LEFT_MARK,
  addBidiMarks,
  hasArabicLetter,
} from '@tidyround/domain/text/bidi';
import { Children, memo } from 'react';
import { Platform, StyleSheet, Text as NativeText } from 'react-native';
import { useDirection } from '../Context/Direction.js';
import { memoizeStyle } from '../Themes/makeStyles.js';
import { MAX_FONT_SCALE, TYPE } from '../Themes/metrics.js';

const DEFAULT_TONES = { secondary: 'muted', caption: 'muted' };

const RTL_STYLE = {
  // Spacing disconnects Arabic letters.
  letterSpacing: 0,
  // React Native itself swaps 'left' and 'right' in a right-to-left view.
  ...Platform.select({ web: { textAlign: 'right' } }),
};

const isPrimitive = child => typeof child !== 'object';

const hasArabicText = children =>
  Children.toArray(children).some(child =>
    isPrimitive(child)
      ? hasArabicLetter(child)
      : hasArabicText(child.props.children),
  );

const markChildren = children => {
  const parts = Children.toArray(children);
  if (parts.every(isPrimitive)) return addBidiMarks(parts.join(''));
  return [
    // The parts form one paragraph, whose Arabic may all be in a nested Text.
    hasArabicText(parts) && RIGHT_TO_LEFT_MARK,
    ...parts.map(part =>
      isPrimitive(part) ? addBidiMarks(String(part)) : part,
    ),
  ];
};

const getTextStyle = memoizeStyle(
  ({ colors, fontFamily }, variant, tone, isRtl) => ({
    ...TYPE[variant],
    // The default follows the script, which would misalign an Arabic name in a French list.
    textAlign: 'left',
    ...(isRtl && RTL_STYLE),
    fontFamily,
    flexShrink: 1,
    // Without it, a browser never makes a flex item narrower than its longest word.
    maxWidth: '100%',
    color: colors[tone ?? DEFAULT_TONES[variant] ?? 'text'],
  }),
);

/** `variant` is a name from TYPE, and `tone` a colour of the theme. */
export const Text = memo(function Text({
  variant = 'body',
  tone,
  center,
  style,
  children,
  ...props
}) {
  const isRtl = useDirection() === 'rtl';
  const textStyle = getTextStyle(useTheme().theme, variant, tone, isRtl);
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={
        center || style
          ? [textStyle, center && styles.centered, style]
          : textStyle
      }
      {...props}
    >
      {isRtl ? markChildren(children) : children}
    </NativeText>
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
