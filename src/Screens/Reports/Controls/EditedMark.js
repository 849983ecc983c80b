import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

export const EditedMark = () => {
  const { t } = useTranslation();
  return (
    <StatusChip
      icon="pencil-outline"
      tone="muted"
      label={t('reports.edited')}
    />
  );
};
