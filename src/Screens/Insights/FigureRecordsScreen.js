import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../../Controls/Chips.js';
import { Line } from '../../Controls/Layout.js';
import { ShowMore } from '../../Controls/Lists/ShowMore.js';
import { Note } from '../../Controls/Note.js';
import { PeriodBand } from '../../Controls/PeriodBand.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { joinLabels } from '../../Controls/Text.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { FromServer } from './Controls/FromServer.js';
import { Panel } from './Controls/Grid.js';
import { HistoryItem } from './Items/HistoryItem.js';
import { useFigureRecords, usePeriod } from './useInsights.js';

const LISTS = [
  {
    kind: 'visits',
    icon: 'calendar-check-outline',
    titleKey: 'insights.visits',
  },
  { kind: 'checks', icon: 'star-check-outline', titleKey: 'insights.checks' },
  { kind: 'orders', icon: 'package-variant-closed', titleKey: 'menu.Orders' },
  {
    kind: 'requests',
    icon: 'message-alert-outline',
    titleKey: 'menu.Requests',
  },
];

// The parts of a bar in the visits chart.
const VISIT_SERIES = ['done', 'missed', 'open'];

const getSeries = ({ outcome }) =>
  VISIT_SERIES.includes(outcome) ? outcome : 'open';

const selectScopeLabel = (records, { teamId, siteId, userId, label }) =>
  joinLabels(
    records.get('teams', teamId)?.name,
    records.get('sites', siteId)?.name,
    records.get('users', userId)?.displayName,
    label,
  );

const RecordList = ({ kind, showsSite, result: { items, more }, ...panel }) => {
  const { t } = useTranslation();
  const [series, setSeries] = useState(null);
  const filterItems = name =>
    name ? items.filter(item => getSeries(item) === name) : items;

  return (
    <Panel
      aside={`${items.length}${more ? '+' : ''}`}
      empty={items.length === 0 && t('insights.noHistory')}
      {...panel}
    >
      {more && (
        <Note tone="warning">
          {t('insights.latestOnly', { total: items.length })}
        </Note>
      )}
      {kind === 'visits' && (
        <Line wrap>
          {VISIT_SERIES.filter(
            name => name === series || filterItems(name).length > 0,
          ).map(name => (
            <Chip
              key={name}
              title={t(`insights.series.${name}`)}
              count={filterItems(name).length}
              isSelected={name === series}
              onPress={() => setSeries(name === series ? null : name)}
            />
          ))}
        </Line>
      )}
      <ShowMore
        isDivided
        first={20}
        items={filterItems(series)}
        renderItem={entry => (
          <HistoryItem entry={{ ...entry, kind }} showsSite={showsSite} />
        )}
      />
    </Panel>
  );
};

/** Exactly the records that a figure of Insights counts. The route's params hold its scope. */
export const FigureRecordsScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const period = usePeriod(params);
  const { kind, icon, titleKey } =
    LISTS.find(list => list.kind === params.kind) ?? LISTS[0];
  const query = useFigureRecords({ ...params, ...period, kind });
  const scopeLabel = useRecordSelector(selectScopeLabel, params);

  return (
    <Screen
      title={t(titleKey)}
      band={<PeriodBand period={period} onChange={navigation.setParams} />}
    >
      <FromServer query={query}>
        <RecordList
          key={kind}
          kind={kind}
          showsSite={!params.siteId}
          icon={icon}
          title={scopeLabel || t('common.all')}
          result={query.data}
        />
      </FromServer>
    </Screen>
  );
};
