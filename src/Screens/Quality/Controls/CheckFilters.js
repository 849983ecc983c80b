import { isLead } from '@tidyround/domain/people/roles';
import { BANDS } from '@tidyround/domain/quality/score';
import { PERIODS } from '@tidyround/domain/quality/trend';
import { useTranslation } from '../../../Context/Language.js';
import {
  FilterChip,
  RecordFilter,
} from '../../../Controls/Lists/FilterChip.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';
import { VOIDED } from '../selectors.js';

export const CheckFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const sites = useAll('sites');
  const people = useLedPeople();
  const getFilterProps = name => ({
    value: filters[name],
    onChange: value => onChange({ [name]: value ?? undefined }),
  });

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
      <RecordFilter
        title={t('fieldNames.siteId')}
        records={sites}
        {...getFilterProps('siteId')}
      />
      {isLead(useMe()) && (
        <RecordFilter
          title={t('fieldNames.agentId')}
          records={people}
          {...getFilterProps('agentId')}
        />
      )}
      <FilterChip
        title={t('quality.period')}
        options={periods}
        {...getFilterProps('period')}
      />
      <FilterChip
        title={t('quality.score')}
        options={[...bands, { value: VOIDED, title: t('quality.voided') }]}
        {...getFilterProps('band')}
      />
    </>
  );
};
