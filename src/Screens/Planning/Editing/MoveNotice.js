import { changesCrew } from '@tidyround/domain/planning/moves';
import { useEffect } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { formatConflict } from '../formatAvailability.js';
import { ActionBar, BarButton } from './ActionBar.js';

const NOTICE_TIMEOUT_MS = 30_000;

const selectMessage = (records, moves, { t, format }) => {
  const [move] = moves;
  const { visit, date = visit.date, fromUserId, toUserId } = move;
  const values = {
    site: records.get('sites', visit.assignment.siteId)?.name,
    day: format.date(date, 'weekdayShort'),
    name: records.get('users', toUserId ?? fromUserId)?.displayName,
  };
  if (moves.length > 1) {
    return t(toUserId ? 'board.severalReassigned' : 'board.severalChanged', {
      ...values,
      number: moves.length,
    });
  }
  if (!changesCrew(move)) return t('board.moved', values);
  return t(toUserId ? 'board.reassigned' : 'board.unassigned', values);
};

const selectWarningText = (records, warning, { t, format }) => {
  if (!warning) return undefined;
  if (warning.closure)
    return joinLabels(t('board.siteClosed'), warning.closure.reason);
  return joinLabels(
    records.get('users', warning.userId)?.displayName,
    formatConflict(records, warning.conflict, { t, format }),
  );
};

/** Confirms the last moves. Its props are the result of `usePlanMoves`. */
export const MoveNotice = ({
  notice,
  dismissNotice,
  undoMoves,
  applyToFollowing,
}) => {
  const { t } = useTranslation();
  const format = useFormat();
  const message = useRecordSelector(selectMessage, notice.moves, { t, format });
  const warning = useRecordSelector(selectWarningText, notice.warning, {
    t,
    format,
  });

  useEffect(() => {
    if (notice.warning) return undefined;
    const timer = setTimeout(dismissNotice, NOTICE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [notice, dismissNotice]);

  return (
    <ActionBar message={message} warning={warning} onClose={dismissNotice}>
      {notice.canApplyToFollowing && (
        <BarButton
          title={t('board.applyToFollowing')}
          onPress={applyToFollowing}
        />
      )}
      {notice.canUndo && (
        <BarButton title={t('board.undo')} onPress={undoMoves} />
      )}
    </ActionBar>
  );
};
