const { useEffect, useState } = require('react');
const { DeviceEventEmitter } = require('react-native');

const useKeyboardState = selector => {
  const [height, setHeight] = useState(0);
  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(
      'KeyboardController::keyboardWillShow',
      event => setHeight(event.height),
    );
    return () => subscription.remove();
  }, []);
  return selector({ height, isVisible: height > 0 });
};

const officialMock = require('react-native-keyboard-controller/jest');

// The official mock's plain views would not show which of them make room for the keyboard.
const markAsAvoidingKeyboard = Component =>
  function KeyboardView(props) {
    return <Component avoidsKeyboard {...props} />;
  };

module.exports = {
  ...officialMock,
  useKeyboardState,
  KeyboardAvoidingView: markAsAvoidingKeyboard(
    officialMock.KeyboardAvoidingView,
  ),
  KeyboardAwareScrollView: markAsAvoidingKeyboard(
    officialMock.KeyboardAwareScrollView,
  ),
};
