const DOUBLE_TAP_TIMEOUT_MS = 500;
const DOUBLE_TAP_RADIUS = 24;

const isDoubleTap = (first, second) =>
  second.time - first.time < DOUBLE_TAP_TIMEOUT_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_RADIUS;

/**
 * Rejects the second press of a double tap, whichever control receives it: the
 * first press may have navigated, opened a sheet or removed a row. Touches are
 * compared by their native timestamps, so a slow render changes nothing.
 */
export const createDoubleTapGuard = () => {
  let currentTouch = null;
  let lastPress = {};

  return {
    handleTouchStart: ({ nativeEvent }) => {
      const { pageX: x, pageY: y } = nativeEvent.changedTouches[0];
      // React Native and the DOM capitalise this property differently.
      const time = nativeEvent.timestamp ?? nativeEvent.timeStamp;
      currentTouch = { x, y, time };
    },

    /** A second press is accepted only if it and the first are both `isRepeatable`. */
    acceptPress: (event, isRepeatable = false) => {
      const touch = currentTouch;
      currentTouch = null;
      // `detail` is a mouse's click count, and 0 for a keyboard or a screen reader.
      const isSecondPress = touch
        ? lastPress.touch && isDoubleTap(lastPress.touch, touch)
        : event?.detail > 1;
      if (isSecondPress && !(isRepeatable && lastPress.isRepeatable))
        return false;
      lastPress = { touch, isRepeatable };
      return true;
    },
  };
};

export const doubleTapGuard = createDoubleTapGuard();
