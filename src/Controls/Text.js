import { StyleSheet, Text as NativeText } from 'react-native';
import { lightColors } from '../Themes/colors.js';
import { makeStyles } from '../Themes/makeStyles.js';
import { MAX_FONT_SCALE, TYPE } from '../Themes/metrics.js';

const MUTED_VARIANTS = ['secondary', 'caption'];

/** `variant` is a name from TYPE, and `tone` a colour of the theme. */
export const Text = ({ variant = 'body', tone, center, style, ...props }) => {
  const variantStyles = useVariantStyles();
  const toneStyles = useToneStyles();
  const defaultTone = MUTED_VARIANTS.includes(variant) ? 'muted' : 'text';
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        variantStyles[variant],
        toneStyles[tone ?? defaultTone],
        center && styles.centered,
        style,
      ]}
      {...props}
    />
  );
};

/** The small heading above a group of cards. */
export const Caption = ({ children }) => (
  <Text
    variant="caption"
    role="heading"
    aria-level={2}
    style={{ textTransform: 'uppercase' }}
  >
    {children}
  </Text>
);

/** Joins the parts that are there with a middle dot. */
export const joinLabels = (...parts) => parts.filter(Boolean).join(' · ');

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });

const useVariantStyles = makeStyles(({ fontFamily }) =>
  Object.fromEntries(
    Object.entries(TYPE).map(([variant, font]) => [
      variant,
      { ...font, fontFamily, flexShrink: 1 },
    ]),
  ),
);

const useToneStyles = makeStyles(({ colors }) =>
  Object.fromEntries(
    Object.keys(lightColors).map(tone => [tone, { color: colors[tone] }]),
  ),
);
