import { normalizeDigits } from '@tidyround/domain/text/digits';
import { StyleSheet, TextInput as NativeTextInput } from 'react-native';
import { useDirection } from '../../Context/Direction.js';

/** Every text input. Arabic digits become 0-9, except in passwords, multiline text and with `keepsDigits`. */
export const TextInput = ({ onChangeText, keepsDigits, style, ...props }) => {
  const isRtl = useDirection() === 'rtl';
  const isVerbatim =
    keepsDigits || props.multiline || 'secureTextEntry' in props;
  return (
    <NativeTextInput
      onChangeText={text =>
        onChangeText(isVerbatim ? text : normalizeDigits(text))
      }
      style={
        isRtl
          ? [styles.rtl, props.inputMode && styles.ltrContent, style]
          : style
      }
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // Unlike a Text, an input does not swap 'left' and 'right'.
  rtl: { textAlign: 'right' },
  // Numbers, e-mail addresses and URLs.
  ltrContent: { writingDirection: 'ltr' },
});
