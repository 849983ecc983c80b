import { useNavigation } from '@react-navigation/native';
import { isLead, isManager } from '@tidyround/domain/people/roles';
import { useMemo } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Chip } from '../../../Controls/Chips.js';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { FilterChip } from '../../../Controls/Lists/FilterChip.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';

export const PlanningFilters = ({ filters, attentionCount }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const me = useMe();
  const sites = useAll('sites');
  const teams = useAll('teams');
  const people = useLedPeople();

  const choices = useMemo(() => {
    const isMine = team => isManager(me) || team.supervisorId === me.id;
    return Object.entries({
      siteId: sites,
      agentId: people,
      teamId: teams.filter(isMine),
    })
      .map(([name, all]) => [name, optionsOf(all, { chosen: filters[name] })])
      .filter(([name, options]) => options.length > 1 || filters[name]);
  }, [me, sites, people, teams, filters]);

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
      {choices.map(([name, options]) => (
        <FilterChip
          key={name}
          title={t(`fieldNames.${name}`)}
          options={options}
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
