import { getLastMonth, parseMonthOr } from '@tidyround/domain/time/months';
import {
  formatMinutes,
  formatSignedMinutes,
} from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { StatusChip } from '../../Controls/Chips.js';
import { Column, Line } from '../../Controls/Layout.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { Note } from '../../Controls/Note.js';
import { MonthBand } from '../../Controls/PeriodBand.js';
import {
  FigureTile,
  FigureTiles,
} from '../../Controls/RecordPage/FigureTile.js';
import { LoadState } from '../../Controls/States.js';
import { Text } from '../../Controls/Text.js';
import { useLookup } from '../../Hooks/useRecords.js';
import { GapNote } from '../Hours/Controls/GapNote.js';
import { wordPercent } from '../Insights/wording.js';
import { getMarginPercent, getMarginTone } from './marginRating.js';
import { useMargins } from './useMargins.js';
import { useMoney } from './useMoney.js';

const TONE_ICONS = {
  bad: 'alert-circle-outline',
  warning: 'trending-down',
  good: 'check',
};

const MarginChip = ({ margin }) => {
  const { t } = useTranslation();
  const tone = getMarginTone(margin);
  return (
    <StatusChip
      tone={tone}
      icon={TONE_ICONS[tone]}
      label={wordPercent(getMarginPercent(margin), t)}
    />
  );
};

const MarginItem = ({ margin, onPress }) => {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const { name, marginCents, workedMin, soldMin, priceCents, costCents } =
    margin;
  return (
    <Card onPress={onPress} style={{ gap: 4 }}>
      <Line>
        <Column fill>
          <Text variant="title">{name}</Text>
        </Column>
        <Text variant="title" tone={marginCents < 0 ? 'bad' : 'text'}>
          {formatMoney(marginCents)}
        </Text>
      </Line>
      <Line>
        <Column fill>
          <Text variant="secondary">
            {t('contracts.workedOfSold', {
              worked: formatMinutes(workedMin, t),
              sold: formatMinutes(soldMin, t),
            })}
          </Text>
          <Text variant="secondary">
            {t('contracts.priceAndCost', {
              price: formatMoney(priceCents),
              cost: formatMoney(costCents),
            })}
          </Text>
        </Column>
        <MarginChip margin={margin} />
      </Line>
    </Card>
  );
};

const Totals = ({ margins }) => {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const sum = name =>
    margins.reduce((total, margin) => total + margin[name], 0);
  const total = {
    marginCents: sum('marginCents'),
    priceCents: sum('priceCents'),
  };
  const lossCount = margins.filter(({ marginCents }) => marginCents < 0).length;
  return (
    <FigureTiles>
      <FigureTile
        label={t('contracts.margin')}
        value={wordPercent(getMarginPercent(total), t)}
        detail={t('insights.outOf', {
          part: formatMoney(total.marginCents),
          whole: formatMoney(total.priceCents),
        })}
      />
      <FigureTile
        label={t('contracts.sitesAtLoss')}
        value={lossCount}
        tone={lossCount > 0 ? 'bad' : 'good'}
        detail={t('insights.outOf', { part: lossCount, whole: margins.length })}
      />
    </FigureTiles>
  );
};

/** A month's margin by site, worst first. */
export const MarginsScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const formatMoney = useMoney();
  const getSite = useLookup('sites');
  const lastMonth = getLastMonth(useToday());
  const month = parseMonthOr(lastMonth, params.month);
  const { data, error, reload } = useMargins(month);
  const margins = (data?.items ?? []).map(margin => ({
    ...margin,
    id: margin.siteId,
    name: getSite(margin.siteId)?.name,
  }));
  const openSite = ({ id }) => navigation.navigate('Site', { id });

  return (
    <ListScreen
      title={t('contracts.margins')}
      frame={{
        band: <MonthBand month={month} onChange={navigation.setParams} />,
      }}
      header={
        margins.length > 0 && (
          <Column gap={10}>
            {error && <GapNote gap="latestChanges" />}
            {month > lastMonth && <Note>{t('contracts.monthUnderWay')}</Note>}
            <Totals margins={margins} />
          </Column>
        )
      }
      listKey={month}
      items={margins}
      onOpen={openSite}
      renderCard={margin => (
        <MarginItem margin={margin} onPress={() => openSite(margin)} />
      )}
      columns={[
        {
          title: t('fieldNames.siteId'),
          flex: 2,
          isMain: true,
          render: row => row.name,
        },
        {
          title: t('contracts.sold'),
          isNumeric: true,
          render: row => formatMinutes(row.soldMin, t),
        },
        {
          title: t('hours.worked'),
          isNumeric: true,
          render: row => formatMinutes(row.workedMin, t),
        },
        {
          title: t('hours.difference'),
          isNumeric: true,
          render: row => formatSignedMinutes(row.workedMin - row.soldMin, t),
        },
        {
          title: t('contracts.price'),
          flex: 1.2,
          isNumeric: true,
          render: row => formatMoney(row.priceCents),
        },
        {
          title: t('contracts.cost'),
          flex: 1.2,
          isNumeric: true,
          render: row => formatMoney(row.costCents),
        },
        {
          title: t('contracts.margin'),
          flex: 1.2,
          isNumeric: true,
          render: ({ marginCents }) => (
            <Text variant="label" tone={marginCents < 0 ? 'bad' : 'text'}>
              {formatMoney(marginCents)}
            </Text>
          ),
        },
        { width: 100, render: row => <MarginChip margin={row} /> },
      ]}
      empty={{
        icon: 'cash-multiple',
        message: t('contracts.noMargins'),
        hint: t('contracts.noMarginsHint'),
        action: {
          title: t('menu.Sites'),
          onPress: () => navigation.navigate('Sites'),
        },
      }}
    >
      {!data && <LoadState error={error} onRetry={reload} />}
    </ListScreen>
  );
};
