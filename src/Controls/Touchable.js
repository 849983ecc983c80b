import { useRef } from 'react';
import { Pressable } from 'react-native';
import { doubleTapGuard } from './doubleTapGuard.js';

/**
 * Shows that it was pressed. It ignores presses while `onPress`'s promise is
 * pending, and the second press of a double tap. `isRepeatable` marks a control
 * that is meant to be tapped in quick succession, such as a stepper.
 */
export const Touchable = ({
  onPress,
  label,
  role = 'button',
  isRepeatable = role === 'checkbox',
  disabled,
  style,
  ...props
}) => {
  const isBusy = useRef(false);

  const handlePress = async event => {
    if (!doubleTapGuard.acceptPress(event, isRepeatable)) return;
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await onPress();
    } finally {
      isBusy.current = false;
    }
  };

  // Pressable activates on Space only when its role is 'button'.
  const pressOnSpace = event => {
    if (event.key !== ' ') return;
    event.preventDefault();
    if (!event.repeat && !disabled) handlePress();
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onTouchStart={doubleTapGuard.handleTouchStart}
      onPress={handlePress}
      onKeyDown={role === 'button' ? undefined : pressOnSpace}
      style={({ pressed, hovered }) => [
        style,
        hovered && { opacity: 0.92 },
        (pressed || disabled) && { opacity: 0.55 },
      ]}
      {...props}
    />
  );
};
