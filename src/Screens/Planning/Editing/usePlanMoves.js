import { createConflictFinder } from '@tidyround/domain/planning/conflicts';
import { editAssignment } from '@tidyround/domain/planning/editAssignment';
import { getLockReason } from '@tidyround/domain/planning/locks';
import {
  buildFollowingEdits,
  buildMoveEdit,
  buildUndoEdit,
  changesCrew,
  changesDate,
  findMoveWarning,
  getMoveProblem,
} from '@tidyround/domain/planning/moves';
import { Refusal } from '@tidyround/domain/records/refusal';
import { useCallback, useState } from 'react';
import { useServices, useUserSession } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { useAttempt } from '../../../Hooks/useFailure.js';
import { useGetPlanContext } from './useGetPlanContext.js';

const buildNotice = (moves, context) => {
  const { records } = context;
  const findConflicts = createConflictFinder(context);
  return {
    moves,
    warning: moves
      .map(move => findMoveWarning(move, { records, findConflicts }))
      .find(Boolean),
    // A visit that was to reschedule cannot go back to a day that is over.
    canUndo: moves.every(({ visit }) => !getLockReason(visit, context)),
    canApplyToFollowing:
      moves.length === 1 && buildFollowingEdits(records, moves[0]).length > 0,
  };
};

/** Saves moves (domain/planning/moves.js). `notice` describes the last ones until it is dismissed. */
export const usePlanMoves = () => {
  const { t } = useTranslation();
  const { newId } = useServices();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const getContext = useGetPlanContext();
  const [notice, setNotice] = useState(null);
  const dismissNotice = useCallback(() => setNotice(null), []);

  const submitEdits = edits =>
    submitAll(edits.map(edit => [editAssignment, { ...edit, newId: newId() }]));

  /** Saves all of `requestedMoves` or none, and returns whether it did. */
  const saveMoves = requestedMoves =>
    attempt(async () => {
      const reason = requestedMoves
        .map(move => getMoveProblem(move, getContext()))
        .find(Boolean);
      if (reason) throw new Refusal('changed', { reason });
      const moves = requestedMoves.filter(
        move => changesDate(move) || changesCrew(move),
      );
      if (moves.length === 0) return;
      await submitEdits(moves.map(buildMoveEdit));
      setNotice(buildNotice(moves, getContext()));
    });

  const amendLastMoves = (buildEdits, message) => {
    dismissNotice();
    const { records } = getContext();
    return attempt(() => {
      const edits = notice.moves.flatMap(move => buildEdits(records, move));
      if (edits.length === 0) throw new Refusal('changed');
      return submitEdits(edits);
    }, message);
  };

  return {
    notice,
    saveMoves,
    dismissNotice,
    undoMoves: () => amendLastMoves(buildUndoEdit, t('board.undone')),
    applyToFollowing: () =>
      amendLastMoves(buildFollowingEdits, t('board.appliedToFollowing')),
  };
};
