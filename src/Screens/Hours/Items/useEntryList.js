import { useNavigation } from '@react-navigation/native';
import { workTimeId } from '@tidyround/domain/interventions/workTimes';
import { isLead, reaches } from '@tidyround/domain/people/roles';
import { useMemo } from 'react';
import { useStore } from 'react-redux';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { toast } from '../../../Controls/Toasts.js';
import { useMe } from '../../../Hooks/useRecords.js';
import { selectRecords } from '../../../Redux/selectors.js';
import { CorrectButton, ReviewButtons } from '../Controls/Correction.js';
import { EntryItem, EntryMarks, EntryName } from './EntryItem.js';
import { useAmountColumns } from './useAmountColumns.js';

const ICON_COLUMN_WIDTH = 60;
const BUTTONS_COLUMN_WIDTH = 204;

const isToCome = ({ clock, absenceKind, date, differenceMin }, today) =>
  clock === 'idle' && (absenceKind ? date > today : differenceMin === null);

const buildRow = (entry, today) => ({
  ...entry,
  id: workTimeId(entry.interventionId, entry.userId),
  isToCome: isToCome(entry, today),
});

const useOpenEntry = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useStore();
  const me = useMe();

  return ({ interventionId: id, assignmentId, userId, date }) => {
    if (!reaches(selectRecords(store.getState()), me, userId)) {
      toast(t('hours.inAnotherTeam'), 'bad');
    } else if (assignmentId) {
      navigation.navigate('Visit', { id: assignmentId, date });
    } else {
      navigation.navigate('Intervention', { id });
    }
  };
};

/**
 * A List's props for `entries`: those to review, then the newest, then those to
 * come. `correction` is from `useCorrection`.
 */
export const useEntryList = (entries, correction) => {
  const { t } = useTranslation();
  const me = useMe();
  const today = useToday();
  const amountColumns = useAmountColumns();
  const openEntry = useOpenEntry();

  const items = useMemo(() => {
    const rows = entries.map(entry => buildRow(entry, today));
    const toCome = rows.filter(row => row.isToCome && !row.needsReview);
    return [
      ...rows.filter(row => row.needsReview),
      ...rows.filter(row => !row.needsReview && !row.isToCome).reverse(),
      ...(toCome.length > 0
        ? [{ id: 'toCome', heading: t('hours.toCome') }]
        : []),
      ...toCome,
    ];
  }, [entries, today, t]);

  const renderActions = (row, { fill } = {}) => {
    if (!isLead(me)) return null;
    if (row.needsReview) {
      return <ReviewButtons entry={row} correction={correction} fill={fill} />;
    }
    return (
      !row.isToCome &&
      row.userId !== me.id && (
        <CorrectButton entry={row} onPress={correction.open} />
      )
    );
  };
  const hasReviewButtons = isLead(me) && items[0]?.needsReview;

  return {
    items,
    onOpen: openEntry,
    renderCard: row => (
      <EntryItem
        entry={row}
        actions={renderActions(row, { fill: true })}
        onPress={() => openEntry(row)}
      />
    ),
    columns: [
      {
        title: t('hours.views.visits'),
        flex: 1.3,
        render: row => <EntryName entry={row} />,
      },
      amountColumns.plannedMin,
      amountColumns.workedMin,
      amountColumns.differenceMin,
      { render: row => <EntryMarks entry={row} /> },
      {
        width: hasReviewButtons ? BUTTONS_COLUMN_WIDTH : ICON_COLUMN_WIDTH,
        hasButtons: true,
        render: row => (
          <Column fill style={{ alignItems: 'flex-end' }}>
            {renderActions(row)}
          </Column>
        ),
      },
    ],
  };
};
