import glyphs from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { Text as NativeText, View } from 'react-native';
import { useDirection } from '../Context/Direction.js';
import { memoizeStyle } from '../Themes/makeStyles.js';

// Icons that point along the reading direction. Screens name the left-to-right one.
const DIRECTIONAL_ICON =
  /\b(left|right|send|undo|login|logout|trending|bulleted|bullhorn)\b|^text$/;

const getIconStyle = memoizeStyle((fontSize, color, isMirrored) => ({
  fontSize,
  color,
  fontFamily: 'MaterialDesignIcons',
  fontWeight: 'normal',
  fontStyle: 'normal',
  ...(isMirrored && { transform: 'scaleX(-1)' }),
}));

const getCircleStyle = memoizeStyle((size, backgroundColor) => ({
  width: size,
  height: size,
  borderRadius: size / 2,
  alignItems: 'center',
  justifyContent: 'center',
  backgroundColor,
}));

// The package's own component adds two wrappers, state and an effect for
// loading the font at run time, which a linked font does not need.
export const Icon = memo(function Icon({ name, size = 22, tone = 'text' }) {
  const { colors } = useTheme().theme;
  const isMirrored = useDirection() === 'rtl' && DIRECTIONAL_ICON.test(name);
  return (
    <NativeText
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      style={getIconStyle(size, colors[tone], isMirrored)}
    >
      {name in glyphs && String.fromCodePoint(glyphs[name])}
    </NativeText>
  );
});

export const Circle = ({ size, tone = 'brand', isSolid, style, ...props }) => {
  const { colors } = useTheme().theme;
  const circle = getCircleStyle(size, colors[isSolid ? tone : `${tone}Tint`]);
  return <View style={[circle, style]} {...props} />;
};

export const IconCircle = memo(function IconCircle({
  icon,
  size = 38,
  tone = 'brand',
}) {
  return (
    <Circle size={size} tone={tone}>
      <Icon name={icon} size={Math.round(size * 0.58)} tone={tone} />
    </Circle>
  );
});
