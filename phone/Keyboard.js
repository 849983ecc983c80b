import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
} from 'react-native-keyboard-controller';

// Room for a field's error, and for the form's foot that rides on the keyboard.
const ROOM_BELOW_FIELD = 128;

/** Ends where the keyboard begins. An edge-to-edge window does not shrink by itself. */
export const KeyboardArea = props => (
  <KeyboardAvoidingView behavior="padding" {...props} />
);

/** A ScrollView that keeps the field in use in sight. */
export const KeyboardScroll = props => (
  <KeyboardAwareScrollView bottomOffset={ROOM_BELOW_FIELD} {...props} />
);
