import {
  findReplacedId,
  getImmovableReason,
} from '@tidyround/domain/planning/moves';
import { findPlannedVisit } from '@tidyround/domain/planning/visits';
import { useCallback, useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { toast } from '../../../Controls/Toasts.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { DateSheet } from '../Controls/DateSheet.js';
import { CancelVisitsSheet } from './CancelVisitsSheet.js';
import { MoveNotice } from './MoveNotice.js';
import { ReassignSheet } from './ReassignSheet.js';
import { SelectionBar } from './SelectionBar.js';
import { useGetPlanContext } from './useGetPlanContext.js';
import { usePlanMoves } from './usePlanMoves.js';

const ACTION_ICONS = {
  reassign: 'account-switch-outline',
  move: 'calendar-arrow-right',
  cancel: 'calendar-remove-outline',
};

/** Turns each entry into a Move with no destination, for the visit as it now stands. */
const resolveEntries = (records, entries) =>
  entries.flatMap(({ visit: { assignment, date }, userId }) => {
    const visit = findPlannedVisit(records, assignment.id, date);
    if (!visit) return [];
    const isInCrew = visit.assignment.agentIds.includes(userId);
    return {
      visit,
      fromUserId: isInCrew ? userId : findReplacedId(records, visit),
    };
  });

const toggleEntry = (entries, entry) => {
  const otherEntries = entries.filter(
    ({ visit }) => visit.id !== entry.visit.id,
  );
  return otherEntries.length < entries.length
    ? otherEntries
    : [...entries, entry];
};

/**
 * Selects, moves, reassigns and cancels visits, for the board and the phone's list.
 * An entry is `{ visit, userId }`, where `userId` is the person whom a reassignment
 * replaces, if known. `selectedIds` is undefined unless a selection is in progress.
 * `overlay` holds the bar and the sheets, and goes after the screen.
 */
export const useVisitEditing = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const getContext = useGetPlanContext();
  const planMoves = usePlanMoves();
  const [selection, setSelection] = useState(null);
  const [sheet, setSheet] = useState(null);
  const closeSheet = () => setSheet(null);
  const endSelection = () => setSelection(null);

  const toggleVisit = useCallback(
    entry => {
      const reason = getImmovableReason(entry.visit, getContext());
      // A visit that ended without a start can still be cancelled.
      const isSelectable = !reason || reason === 'visit_past';
      if (!isSelectable) toast(t(`refusals.${reason}`), 'warning');
      setSelection(entries =>
        isSelectable
          ? toggleEntry(entries ?? [], entry)
          : entries &&
            entries.filter(({ visit }) => visit.id !== entry.visit.id),
      );
    },
    [getContext, t],
  );

  const saveSelection = async moves => {
    if (await planMoves.saveMoves(moves)) endSelection();
  };

  const renderSheet = (action, moves) => {
    const visits = moves.map(({ visit }) => visit);
    if (action === 'cancel') {
      return (
        <CancelVisitsSheet
          visits={visits}
          onSaved={endSelection}
          onClose={closeSheet}
        />
      );
    }
    if (action === 'reassign') {
      return (
        <ReassignSheet
          moves={moves}
          onReopen={nextMoves => setSheet(renderSheet(action, nextMoves))}
          onSave={saveSelection}
          onClose={closeSheet}
        />
      );
    }
    const moveTo = date =>
      saveSelection(moves.map(move => ({ ...move, date })));
    return (
      <DateSheet
        title={t('board.moveTo')}
        date={visits[0].date}
        onChange={moveTo}
        onClose={closeSheet}
      />
    );
  };

  const listActions = entries =>
    Object.entries(ACTION_ICONS).map(([action, icon]) => ({
      action,
      icon,
      title: t(`board.actions.${action}`),
      onPress: () => {
        const moves = resolveEntries(getContext().records, entries);
        if (moves.length > 0) setSheet(renderSheet(action, moves));
        else toast(t('planning.gone'), 'warning');
      },
    }));

  const openMenu = (entry, onOpen) => {
    const { visit } = entry;
    const context = getContext();
    const reason = getImmovableReason(visit, context);
    const actions = listActions([entry]).filter(
      ({ action }) =>
        !reason || (reason === 'visit_past' && action === 'cancel'),
    );
    const items = [
      {
        icon: 'text-box-outline',
        title: t('board.open'),
        subtitle: reason && t(`refusals.${reason}`),
        onPress: onOpen,
      },
      ...actions.map(({ action, ...item }) => item),
      actions.length > 0 && {
        icon: 'checkbox-multiple-marked-outline',
        title: t('board.select'),
        onPress: () => toggleVisit(entry),
      },
    ];
    const title = joinLabels(
      context.records.get('sites', visit.assignment.siteId)?.name,
      format.date(visit.date, 'weekdayShort'),
    );
    setSheet(<MenuSheet title={title} items={items} onClose={closeSheet} />);
  };

  const bar = selection ? (
    <SelectionBar
      count={selection.length}
      actions={listActions(selection)}
      onClose={endSelection}
    />
  ) : (
    planMoves.notice && <MoveNotice {...planMoves} />
  );

  return {
    planMoves,
    selectedIds: selection?.map(({ visit }) => visit.id),
    hasBar: Boolean(bar),
    toggleSelection: () => setSelection(selection ? null : []),
    toggleVisit,
    openMenu,
    moveVisit: (entry, destination) =>
      planMoves.saveMoves(
        resolveEntries(getContext().records, [entry]).map(move => ({
          ...move,
          ...destination,
        })),
      ),
    overlay: (
      <>
        {bar}
        {sheet}
      </>
    ),
  };
};
