import { reaches } from '@tidyround/domain/people/roles';
import { useTranslation } from 'react-i18next';
import { optionsOf } from '../../../Controls/Forms/options.js';
import { FilterChip } from '../../../Controls/Lists/FilterChip.js';
import { useMe, useRecords } from '../../../Hooks/useRecords.js';

/** Narrows a list to one of the people whom the user leads. */
export const PersonFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const records = useRecords();
  const me = useMe();
  const people = records
    .all('users')
    .filter(({ id }) => reaches(records, me, id));
  return (
    <FilterChip
      title={t('hours.person')}
      options={optionsOf(people, { chosen: value })}
      value={value}
      onChange={onChange}
    />
  );
};
