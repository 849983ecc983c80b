import { isLead } from '@tidyround/domain/people/roles';
import { BANDS } from '@tidyround/domain/quality/score';
import { PERIODS } from '@tidyround/domain/quality/trend';
import { useTranslation } from '../../../Context/Language.js';
import {
  FilterChip,
  RecordFilter,
  bindFilter,
} from '../../../Controls/Lists/FilterChip.js';
import { useLedPeople } from '../../../Hooks/useLedPeople.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';
import { VOIDED } from '../selectors.js';

export const CheckFilters = ({ filters, onChange }) => {
  const { t } = useTranslation();
  const sites = useAll('sites');
  const people = useLedPeople();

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
        {...bindFilter('siteId', filters, onChange)}
      />
      {isLead(useMe()) && (
        <RecordFilter
          title={t('fieldNames.agentId')}
          records={people}
          {...bindFilter('agentId', filters, onChange)}
        />
      )}
      <FilterChip
        title={t('quality.period')}
        options={periods}
        {...bindFilter('period', filters, onChange)}
      />
      <FilterChip
        title={t('quality.score')}
        options={[...bands, { value: VOIDED, title: t('quality.voided') }]}
        {...bindFilter('band', filters, onChange)}
      />
    </>
  );
};
