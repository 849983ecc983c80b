import { createMovedPlan } from '@tidyround/domain/planning/moves';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Avatar } from '../../../Controls/Avatar.js';
import { MenuSheet } from '../../../Controls/Sheets/MenuSheet.js';
import { useLookup } from '../../../Hooks/useRecords.js';
import { AgentPickerSheet } from '../Controls/AgentPickerSheet.js';

const listUndecidedIds = ({ visit, fromUserId }) =>
  fromUserId ? [] : visit.assignment.agentIds;

/**
 * Asks who takes the visits of `moves`. For a crew of several it first asks whom
 * they replace, and calls `onReopen` with the moves that have that answer.
 */
export const ReassignSheet = ({ moves, onReopen, onSave, onClose }) => {
  const { t } = useTranslation();
  const getUser = useLookup('users');
  const plans = useMemo(() => moves.map(createMovedPlan), [moves]);
  const undecidedIds = [...new Set(moves.flatMap(listUndecidedIds))];

  if (undecidedIds.length > 0) {
    const items = undecidedIds.map(fromUserId => ({
      leading: <Avatar name={getUser(fromUserId)?.displayName} size={38} />,
      title: getUser(fromUserId)?.displayName,
      onPress: () =>
        onReopen(
          moves.map(move =>
            listUndecidedIds(move).includes(fromUserId)
              ? { ...move, fromUserId }
              : move,
          ),
        ),
    }));
    return (
      <MenuSheet
        title={t('board.whoIsReplaced')}
        items={items}
        onClose={onClose}
      />
    );
  }

  const [{ fromUserId }] = moves;
  const nobody = {
    value: null,
    title: t('board.nobody'),
    subtitle: t('board.nobodyHint'),
  };
  return (
    <AgentPickerSheet
      title={t('cover.whoTakes', { count: moves.length })}
      plans={plans}
      excludedId={
        moves.every(move => move.fromUserId === fromUserId) && fromUserId
      }
      extraOptions={moves.some(move => move.fromUserId) ? [nobody] : []}
      onChange={toUserId => onSave(moves.map(move => ({ ...move, toUserId })))}
      onClose={onClose}
    />
  );
};
