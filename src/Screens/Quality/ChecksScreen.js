import { createCheck } from '@tidyround/domain/quality/checks';
import { PERIODS } from '@tidyround/domain/quality/trend';
import { capitalise } from '@tidyround/domain/translations/formats';
import { useMemo, useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { Column } from '../../Controls/Layout.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { Note } from '../../Controls/Note.js';
import { ScoreRing } from '../../Controls/ScoreRing.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { BandChip } from './Controls/BandChip.js';
import { CheckFilters } from './Controls/CheckFilters.js';
import { ScoreTrend } from './Controls/ScoreTrend.js';
import { CheckItem } from './Items/CheckItem.js';
import { UnfinishedChecks } from './Pages/UnfinishedChecks.js';
import { useCheckRows } from './useCheckRows.js';

const buildColumns = (t, format) => [
  {
    title: t('quality.score'),
    width: 190,
    render: ({ check }) => (
      <>
        <ScoreRing score={check.score} size={40} />
        <BandChip score={check.score} />
      </>
    ),
  },
  { title: t('fieldNames.siteId'), isMain: true, render: row => row.site },
  { title: t('fieldNames.sectorId'), render: row => row.sector },
  { title: t('fieldNames.agentId'), render: row => row.agent },
  { title: t('quality.inspector'), render: row => row.inspector },
  {
    title: t('fieldNames.date'),
    render: ({ check }) => (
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
  const [query, setQuery] = useState('');
  const { siteId, agentId, band } = params;
  const period = Object.keys(PERIODS).find(name => name === params.period);
  const filters = { siteId, agentId, period, band };
  const { rows, lacksHistory } = useCheckRows({
    ...filters,
    query,
  });
  const checks = useMemo(() => rows.map(({ check }) => check), [rows]);
  const open = ({ id }) => navigation.navigate('Check', { id });

  const header = (
    <Column gap={10}>
      {canCreate && <UnfinishedChecks />}
      {lacksHistory && (
        <Note tone="warning">{t('common.historyNeedsServer')}</Note>
      )}
      {rows.length > 0 && (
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
      chips={<CheckFilters filters={filters} onChange={navigation.setParams} />}
      create={
        canCreate && {
          title: t('quality.checkShort'),
          label: t('quality.new'),
          onPress: () => navigation.navigate('CheckForm', { siteId, agentId }),
        }
      }
      header={header}
      items={rows}
      isFiltered={Object.values(filters).some(Boolean)}
      renderCard={row => <CheckItem {...row} onPress={() => open(row)} />}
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
