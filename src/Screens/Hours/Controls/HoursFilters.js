import { isLead, isManager } from '@tidyround/domain/people/roles';
import { useTranslation } from '../../../Context/Language.js';
import {
  RecordFilter,
  bindFilter,
} from '../../../Controls/Lists/FilterChip.js';
import { PersonFilter } from '../../../Controls/Lists/PersonFilter.js';
import { useAll, useMe } from '../../../Hooks/useRecords.js';

export const HoursFilters = ({ query, onChange }) => {
  const { t } = useTranslation();
  const me = useMe();
  const sites = useAll('sites');
  const teams = useAll('teams');
  const renderFilter = (name, records) => (
    <RecordFilter
      title={t(`fieldNames.${name}`)}
      records={records}
      {...bindFilter(name, query, onChange)}
    />
  );

  return (
    <>
      {isLead(me) && (
        <PersonFilter {...bindFilter('userId', query, onChange)} />
      )}
      {renderFilter('siteId', sites)}
      {isManager(me) && renderFilter('teamId', teams)}
    </>
  );
};
