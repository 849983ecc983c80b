import { STATUSES } from '@tidyround/domain/interventions/interventions';
import { isLead } from '@tidyround/domain/people/roles';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../../Controls/Chips.js';
import { RecordFilter, bindFilter } from '../../Controls/Lists/FilterChip.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { PersonFilter } from '../../Controls/Lists/PersonFilter.js';
import { useIsWide } from '../../Hooks/useIsWide.js';
import { useAll, useMe } from '../../Hooks/useRecords.js';
import { InterventionItem } from './Items/InterventionItem.js';
import { useInterventionColumns } from './Items/useInterventionColumns.js';
import { STATUS_FILTERS, useInterventionList } from './useInterventionList.js';

const FILTER_TITLES = { all: 'common.all', open: 'interventions.open' };

const renderCard = ({ id }) => <InterventionItem id={id} />;

export const InterventionsScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const me = useMe();
  const isWide = useIsWide();
  const sites = useAll('sites');
  const columns = useInterventionColumns();
  const { siteId, agentId, status: statusParam } = route.params ?? {};
  const status = STATUS_FILTERS.includes(statusParam) ? statusParam : 'all';
  const [query, setQuery] = useState('');
  const { interventions, counts } = useInterventionList({
    status,
    siteId,
    agentId,
    query,
  });

  const openIntervention = ({ id }) =>
    navigation.navigate('Intervention', { id });

  const statusChips = STATUS_FILTERS.map(name => (
    <Chip
      key={name}
      role="radio"
      title={t(FILTER_TITLES[name] ?? `interventions.statuses.${name}`)}
      count={counts[name]}
      isSelected={name === status}
      onPress={() => navigation.setParams({ status: name })}
    />
  ));
  const filterChips = (
    <>
      <RecordFilter
        title={t('fieldNames.siteId')}
        records={sites}
        {...bindFilter('siteId', route.params, navigation.setParams)}
      />
      {isLead(me) && (
        <PersonFilter
          {...bindFilter('agentId', route.params, navigation.setParams)}
        />
      )}
    </>
  );

  return (
    <ListScreen
      title={t('menu.Interventions')}
      search={{
        value: query,
        onChange: setQuery,
        placeholder: t('interventions.search'),
      }}
      // On a wide screen, only the second row has room for every status.
      chips={isWide ? filterChips : statusChips}
      secondaryChips={isWide ? statusChips : filterChips}
      create={{
        title: t('interventions.adHoc'),
        label: t('interventions.new'),
        onPress: () => navigation.navigate('InterventionForm'),
      }}
      items={interventions}
      isFiltered={Boolean(siteId || agentId) || STATUSES.includes(status)}
      renderCard={renderCard}
      columns={columns}
      onOpen={openIntervention}
      empty={{
        icon: 'broom',
        message: t(
          status === 'open' ? 'interventions.noneOpen' : 'interventions.none',
        ),
        hint: t('interventions.noneHint'),
      }}
      footer={<OlderHistory entities={['interventions', 'work-times']} />}
    />
  );
};
