import { useNavigation } from '@react-navigation/native';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Chip } from '../../../Controls/Chips.js';
import { RecordFilter } from '../../../Controls/Lists/FilterChip.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';

const countActive = records =>
  records.filter(({ active }) => active !== false).length;

export const PlanningFilters = ({ filters, attentionCount }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const sites = useAll('sites');
  const teams = useAll('teams');
  const people = useLedPeople();

  const recordsByFilter = {
    siteId: sites,
    agentId: people,
    teamId: teams.filter(team => isManager(me) || team.supervisorId === me.id),
  };
  const choices = Object.entries(recordsByFilter).filter(
    ([name, records]) => filters[name] || countActive(records) > 1,
  );

  const set = (name, value) =>
    navigation.setParams({ [name]: value || undefined });

  return (
    <>
      {(isLead(me) || filters.attention) && (
        <Chip
          title={t('planning.needsAttention')}
          count={attentionCount}
          isSelected={filters.attention}
          onPress={() => set('attention', !filters.attention)}
        />
      )}
      {choices.map(([name, records]) => (
        <RecordFilter
          key={name}
          title={t(`fieldNames.${name}`)}
          records={records}
          value={filters[name]}
          onChange={value => set(name, value)}
        />
      ))}
      {isLead(me) && (
        <Button
          small
          kind="plain"
          icon="account-switch-outline"
          title={t('planning.absenceAndCover')}
          onPress={() => navigation.navigate('Cover')}
        />
      )}
    </>
  );
};
