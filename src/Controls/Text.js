import { useTheme } from '@rneui/themed';
import { Text as NativeText } from 'react-native';
import { TYPE } from '../Themes/metrics.js';

const QUIET = ['secondary', 'caption'];

/** `variant` is a name from TYPE, and `tone` a colour of the theme. */
export const Text = ({ variant = 'body', tone, center, style, ...props }) => {
  const { colors, fontFamily } = useTheme().theme;
  const color = colors[tone ?? (QUIET.includes(variant) ? 'muted' : 'text')];
  const textAlign = center ? 'center' : undefined;
  return (
    <NativeText
      style={[
        TYPE[variant],
        { color, fontFamily, textAlign, flexShrink: 1 },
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
export const dotted = (...parts) => parts.filter(Boolean).join(' · ');
