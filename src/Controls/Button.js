import { useTheme } from '@rneui/themed';
import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { BUTTON_HEIGHT, RADIUS, TARGET } from '../Themes/metrics.js';
import { Count } from './Chips.js';
import { Icon } from './Icon.js';
import { memoizePressable } from './memoizePressable.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

// A quick save would only make a spinner flicker.
const SPINNER_DELAY_MS = 200;

/** `kind` is 'solid', 'outline' or 'plain'. `fill` shares out a Line's width. */
export const Button = memoizePressable(function Button({
  title,
  icon,
  kind = 'solid',
  tone = 'brand',
  small,
  fill,
  onPress,
  style,
  ...props
}) {
  const { colors } = useTheme().theme;
  const [isSlow, setIsSlow] = useState(false);
  const ink = kind === 'solid' ? 'onBrand' : tone;

  const press = async () => {
    const timer = setTimeout(() => setIsSlow(true), SPINNER_DELAY_MS);
    try {
      await onPress();
    } finally {
      clearTimeout(timer);
      setIsSlow(false);
    }
  };

  return (
    <Touchable
      onPress={press}
      style={[
        styles.button,
        small && styles.small,
        fill && styles.fill,
        kind === 'solid' && { backgroundColor: colors[tone] },
        kind === 'outline' && { borderWidth: 1, borderColor: colors[tone] },
        style,
      ]}
      {...props}
    >
      {isSlow ? (
        <ActivityIndicator color={colors[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} tone={ink} />
      )}
      <Text
        variant="label"
        tone={ink}
        center
        style={small && styles.smallTitle}
      >
        {title}
      </Text>
    </Touchable>
  );
});

export const IconButton = memoizePressable(function IconButton({
  icon,
  tone = 'brand',
  size = 24,
  count,
  style,
  ...props
}) {
  return (
    <Touchable style={[styles.icon, style]} {...props}>
      <Icon name={icon} size={size} tone={tone} />
      {count > 0 && (
        <View style={styles.count}>
          <Count value={count} isLoud />
        </View>
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: {
    minHeight: BUTTON_HEIGHT,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADIUS.button,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  small: { minHeight: TARGET, paddingHorizontal: 12 },
  smallTitle: { fontSize: 14, lineHeight: 18 },
  fill: { flex: 1, paddingHorizontal: 8 },
  icon: {
    width: TARGET,
    height: TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  count: { position: 'absolute', top: 2, end: 0 },
});
