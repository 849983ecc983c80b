import { useNavigation, useRoute } from '@react-navigation/native';
import { totalsBy } from '@tidyround/domain/hours/totals';
import { sortBy } from '@tidyround/domain/text/sorting';
import { weekOf } from '@tidyround/domain/time/period';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';
import { useRecords } from '../../../Hooks/useRecords.js';
import { formatDifference } from '../wording.js';
import { ReviewMark, TotalsBar, TotalsItem, TotalsName } from './TotalsItem.js';

const weekWithin = (monday, { from, to }) => ({
  from: [monday, from].sort()[1],
  to: [weekOf(monday).to, to].sort()[0],
});

/** The planned, worked and difference columns, of totals and of entries alike. */
export const useAmountColumns = () => {
  const { t } = useTranslation();
  return [
    {
      title: t('hours.planned'),
      width: 100,
      render: ({ plannedMin }) =>
        plannedMin > 0 ? formatMinutes(plannedMin) : '–',
    },
    {
      title: t('hours.worked'),
      width: 100,
      render: ({ workedMin }) => (
        <Text variant="label">{formatMinutes(workedMin)}</Text>
      ),
    },
    {
      title: t('hours.difference'),
      width: 100,
      render: ({ differenceMin }) => formatDifference(differenceMin),
    },
  ];
};

/** A List's props for the totals by person, site or week. Each opens its visits. */
export const useTotalsList = (entries, view, period) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const records = useRecords();
  const amounts = useAmountColumns();

  const items = useMemo(() => {
    if (view === 'visits') return [];
    const totals = totalsBy(view, entries, records);
    return view === 'weeks'
      ? totals
      : sortBy(totals, ({ reviewCount }) => reviewCount === 0);
  }, [view, entries, records]);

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
