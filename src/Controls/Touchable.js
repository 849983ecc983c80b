import { useRef } from 'react';
import { Pressable } from 'react-native';

/** Shows that it was pressed, and ignores taps while `onPress`'s promise is open. */
export const Touchable = ({
  onPress,
  label,
  role = 'button',
  disabled,
  style,
  ...props
}) => {
  const isBusy = useRef(false);

  const handlePress = async () => {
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
