import { useNavigation } from '@react-navigation/native';
import { needsReview } from '@tidyround/domain/hours/hours';
import { workTimeId } from '@tidyround/domain/interventions/workTimes';
import { isLead } from '@tidyround/domain/people/roles';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';
import { CorrectButton } from '../Controls/Correction.js';
import { EntryItem, EntryMarks, EntryName } from './EntryItem.js';
import { useAmountColumns } from './useTotalsList.js';

const isToCome = ({ clock, differenceMin }) =>
  clock === 'idle' && differenceMin === null;

const withId = entry => ({
  ...entry,
  id: workTimeId(entry.interventionId, entry.userId),
});

/** A List's props for entries: those to review, then the newest, then those to come. */
export const useEntryList = (entries, onCorrect) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const records = useRecords();
  const me = useMe();
  const amounts = useAmountColumns();

  const items = useMemo(() => {
    const rows = entries.map(withId);
    const toCome = rows.filter(isToCome);
    return [
      ...rows.filter(needsReview),
      ...rows.filter(row => !needsReview(row) && !isToCome(row)).reverse(),
      ...(toCome.length > 0
        ? [{ id: 'toCome', heading: t('hours.toCome') }]
        : []),
      ...toCome,
    ];
  }, [entries, t]);

  const onOpen = ({
    interventionId: id,
    assignmentId,
    date,
    clock,
    correction,
  }) =>
    clock !== 'idle' || correction || records.get('interventions', id)
      ? navigation.navigate('Intervention', { id })
      : navigation.navigate('Visit', { id: assignmentId, date });
  const renderCorrectButton = row =>
    isLead(me) &&
    row.userId !== me.id &&
    !isToCome(row) && <CorrectButton entry={row} onPress={onCorrect} />;

  return {
    items,
    onOpen,
    renderCard: row => (
      <EntryItem
        entry={row}
        action={renderCorrectButton(row)}
        onPress={() => onOpen(row)}
      />
    ),
    columns: [
      {
        title: t('hours.views.visits'),
        flex: 1.3,
        render: row => <EntryName entry={row} />,
      },
      ...amounts,
      { render: row => <EntryMarks entry={row} /> },
      { width: 60, hasButtons: true, render: renderCorrectButton },
    ],
  };
};
