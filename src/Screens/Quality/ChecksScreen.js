import { createCheck } from '@tidyround/domain/quality/checks';
import { PERIODS, stepsOf } from '@tidyround/domain/quality/trend';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useState } from 'react';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Column } from '../../Controls/Layout.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { Note } from '../../Controls/Note.js';
import { RecordName } from '../../Controls/RecordName.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useHistoryRange } from '../../Hooks/useHistoryRange.js';
import { useRecordSelector } from '../../Hooks/useRecords.js';
import { useSearch } from '../../Hooks/useSearch.js';
import { CheckFilters } from './Controls/CheckFilters.js';
import { CheckRing, CheckStatus } from './Controls/CheckMarks.js';
import { ScoreTrend } from './Controls/ScoreTrend.js';
import { QualityViews } from './Due/QualityViews.js';
import { selectHasInspections } from './Due/selectors.js';
import { CheckItem } from './Items/CheckItem.js';
import { UnfinishedChecks } from './Pages/UnfinishedChecks.js';
import { VOIDED, selectCheckSearchTexts, selectChecks } from './selectors.js';

const buildColumns = (t, format) => [
  {
    title: t('quality.score'),
    width: 190,
    render: check => (
      <>
        <CheckRing check={check} size={40} />
        <CheckStatus check={check} />
      </>
    ),
  },
  {
    title: t('fieldNames.siteId'),
    render: ({ siteId }) => (
      <RecordName entity="sites" id={siteId} variant="label" />
    ),
  },
  {
    title: t('fieldNames.sectorId'),
    render: ({ sectorId }) => <RecordName entity="sectors" id={sectorId} />,
  },
  {
    title: t('fieldNames.agentId'),
    render: ({ agentId }) => <RecordName entity="users" id={agentId} />,
  },
  {
    title: t('quality.inspector'),
    render: ({ inspectorId }) => <RecordName entity="users" id={inspectorId} />,
  },
  {
    title: t('fieldNames.date'),
    render: check => (
      <>
        <Text>{capitalise(format.day(check.date))}</Text>
        <SyncMark id={check.id} />
      </>
    ),
  },
];

/** The Quality tab of a lead, and an agent's own results. */
export const ChecksScreen = ({ navigation, route: { params = {} } }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const canCreate = useCan(createCheck);
  const hasInspections = useRecordSelector(selectHasInspections);
  const [query, setQuery] = useState('');
  const { siteId, agentId, band } = params;
  const period = Object.keys(PERIODS).find(name => name === params.period);
  const filters = { siteId, agentId, period, band };
  const today = useToday();
  const from = period && stepsOf(PERIODS[period], today)[0];
  const history = useHistoryRange('quality-checks', from, today);
  const checks = useSearch(
    useRecordSelector(selectChecks, { siteId, agentId, from, band }),
    selectCheckSearchTexts,
    query,
  );
  const open = ({ id }) => navigation.navigate('Check', { id });

  const header = (
    <Column gap={10}>
      {canCreate && <UnfinishedChecks />}
      {Boolean(history.error) && (
        <Note tone="warning">{t('common.historyNeedsServer')}</Note>
      )}
      {checks.length > 0 && band !== VOIDED && (
        <Card>
          <ScoreTrend
            title={t('quality.trend')}
            checks={checks}
            period={period}
            hasAxis
          />
        </Card>
      )}
    </Column>
  );

  return (
    <ListScreen
      title={t(canCreate ? 'menu.Quality' : 'quality.mine')}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('quality.search'),
      }}
      views={canCreate && hasInspections && <QualityViews value="checks" />}
      chips={<CheckFilters filters={filters} onChange={navigation.setParams} />}
      create={
        canCreate && {
          title: t('quality.checkShort'),
          label: t('quality.new'),
          onPress: () => navigation.navigate('CheckForm', { siteId, agentId }),
        }
      }
      header={header}
      items={checks}
      isFiltered={Object.values(filters).some(Boolean)}
      renderCard={({ id }) => <CheckItem id={id} />}
      columns={buildColumns(t, format)}
      onOpen={open}
      empty={{
        icon: 'star-check-outline',
        message: t('quality.none'),
        hint: t(canCreate ? 'quality.noneHint' : 'quality.noneMineHint'),
      }}
      footer={period ? null : <OlderHistory entities={['quality-checks']} />}
    />
  );
};
