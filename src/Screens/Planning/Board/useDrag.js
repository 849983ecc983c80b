import {
  findReplacedId,
  getImmovableReason,
  getMoveProblem,
} from '@tidyround/domain/planning/moves';
import { addDays } from '@tidyround/domain/time/dates';
import { useRef, useState } from 'react';
import { useDirection } from '../../../Context/Direction.js';
import { useTranslation } from '../../../Context/Language.js';
import { toast } from '../../../Controls/Toasts.js';
import { useGetPlanContext } from '../Editing/useGetPlanContext.js';

const KEY_STEPS = {
  ArrowUp: { rows: -1, days: 0 },
  ArrowDown: { rows: 1, days: 0 },
  ArrowLeft: { rows: 0, days: -1 },
  ArrowRight: { rows: 0, days: 1 },
};

export const isArrowKey = key => key in KEY_STEPS;

/** A source is a `visit` in a `row`. Returns its entry for `useVisitEditing`. */
export const toEntry = ({ visit, row }) => ({
  visit,
  userId: row.kind === 'agent' ? row.id : undefined,
});

const getDestination = (source, { row, date }) => {
  if (row.kind === 'agent') return { date, toUserId: row.id };
  const isUnassigned = row.kind === 'cover' && source.row.kind === 'agent';
  return isUnassigned ? { date, toUserId: null } : { date };
};

/**
 * The visit that is being moved across the board: its `source`, its `target`
 * `{ row, date, isValid }`, and the `mode`, which is held, pointer or keyboard.
 */
export const useDrag = ({ rows, days, by, listRef, moveVisit }) => {
  const { t } = useTranslation();
  const daySign = useDirection() === 'rtl' ? -1 : 1;
  const getContext = useGetPlanContext();
  const [renderedState, setRenderedState] = useState(null);
  // A release can follow a move before React has rendered it.
  const stateRef = useRef(null);
  const setState = state => {
    stateRef.current = state;
    setRenderedState(state);
  };

  const setTarget = (rowIndex, date) => {
    if (!stateRef.current) return;
    const { source, target } = stateRef.current;
    // A visit belongs to its site, so among sites only its day changes.
    const row = rows[rowIndex] && (by === 'site' ? source.row : rows[rowIndex]);
    if (row?.id === target?.row.id && (!row || date === target.date)) return;

    const context = getContext();
    const { visit, userId } = toEntry(source);
    const fromUserId = userId ?? findReplacedId(context.records, visit);
    const isValid =
      row &&
      !getMoveProblem(
        { visit, fromUserId, ...getDestination(source, { row, date }) },
        context,
      );
    setState({ ...stateRef.current, target: row && { row, date, isValid } });
  };

  return {
    ...renderedState,
    setTarget,
    canMove: ({ visit }) => !getImmovableReason(visit, getContext()),

    /** Returns false, and tells the user why, if the visit cannot be moved. */
    start: (source, mode) => {
      const reason = getImmovableReason(source.visit, getContext());
      if (reason) toast(t(`refusals.${reason}`), 'warning');
      else setState({ source, mode });
      return !reason;
    },

    stepTarget: key => {
      const { source, target = { row: source.row, date: source.visit.date } } =
        stateRef.current;
      const step = KEY_STEPS[key];
      const rowIndex =
        rows.findIndex(({ id }) => id === target.row.id) + step.rows;
      const date = addDays(target.date, step.days * daySign);
      if (!rows[rowIndex] || !days.includes(date)) return;
      setTarget(rowIndex, date);
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (rowIndex <= startIndex || rowIndex >= endIndex - 1) {
        listRef.current.scrollToIndex({ index: rowIndex, viewPosition: 0.5 });
      }
    },

    cancel: () => setState(null),

    /** Saves the move, if there is a target. Resolves with the row that then holds the visit. */
    drop: async () => {
      const { source, target } = stateRef.current ?? {};
      setState(null);
      const isMoved =
        target &&
        (await moveVisit(toEntry(source), getDestination(source, target)));
      return isMoved ? target.row : source?.row;
    },
  };
};
