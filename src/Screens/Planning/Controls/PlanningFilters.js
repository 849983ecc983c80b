import { useNavigation } from '@react-navigation/native';
import { isLead } from '@tidyround/domain/people/roles';
import { needsAttention } from '@tidyround/domain/planning/visitState';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Chip } from '../../../Controls/Chips.js';
import {
  RecordFilter,
  bindFilter,
} from '../../../Controls/Lists/FilterChip.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useLedTeams } from '../../../Hooks/useLedTeams.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';

const countActive = records =>
  records.filter(({ active }) => active !== false).length;

export const AttentionFilter = ({ filters: { attention }, visits }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (!isLead(useMe()) && !attention) return null;
  return (
    <Chip
      title={t('planning.needsAttention')}
      count={visits.filter(needsAttention).length}
      isSelected={attention}
      onPress={() =>
        navigation.setParams({ attention: !attention || undefined })
      }
    />
  );
};

/** A filter for each of `names` (siteId, agentId, teamId) that offers a choice. */
export const RecordFilters = ({ filters, names }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recordsByName = {
    siteId: useAll('sites'),
    agentId: useLedPeople(),
    teamId: useLedTeams(),
  };

  return names
    .filter(name => filters[name] || countActive(recordsByName[name]) > 1)
    .map(name => (
      <RecordFilter
        key={name}
        title={t(`fieldNames.${name}`)}
        records={recordsByName[name]}
        {...bindFilter(name, filters, navigation.setParams)}
      />
    ));
};

export const CoverButton = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      small
      kind="plain"
      icon="account-switch-outline"
      title={t('cover.title')}
      onPress={() => navigation.navigate('Cover')}
    />
  );
};
