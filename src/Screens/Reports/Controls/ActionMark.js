import { awaitsAction } from '@tidyround/domain/reports/action';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

export const ActionMark = ({ report }) => {
  const { t } = useTranslation();
  return awaitsAction(report) ? (
    <StatusChip
      icon="alert-outline"
      tone="warning"
      label={t('fieldNames.needsAction')}
    />
  ) : (
    <StatusChip icon="check" tone="good" label={t('fieldNames.handled')} />
  );
};
