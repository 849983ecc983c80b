import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

export const ArchivedMark = () => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t('admin.states.archived')}
      icon="archive-outline"
      tone="warning"
    />
  );
};
