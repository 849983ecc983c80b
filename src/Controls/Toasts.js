import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles } from '../Themes/makeStyles.js';
import { RADIUS } from '../Themes/metrics.js';
import { Icon } from './Icon.js';
import { Line } from './Layout.js';
import { Text } from './Text.js';

// Clear of the tabs, a floating button and a form's foot.
const BOTTOM_OFFSET = 144;

export const toast = (message, tone = 'good') => {
  // A browser reads an alert aloud by itself, and a phone does not.
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    text1: message,
    props: { tone },
    visibilityTime: tone === 'good' ? 2500 : 6000,
  });
};

export const hideToast = () => {
  Toast.hide();
};

const Bubble = ({ text1, props: { tone }, isVisible }) => {
  const styles = useStyles();
  if (!isVisible) return null;
  return (
    <Line role="alert" style={styles.bubble}>
      <Icon
        name={tone === 'good' ? 'check-circle' : 'alert-circle'}
        tone={`${tone}Tint`}
      />
      <Text variant="label" tone="card">
        {text1}
      </Text>
    </Line>
  );
};

const config = { success: props => <Bubble {...props} /> };

export const Toasts = () => {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
      <Toast
        config={config}
        position="bottom"
        bottomOffset={bottom + BOTTOM_OFFSET}
      />
    </View>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  untouchable: { pointerEvents: 'none' },
  bubble: {
    pointerEvents: 'none',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: RADIUS.card,
    backgroundColor: colors.text,
  },
}));
