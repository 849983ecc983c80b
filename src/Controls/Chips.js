import { useTheme } from '@rneui/themed';
import { memo } from 'react';
import { View } from 'react-native';
import { makeStyles } from '../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../Themes/metrics.js';
import { Icon } from './Icon.js';
import { memoizePressable } from './memoizePressable.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/** A state, as a word and an icon: never as a colour alone. */
export const StatusChip = memo(function StatusChip({
  label,
  icon,
  tone = 'brand',
}) {
  const styles = useStyles();
  const { colors } = useTheme().theme;
  return (
    <View style={[styles.status, { backgroundColor: colors[`${tone}Tint`] }]}>
      {icon && <Icon name={icon} size={14} tone={tone} />}
      <Text variant="small" tone={tone}>
        {label}
      </Text>
    </View>
  );
});

export const Count = ({ value, tone = 'brand', isLoud }) => {
  const styles = useStyles();
  const label = value > 99 ? '99+' : value;
  if (!isLoud) return <StatusChip label={label} tone={tone} />;
  return (
    <View style={styles.loud}>
      <Text variant="small" tone="onHeader" maxFontSizeMultiplier={1.2}>
        {label}
      </Text>
    </View>
  );
};

/** A choice or a filter, which fills with the brand colour when selected. */
export const Chip = memoizePressable(function Chip({
  title,
  count,
  icon,
  isSelected,
  style,
  ...props
}) {
  const styles = useStyles();
  const ink = isSelected ? 'onBrand' : 'text';
  const state = props.role
    ? { 'aria-checked': isSelected }
    : { 'aria-pressed': isSelected };
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      style={[styles.chip, isSelected && styles.selected, style]}
      {...state}
      {...props}
    >
      <Text variant="caption" tone={ink} numberOfLines={1}>
        {title}
      </Text>
      {count > 0 && (
        <Text variant="caption" tone={isSelected ? ink : 'muted'}>
          {count}
        </Text>
      )}
      {icon && <Icon name={icon} size={18} tone={ink} />}
    </Touchable>
  );
});

const useStyles = makeStyles(({ colors }) => ({
  status: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 4,
    borderRadius: RADIUS.card,
  },
  loud: {
    minWidth: 18,
    paddingHorizontal: 4,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: colors.badge,
  },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: 280,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.brand, backgroundColor: colors.brand },
}));
