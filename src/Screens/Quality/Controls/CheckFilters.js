import { isLead } from '@tidyround/domain/people/roles';
import { BANDS } from '@tidyround/domain/quality/score';
import { PERIODS } from '@tidyround/domain/quality/trend';
import { useTranslation } from '../../../Context/Language.js';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { FilterChip } from '../../../Controls/Lists/FilterChip.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';

export const CheckFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const sites = useAll('sites');
  const people = useLedPeople();
  const chip = (name, title, options) => (
    <FilterChip
      title={title}
      options={options}
      value={filters[name]}
      onChange={value => onChange({ [name]: value ?? undefined })}
    />
  );

  const periods = Object.keys(PERIODS).map(value => ({
    value,
    title: t(`quality.periods.${value}`),
  }));
  const bands = BANDS.map(value => ({
    value,
    title: t(`quality.bands.${value}`),
    subtitle: t(`quality.bandRanges.${value}`),
  }));

  return (
    <>
      {chip(
        'siteId',
        t('fieldNames.siteId'),
        optionsOf(sites, { chosen: filters.siteId }),
      )}
      {isLead(useMe()) &&
        chip(
          'agentId',
          t('fieldNames.agentId'),
          optionsOf(people, { chosen: filters.agentId }),
        )}
      {chip('period', t('quality.period'), periods)}
      {chip('band', t('quality.score'), bands)}
    </>
  );
};
