import { bandOf } from '@tidyround/domain/quality/score';
import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

const ICONS = {
  good: 'check',
  warning: 'alert-outline',
  bad: 'alert-circle-outline',
};

export const BandChip = ({ score }) => {
  const { t } = useTranslation();
  const band = bandOf(score);
  return (
    <StatusChip
      label={t(`quality.bands.${band}`)}
      icon={ICONS[band]}
      tone={band}
    />
  );
};
