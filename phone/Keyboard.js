import { View, useWindowDimensions } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// In a shorter window (a phone in landscape), a footer above the keyboard would cover the field.
const MIN_HEIGHT_FOR_FOOTER = 500;

const FOOTER_HEIGHT = 96;
const FIELD_ERROR_HEIGHT = 32;

const useIsFooterRaised = () =>
  useWindowDimensions().height >= MIN_HEIGHT_FOR_FOOTER;

/** Pads its content above the keyboard, because an edge-to-edge window does not resize. */
export const KeyboardArea = props => {
  const { bottom } = useSafeAreaInsets();
  const isFooterRaised = useIsFooterRaised();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      enabled={isFooterRaised}
      // The keyboard covers the bottom inset, which the content already pads.
      keyboardVerticalOffset={-bottom}
      {...props}
    />
  );
};

/**
 * A ScrollView that keeps the focused field visible above the keyboard. It adds the
 * keyboard's height to its content, so it must not be inside a KeyboardArea.
 */
export const KeyboardScroll = props => {
  const footerHeight = useIsFooterRaised() ? FOOTER_HEIGHT : 0;
  return (
    <KeyboardAwareScrollView
      bottomOffset={footerHeight + FIELD_ERROR_HEIGHT}
      {...props}
    />
  );
};

/** The footer below a KeyboardScroll. It rises with the keyboard. */
export const KeyboardFooter = props => {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={useIsFooterRaised()}
      offset={{ opened: bottom }}
      {...props}
    />
  );
};

const selectKeyboardHeight = ({ isVisible, height }) =>
  isVisible ? height : 0;

/** Fills the part of a bottom sheet that the keyboard covers, above the bottom inset. */
export const KeyboardSpacer = () => {
  const { bottom } = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(selectKeyboardHeight);
  return <View style={{ height: Math.max(keyboardHeight - bottom, 0) }} />;
};
