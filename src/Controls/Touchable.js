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

  const press = async () => {
    if (isBusy.current) return;
    isBusy.current = true;
    try {
      await onPress();
    } finally {
      isBusy.current = false;
    }
  };

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      style={({ pressed, hovered }) => [
        style,
        hovered && { opacity: 0.92 },
        (pressed || disabled) && { opacity: 0.55 },
      ]}
      {...props}
    />
  );
};
