import { useRef, useState } from 'react';
import { View } from 'react-native';
import { DirectionView } from '../../../Context/Direction.js';
import { useTranslation } from '../../../Context/Language.js';
import { PIN_LENGTH } from '../../../Controllers/Session/pin.js';
import { Icon } from '../../../Controls/Icon.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useWordFailure } from '../../../Hooks/useFailure.js';
import { makeStyles } from '../../../Themes/makeStyles.js';
import { RADIUS } from '../../../Themes/metrics.js';

const DIGIT_ROWS = ['123', '456', '789'];

const Dots = ({ filledCount }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <Line
      accessible
      role="img"
      aria-label={t('sharedPhone.digitsEntered', {
        entered: filledCount,
        total: PIN_LENGTH,
      })}
      gap={18}
      style={styles.dots}
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, index < filledCount && styles.filledDot]}
        />
      ))}
    </Line>
  );
};

/** Calls `onComplete(digits)` at the last digit. It may resolve with an error message to show. */
export const PinPad = ({ title, onComplete }) => {
  const styles = useStyles();
  const { t } = useTranslation();
  const wordFailure = useWordFailure();
  // A ref, because two quick presses can precede one render.
  const digits = useRef('');
  const [digitCount, setDigitCount] = useState(0);
  const [errorMessage, setErrorMessage] = useState();

  const setDigits = value => {
    digits.current = value;
    setDigitCount(value.length);
  };

  const submitDigits = async () => {
    try {
      setErrorMessage(await onComplete(digits.current));
    } catch (error) {
      setErrorMessage(wordFailure(error));
    }
    setDigits('');
  };

  const editDigits = value => {
    if (digits.current.length === PIN_LENGTH) return;
    setErrorMessage(undefined);
    setDigits(value);
    if (value.length === PIN_LENGTH) submitDigits();
  };

  const renderDigit = digit => (
    <Touchable
      key={digit}
      isRepeatable
      onPress={() => editDigits(digits.current + digit)}
      style={[styles.key, styles.digitKey]}
    >
      <Text variant="figure" style={styles.digit}>
        {digit}
      </Text>
    </Touchable>
  );

  return (
    <Column gap={14} style={styles.pad}>
      <Text role="heading" aria-level={2} variant="heading" center>
        {title}
      </Text>
      <DirectionView direction="ltr" style={styles.keys}>
        <Dots filledCount={digitCount} />
        <View aria-live="polite" style={styles.error}>
          <Text variant="caption" tone="bad" center>
            {errorMessage}
          </Text>
        </View>
        {DIGIT_ROWS.map(row => (
          <Line key={row}>{[...row].map(renderDigit)}</Line>
        ))}
        <Line>
          <View style={styles.key} />
          {renderDigit('0')}
          <Touchable
            isRepeatable
            label={t('sharedPhone.deleteDigit')}
            onPress={() => editDigits(digits.current.slice(0, -1))}
            style={styles.key}
          >
            <Icon name="backspace-outline" size={26} />
          </Touchable>
        </Line>
      </DirectionView>
    </Column>
  );
};

const useStyles = makeStyles(({ colors }) => ({
  pad: { paddingTop: 20 },
  keys: { gap: 8 },
  dots: { alignSelf: 'center' },
  dot: {
    width: 18,
    height: 18,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.brand,
  },
  filledDot: { backgroundColor: colors.brand },
  // Reserved, so that a message moves no key.
  error: { minHeight: 18 },
  key: {
    flex: 1,
    minHeight: 62,
    alignItems: 'center',
    justifyContent: 'center',
  },
  digitKey: {
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  digit: { fontSize: 24, fontWeight: '700' },
}));
