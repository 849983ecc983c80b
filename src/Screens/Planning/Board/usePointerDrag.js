import { useEffect, useRef, useState } from 'react';
import { Animated, PanResponder } from 'react-native';
import { useStableCallbacks } from '../../../Hooks/useStableCallbacks.js';

const DRAG_THRESHOLD = 4;
const SCROLL_EDGE = 32;
const SCROLL_STEP = 20;
const SCROLL_INTERVAL_MS = 30;

const measureView = view =>
  new Promise(resolve =>
    view.measure((_x, _y, width, height, x, y) =>
      resolve({ x, y, width, height }),
    ),
  );

const isWithin = (value, start, length) =>
  value >= start && value < start + length;

/** The index of the visible row that is `y` below the top edge of `list`, or -1. */
const findRowIndex = (list, y) => {
  const { startIndex, endIndex } = list.computeVisibleIndices();
  const contentY = y + list.getAbsoluteLastScrollOffset();
  for (let index = startIndex; index <= endIndex; index++) {
    const layout = list.getLayout(index);
    if (layout && isWithin(contentY, layout.y, layout.height)) return index;
  }
  return -1;
};

/**
 * Drives `drag` (see useDrag) with a mouse at once, and with a finger after a long
 * press. One responder on the board serves every block, which only reports its presses.
 * `onHold(source)` is called when a long press ends without a move.
 */
export const usePointerDrag = ({
  drag,
  listRef,
  bodyRef,
  dayViews,
  onHold,
}) => {
  const [ghostOffset] = useState(() => new Animated.ValueXY());
  // `{ source, isLifted, isMoving, point, measuring, body, columns }` from press to release.
  const gestureRef = useRef(null);

  const updateTarget = () => {
    const { point, body, columns } = gestureRef.current ?? {};
    if (!point || !body) return;
    // Relative to the top centre, which is the same in both writing directions.
    ghostOffset.setValue({
      x: point.x - body.x - body.width / 2,
      y: point.y - body.y,
    });
    const column = columns.find(({ x, width }) => isWithin(point.x, x, width));
    const isInside = column && isWithin(point.y, body.y, body.height);
    drag.setTarget(
      isInside ? findRowIndex(listRef.current, point.y - body.y) : -1,
      column?.date,
    );
  };

  const scrollNearEdge = () => {
    const { point, body } = gestureRef.current ?? {};
    if (!point || !body) return;
    const direction =
      Number(point.y > body.y + body.height - SCROLL_EDGE) -
      Number(point.y < body.y + SCROLL_EDGE);
    if (direction !== 0) {
      const offset =
        listRef.current.getAbsoluteLastScrollOffset() + direction * SCROLL_STEP;
      listRef.current.scrollToOffset({
        offset: Math.max(0, offset),
        animated: false,
      });
    }
    // A mouse wheel also scrolls the rows under a still pointer.
    updateTarget();
  };

  const measureBoard = async gesture => {
    const [body, ...columns] = await Promise.all([
      measureView(bodyRef.current),
      ...[...dayViews].map(async ([date, view]) => ({
        date,
        ...(await measureView(view)),
      })),
    ]);
    Object.assign(gesture, { body, columns });
  };

  const { onTick, ...responderCallbacks } = useStableCallbacks({
    onTick: scrollNearEdge,
    onMoveShouldSetPanResponderCapture: ({ nativeEvent }, { dx, dy }) => {
      const gesture = gestureRef.current;
      const canDrag =
        gesture && (gesture.isLifted || nativeEvent.type === 'mousemove');
      if (!canDrag || Math.hypot(dx, dy) < DRAG_THRESHOLD) return false;
      gesture.isMoving = true;
      gesture.point = { x: nativeEvent.pageX, y: nativeEvent.pageY };
      return true;
    },
    onPanResponderGrant: () => {
      drag.start(gestureRef.current.source, 'pointer');
      updateTarget();
    },
    onPanResponderMove: ({ nativeEvent: { pageX, pageY } }) => {
      if (gestureRef.current) gestureRef.current.point = { x: pageX, y: pageY };
      updateTarget();
    },
    onPanResponderRelease: async () => {
      await gestureRef.current?.measuring;
      updateTarget();
      gestureRef.current = null;
      drag.drop();
      // The dropped block unmounts, and Ctrl+Z needs the focus to stay on the board.
      bodyRef.current?.focus();
    },
    onPanResponderTerminate: () => {
      gestureRef.current = null;
      drag.cancel();
    },
    onPanResponderTerminationRequest: () => false,
  });
  const [{ panHandlers }] = useState(() =>
    PanResponder.create(responderCallbacks),
  );

  const isDragging = drag.mode === 'pointer';
  useEffect(() => {
    if (!isDragging) return undefined;
    const timer = setInterval(onTick, SCROLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isDragging, onTick]);

  return {
    panHandlers,
    ghostOffset,
    beginPress: source => {
      const gesture = { source };
      gesture.measuring = measureBoard(gesture);
      gestureRef.current = gesture;
    },
    liftVisit: source => {
      if (gestureRef.current?.source.visit.id !== source.visit.id) return;
      gestureRef.current.isLifted = true;
      if (drag.canMove(source)) drag.start(source, 'held');
    },
    endPress: () => {
      const gesture = gestureRef.current;
      if (!gesture || gesture.isMoving) return;
      gestureRef.current = null;
      if (!gesture.isLifted) return;
      drag.cancel();
      onHold(gesture.source);
    },
  };
};
