import { isLead, isManager } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { FilterChip } from '../../../Controls/Lists/FilterChip.js';
import { PersonFilter } from '../../../Controls/Lists/PersonFilter.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';

export const VIEWS = ['people', 'visits', 'sites', 'weeks'];

export const HoursChips = ({ view, onChange, ...chosen }) => {
  const { t } = useTranslation();
  const me = useMe();
  const sites = useAll('sites');
  const teams = useAll('teams');
  const bound = name => ({
    value: chosen[name],
    onChange: value => onChange({ [name]: value ?? undefined }),
  });
  const filterOn = (name, records) => (
    <FilterChip
      key={name}
      title={t(`fieldNames.${name}`)}
      options={optionsOf(records, { chosen: chosen[name] })}
      {...bound(name)}
    />
  );

  const filters = [
    isLead(me) && <PersonFilter key="userId" {...bound('userId')} />,
    filterOn('siteId', sites),
    isManager(me) && filterOn('teamId', teams),
  ].filter(Boolean);
  const views = VIEWS.filter(name => isLead(me) || name !== 'people').map(
    name => (
      <Chip
        key={name}
        role="radio"
        title={t(`hours.views.${name}`)}
        isSelected={name === view}
        onPress={() => onChange({ view: name })}
      />
    ),
  );

  // A filter in force comes first, where a narrow screen cannot hide it.
  return [
    ...filters.filter(({ key }) => chosen[key]),
    ...views,
    ...filters.filter(({ key }) => !chosen[key]),
  ];
};
