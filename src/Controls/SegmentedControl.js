import { View } from 'react-native';
import { useIsNarrow } from '../Hooks/useIsNarrow.js';
import { useIsWide } from '../Hooks/useIsWide.js';
import { makeStyles } from '../Themes/makeStyles.js';
import { RADIUS, TARGET } from '../Themes/metrics.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

/**
 * Switches between views of one list. `options` are `{ value, label }`. The
 * segments share the control's width, and wrap when large text needs more.
 */
export const SegmentedControl = ({
  label,
  options,
  value,
  onChange,
  style,
}) => {
  const styles = useStyles();
  const isWide = useIsWide();
  const isCompact = useIsNarrow() && options.length > 3;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isSelected}
            style={styles.segment}
            onPress={() => onChange(option.value)}
          >
            <View
              style={[
                styles.thumb,
                isWide && styles.wideThumb,
                isCompact && styles.compactThumb,
                isSelected && styles.selectedThumb,
              ]}
            >
              <Text
                variant={isCompact ? 'small' : 'caption'}
                tone={isSelected ? 'text' : 'muted'}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: RADIUS.button,
    backgroundColor: colors.border,
  },
  segment: { flexGrow: 1, minHeight: TARGET, padding: 3 },
  thumb: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADIUS.field,
  },
  wideThumb: { paddingHorizontal: 12 },
  compactThumb: { paddingHorizontal: 1 },
  selectedThumb: {
    backgroundColor: colors.selectedSegment,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
