import { useNavigation, useRoute } from '@react-navigation/native';
import { weekOf } from '@tidyround/domain/time/period';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { selectTotals } from '../selectors.js';
import { ReviewMark, TotalsBar, TotalsItem, TotalsName } from './TotalsItem.js';
import { useAmountColumns } from './useAmountColumns.js';

const weekWithin = (monday, { from, to }) => ({
  from: [monday, from].sort()[1],
  to: [weekOf(monday).to, to].sort()[0],
});

/** A List's props for the totals by person, site or week. Each opens its visits. */
export const useTotalsList = (entries, view, period) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const amountColumns = useAmountColumns();
  const items = useRecordSelector(selectTotals, entries, view);
  const amounts = [
    amountColumns.plannedMin,
    items.some(({ absenceMin }) => absenceMin > 0) && amountColumns.absenceMin,
    amountColumns.workedMin,
    {
      ...amountColumns.differenceMin,
      title: t('hours.pastDifference'),
      width: 190,
    },
  ].filter(Boolean);

  const filtersByView = {
    people: userId => ({ userId }),
    sites: siteId => ({ siteId }),
    weeks: monday => weekWithin(monday, period),
  };
  const onOpen = ({ id }) =>
    navigation.push('Hours', {
      ...params,
      view: 'visits',
      ...filtersByView[view](id),
    });

  return {
    items,
    onOpen,
    renderCard: row => (
      <TotalsItem view={view} totals={row} onPress={() => onOpen(row)} />
    ),
    columns: [
      {
        title: t(`hours.views.${view}`),
        flex: 1.6,
        render: row => <TotalsName view={view} totals={row} />,
      },
      ...amounts,
      {
        render: row => (
          <Column fill>
            <TotalsBar totals={row} />
          </Column>
        ),
      },
      { render: row => <ReviewMark totals={row} /> },
    ],
  };
};
