import { useTranslation } from '../../Context/Language.js';
import { useReachedPeople } from '../../Hooks/useReachedPeople.js';
import { RecordFilter } from './FilterChip.js';

/** Narrows a list to the user, or to one of the people whom they lead. */
export const PersonFilter = ({ value, onChange }) => {
  const { t } = useTranslation();
  const records = useReachedPeople();
  return (
    <RecordFilter title={t('hours.person')} {...{ records, value, onChange }} />
  );
};
