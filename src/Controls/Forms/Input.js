import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../../Themes/makeStyles.js';
import { MAX_FONT_SCALE, RADIUS, TARGET, TYPE } from '../../Themes/metrics.js';
import { Icon } from '../Icon.js';
import { TextInput } from './TextInput.js';

/** The grey box and the text inside it, which every kind of field shares. */
export const useInputStyles = makeStyles(({ colors, fontFamily }) => ({
  box: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.page,
    backgroundColor: colors.page,
  },
  focused: {
    borderColor: colors.brand,
    boxShadow: `inset 0 0 0 1px ${colors.brand}`,
  },
  invalid: { borderColor: colors.bad },
  withIcon: { paddingStart: 12 },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: 12,
    paddingVertical: 12,
    fontSize: TYPE.body.fontSize,
    fontFamily,
    color: colors.text,
  },
  placeholder: { color: colors.muted },
  // The box shows the focus instead.
  noOutline: { outlineWidth: 0, outlineStyle: 'solid' },
  multiline: {
    minHeight: 104,
    textAlignVertical: 'top',
    lineHeight: TYPE.body.lineHeight,
  },
}));

export const Input = ({ label, icon, action, isInvalid, style, ...props }) => {
  const styles = useInputStyles();
  const { colors } = useTheme().theme;
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        icon && styles.withIcon,
        style,
        isFocused && styles.focused,
        isInvalid && styles.invalid,
      ]}
    >
      {icon && <Icon name={icon} tone="brand" />}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.muted}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.text,
          styles.noOutline,
          props.multiline && styles.multiline,
        ]}
        {...props}
      />
      {action}
    </View>
  );
};
