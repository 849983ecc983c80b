import isEqual from 'fast-deep-equal';
import { memo, useCallback, useInsertionEffect, useRef } from 'react';
import { shallowEqual } from 'react-redux';

const arePropsEqual = (
  { style, ...props },
  { style: nextStyle, ...nextProps },
) => shallowEqual(props, nextProps) && isEqual(style, nextStyle);

/**
 * Like `memo`, but a new `onPress` or an equal `style` causes no render either.
 * A press calls the latest `onPress`. A Pressable costs as much as eight Views.
 */
export const memoizePressable = Component => {
  const Memoized = memo(Component, arePropsEqual);
  return function StablePress(props) {
    const latestOnPress = useRef(null);
    useInsertionEffect(() => {
      latestOnPress.current = props.onPress;
    });
    const handlePress = useCallback(() => latestOnPress.current(), []);
    return <Memoized {...props} onPress={handlePress} />;
  };
};
