import { beforeEach, expect, test } from 'vitest';
import { createDoubleTapGuard } from '../../src/Controls/doubleTapGuard.js';

let guard;
beforeEach(() => {
  guard = createDoubleTapGuard();
});

/** Returns whether the guard accepts a touch at `timestamp` and `pageY`. */
const tapScreen = ({ timestamp, pageY = 800, isRepeatable }) => {
  const changedTouches = [{ pageX: 200, pageY }];
  guard.handleTouchStart({ nativeEvent: { timestamp, changedTouches } });
  return guard.acceptPress({}, isRepeatable);
};

test('rejects a second tap near the first', () => {
  tapScreen({ timestamp: 0 });
  expect(tapScreen({ timestamp: 300, pageY: 810 })).toBe(false);
});

test('accepts an immediate tap on the next row', () => {
  tapScreen({ timestamp: 0 });
  expect(tapScreen({ timestamp: 100, pageY: 756 })).toBe(true);
});

test('measures the timeout from the accepted tap, not from a rejected one', () => {
  tapScreen({ timestamp: 0 });
  tapScreen({ timestamp: 300 });
  expect(tapScreen({ timestamp: 500 })).toBe(true);
});

test('accepts every tap on a repeatable control', () => {
  const results = [0, 100, 200].map(timestamp =>
    tapScreen({ timestamp, isRepeatable: true }),
  );
  expect(results).toEqual([true, true, true]);
});

test('rejects a repeatable control that appears under a double tap', () => {
  tapScreen({ timestamp: 0 });
  expect(tapScreen({ timestamp: 100, isRepeatable: true })).toBe(false);
});

test('rejects an ordinary control that replaces a repeatable one', () => {
  tapScreen({ timestamp: 0, isRepeatable: true });
  expect(tapScreen({ timestamp: 100 })).toBe(false);
});

test('rejects only the second click of a mouse double click', () => {
  const results = [1, 2, 1].map(detail => guard.acceptPress({ detail }));
  expect(results).toEqual([true, false, true]);
});

test('accepts a keyboard or screen reader press straight after a tap', () => {
  tapScreen({ timestamp: 0 });
  expect(guard.acceptPress({ detail: 0 })).toBe(true);
});
