import { useTranslation } from '../../Context/Language.js';
import { useReachedPeople } from '../../Hooks/useReachedPeople.js';
import { optionsOf } from '../Forms/options.js';
import { FilterChip } from './FilterChip.js';

/** Narrows a list to the user, or to one of the people whom they lead. */
export const PersonFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const options = optionsOf(useReachedPeople(), { chosen: value });
  return (
    <FilterChip title={t('hours.person')} {...{ options, value, onChange }} />
  );
};
