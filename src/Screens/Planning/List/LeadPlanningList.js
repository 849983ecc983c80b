import { useCallback } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { useVisitEditing } from '../Editing/useVisitEditing.js';
import { PlanningList } from './PlanningList.js';

/** Adds the selection of visits to the list. An agent's app never loads it. */
export const LeadPlanningList = ({ route }) => {
  const { t } = useTranslation();
  const { selectedIds, hasBar, toggleSelection, toggleVisit, overlay } =
    useVisitEditing();
  const userId = route.params?.agentId;
  const handleToggle = useCallback(
    visit => toggleVisit({ visit, userId }),
    [toggleVisit, userId],
  );

  const selection = {
    selectedIds,
    hasBar,
    onToggle: handleToggle,
    chip: (
      <Chip
        title={t('board.select')}
        isSelected={Boolean(selectedIds)}
        onPress={toggleSelection}
      />
    ),
  };
  return (
    <>
      <PlanningList route={route} selection={selection} />
      {overlay}
    </>
  );
};
