import { useRef, useState } from 'react';
import { useStableCallbacks } from '../../../Hooks/useStableCallbacks.js';
import { isArrowKey, toEntry } from './useDrag.js';
import { usePointerDrag } from './usePointerDrag.js';

const hasSelectModifier = ({ ctrlKey, metaKey, shiftKey }) =>
  Boolean(ctrlKey || metaKey || shiftKey);

/**
 * Turns the mouse, touch and keyboard events of the board into its actions. Returns
 * stable `handlers` for the blocks, and `bodyProps` for the View around the rows.
 */
export const useBoardInput = ({
  drag,
  editing,
  canPlan,
  listRef,
  dayViews,
  onOpen,
  onPlan,
}) => {
  const bodyRef = useRef(null);
  const isModifiedPress = useRef(false);
  const [focusRequest, setFocusRequest] = useState(null);

  const openMenu = source =>
    editing.openMenu(toEntry(source), () => onOpen(source.visit));
  const pointer = usePointerDrag({
    drag,
    listRef,
    bodyRef,
    dayViews,
    onHold: openMenu,
  });

  const handlers = useStableCallbacks({
    onPlan,
    onPress: source => {
      const isSelecting = editing.selectedIds || isModifiedPress.current;
      isModifiedPress.current = false;
      if (isSelecting) editing.toggleVisit(toEntry(source));
      else onOpen(source.visit);
    },
    onPressIn: (source, { nativeEvent }) => {
      if (!canPlan) return;
      isModifiedPress.current = hasSelectModifier(nativeEvent);
      pointer.beginPress(source);
    },
    onPressOut: pointer.endPress,
    onLongPress: source =>
      canPlan ? pointer.liftVisit(source) : onOpen(source.visit),
    onContextMenu: (source, event) => {
      // Pressable has already prevented the one that a long touch raises.
      if (!canPlan || event.isDefaultPrevented()) return;
      event.preventDefault();
      openMenu(source);
    },
    onKeyDown: (source, event) => {
      const { key, shiftKey } = event;
      if (!canPlan || !shiftKey || !isArrowKey(key)) return;
      event.preventDefault();
      // Otherwise the body would take the same key as a second step.
      event.stopPropagation();
      if (!drag.start(source, 'keyboard')) return;
      drag.stepTarget(key);
      // The block may be recycled as the rows scroll, so the body takes the next keys.
      bodyRef.current.focus();
    },
    onFocused: () => setFocusRequest(null),
  });

  const handleDragKey = async event => {
    const { source } = drag;
    if (event.key === 'Tab') return;
    event.preventDefault();
    if (isArrowKey(event.key)) {
      drag.stepTarget(event.key);
    } else if (event.key === 'Enter') {
      const row = await drag.drop();
      setFocusRequest({ rowId: row.id, visitId: source.visit.id });
    } else if (event.key === 'Escape') {
      drag.cancel();
      setFocusRequest({ rowId: source.row.id, visitId: source.visit.id });
    }
  };

  const handleShortcut = ({ key, ctrlKey, metaKey }) => {
    const { notice, undoMoves } = editing.planMoves;
    if (key === 'z' && (ctrlKey || metaKey) && notice?.canUndo) undoMoves();
    if (key === 'Escape' && editing.selectedIds) editing.toggleSelection();
  };

  const isKeyboardDrag = drag.mode === 'keyboard';
  const bodyProps = {
    ...pointer.panHandlers,
    ref: bodyRef,
    tabIndex: -1,
    onKeyDown: isKeyboardDrag ? handleDragKey : handleShortcut,
    onBlur: ({ target }) => {
      if (isKeyboardDrag && target === bodyRef.current) drag.cancel();
    },
  };
  return {
    handlers,
    bodyProps,
    focusRequest,
    ghostOffset: pointer.ghostOffset,
  };
};
