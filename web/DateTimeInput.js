import { parseTypedTime } from '@tidyround/domain/time/parseTypedTime';
import { useState } from 'react';
import {
  StyleSheet,
  Text,
  View,
  unstable_createElement as createElement,
} from 'react-native';
import { TextInput } from '../src/Controls/Forms/TextInput.js';

/**
 * `<input type="date">` uses the browser's format, so it lies invisible over
 * `text`. It supplies the calendar, and appears only while digits are typed in it.
 */
const DateInput = ({
  label,
  value,
  text,
  icon,
  onChange,
  colorScheme,
  style,
}) => {
  const [isFocused, setIsFocused] = useState(false);
  const [isTyping, setIsTyping] = useState(false);

  const input = createElement('input', {
    type: 'date',
    'aria-label': label,
    value: value ?? '',
    // Limits the year to four digits.
    max: '9999-12-31',
    onChange: ({ target }) => onChange(target.value || null),
    onClick: ({ target }) => target.showPicker(),
    onKeyDown: ({ key }) => /^\d$/.test(key) && setIsTyping(true),
    onFocus: () => setIsFocused(true),
    onBlur: () => {
      setIsFocused(false);
      setIsTyping(false);
    },
    style: [
      style,
      styles.overlay,
      !isTyping && styles.invisible,
      { colorScheme },
    ],
  });

  return (
    <View style={[styles.frame, isFocused && styles.focusRing]}>
      <View aria-hidden style={isTyping && styles.invisible}>
        <Text style={[style, styles.beforeIcon]}>{text}</Text>
        <View style={styles.icon}>{icon}</View>
      </View>
      {input}
    </View>
  );
};

/** A text input, because `<input type="time">` shows AM and PM in some browser locales. */
const TimeInput = ({ label, value, icon, onChange, style }) => {
  const [typedText, setTypedText] = useState(null);
  // The form may replace `value` while the input has the focus.
  const isTyping = typedText !== null && parseTypedTime(typedText) === value;

  const handleChangeText = text => {
    setTypedText(text);
    onChange(parseTypedTime(text));
  };

  return (
    <View style={styles.frame}>
      <TextInput
        aria-label={label}
        inputMode="numeric"
        autoComplete="off"
        selectTextOnFocus
        placeholder="--:--"
        value={isTyping ? typedText : (value ?? '')}
        onChangeText={handleChangeText}
        onBlur={() => setTypedText(null)}
        style={[style, styles.beforeIcon]}
      />
      <View style={styles.icon}>{icon}</View>
    </View>
  );
};

export const DateTimeInput = ({ mode, ...props }) =>
  mode === 'date' ? <DateInput {...props} /> : <TimeInput {...props} />;

const styles = StyleSheet.create({
  frame: { flex: 1, minWidth: 0 },
  focusRing: { outlineStyle: 'auto' },
  overlay: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    paddingVertical: 0,
    boxSizing: 'border-box',
    borderWidth: 0,
    backgroundColor: 'transparent',
    cursor: 'pointer',
  },
  invisible: { opacity: 0 },
  beforeIcon: { paddingEnd: 36 },
  icon: {
    position: 'absolute',
    end: 12,
    height: '100%',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
});
