import { isAbsent } from '@tidyround/domain/requests/absences';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { List } from '../../../Controls/Lists/List.js';
import { ListScreen } from '../../../Controls/Lists/ListScreen.js';
import { PickerSheet } from '../../../Controls/Sheets/PickerSheet.js';
import { EmptyState } from '../../../Controls/States.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import { useTeamOptions } from '../useTeamOptions.js';
import { AbsenteeItem } from './AbsenteeItem.js';
import { CoverVisitItem } from './CoverVisitItem.js';
import { MarkAbsentCard } from './MarkAbsentCard.js';
import { OffersSheet } from './OffersSheet.js';
import { PeriodChips } from './PeriodChips.js';
import { UnassignedItem } from './UnassignedItem.js';
import { useAbsentees } from './useAbsentees.js';

const buildListItems = ({ user, absences, visits, toCover, laterVisits }) => [
  { id: user.id, user, absences, toCover, laterVisits },
  ...visits.map(visit => ({
    id: `${user.id} ${visit.id}`,
    user,
    visit,
    toCover: toCover.includes(visit) ? [visit] : [],
  })),
];

const buildUnassignedItems = visits => [
  { id: 'unassigned', toCover: visits },
  ...visits.map(visit => ({ id: visit.id, visit, toCover: [visit] })),
];

export const CoverScreen = ({
  navigation: { setParams },
  route: { params },
}) => {
  const { t } = useTranslation();
  const team = useTeamOptions();
  const { from, to, absentees, unassignedVisits } = useAbsentees(params);
  const [isPicking, setIsPicking] = useState(false);
  const [offeredId, setOfferedId] = useState(null);

  const agent = useRecord('users', params?.agentId);
  const isAgentAbsent = useRecordSelector(isAbsent, agent?.id, from);
  const isMarking =
    team.some(({ value }) => value === agent?.id) && !isAgentAbsent;
  const items = absentees
    .filter(({ user }) => !agent || user === agent)
    .flatMap(buildListItems)
    .concat(
      !agent && unassignedVisits.length > 0
        ? buildUnassignedItems(unassignedVisits)
        : [],
    );
  const offered = items.find(({ id }) => id === offeredId);

  const renderCard = item => {
    const onChoose = () => setOfferedId(item.id);
    if (!item.visit && !item.user)
      return <UnassignedItem visits={item.toCover} onChoose={onChoose} />;
    return item.visit ? (
      <CoverVisitItem
        assignmentId={item.visit.assignment.id}
        date={item.visit.date}
        isCovered={item.toCover.length === 0}
        onChoose={onChoose}
      />
    ) : (
      <AbsenteeItem
        {...item}
        onChoose={onChoose}
        onExtendPeriod={lastDay => setParams({ from, to: lastDay })}
      />
    );
  };

  const chips = (
    <>
      {agent && (
        <Chip
          isSelected
          icon="close"
          title={agent.displayName}
          onPress={() => setParams({ agentId: undefined })}
        />
      )}
      <PeriodChips from={from} to={to} onChange={setParams} />
    </>
  );
  const marking = isMarking && (
    <MarkAbsentCard
      key={`${agent.id} ${from}`}
      agentId={agent.id}
      name={agent.displayName}
      day={from}
      onSaved={setParams}
    />
  );
  const empty = (
    <EmptyState
      icon="account-check-outline"
      tone="good"
      message={t('cover.none')}
      hint={t('cover.noneHint')}
    />
  );
  const create = {
    title: t('requests.types.absence'),
    label: t('cover.markSomeone'),
    onPress: () => setIsPicking(true),
  };

  return (
    <ListScreen
      title={t('cover.title')}
      chips={chips}
      create={!isMarking && create}
    >
      <List
        header={marking}
        items={items}
        renderCard={renderCard}
        empty={isMarking ? null : empty}
      />

      {isPicking && (
        <PickerSheet
          title={t('cover.whoIsAbsent')}
          options={team}
          onChange={agentId => setParams({ agentId })}
          onClose={() => setIsPicking(false)}
        />
      )}
      {offered?.toCover.length > 0 && (
        <OffersSheet
          absentee={offered.user}
          visits={offered.toCover}
          onClose={() => setOfferedId(null)}
        />
      )}
    </ListScreen>
  );
};
