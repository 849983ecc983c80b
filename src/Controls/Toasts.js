import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { makeStyles } from '../Themes/makeStyles.js';
import { RADIUS } from '../Themes/metrics.js';
import { Icon } from './Icon.js';
import { Line } from './Layout.js';
import { Note } from './Note.js';
import { Text } from './Text.js';

// Clear of the tabs, a floating button and a form's foot.
const BOTTOM_OFFSET = 144;

const SUCCESS_DURATION_MS = 2500;
const PROBLEM_DURATION_MS = 6000;

// The `showProblem` function of each open sheet, topmost last.
const sheetHandlers = [];

const showBubble = (message, tone) =>
  Toast.show({
    text1: message,
    props: { tone },
    visibilityTime: tone === 'good' ? SUCCESS_DURATION_MS : PROBLEM_DURATION_MS,
  });

export const toast = (message, tone = 'good') => {
  // A browser reads an alert aloud by itself, and a phone does not.
  AccessibilityInfo.announceForAccessibility(message);
  const showInSheet = sheetHandlers.at(-1);
  if (showInSheet && tone !== 'good') showInSheet(message, tone);
  else showBubble(message, tone);
};

/**
 * Shows errors and warnings inside a sheet, whose Modal would cover a toast.
 * One that is still showing when the sheet closes becomes a toast.
 */
export const SheetToast = () => {
  const [problem, setProblem] = useState(null);

  useEffect(() => {
    let current = null;
    let timer;
    const updateProblem = next => {
      current = next;
      setProblem(next);
    };
    const showProblem = (message, tone) => {
      updateProblem({ message, tone });
      clearTimeout(timer);
      timer = setTimeout(() => updateProblem(null), PROBLEM_DURATION_MS);
    };
    sheetHandlers.push(showProblem);
    return () => {
      sheetHandlers.splice(sheetHandlers.indexOf(showProblem), 1);
      clearTimeout(timer);
      if (current) showBubble(current.message, current.tone);
    };
  }, []);

  return problem && <Note tone={problem.tone}>{problem.message}</Note>;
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
