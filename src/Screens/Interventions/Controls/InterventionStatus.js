import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

export const STATUS_LOOKS = {
  planned: { icon: 'clock-outline', tone: 'muted' },
  in_progress: { icon: 'play', tone: 'brand' },
  paused: { icon: 'pause', tone: 'warning' },
  done: { icon: 'check', tone: 'good' },
  cancelled: { icon: 'cancel', tone: 'muted' },
};

export const InterventionStatus = ({ status }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`interventions.statuses.${status}`)}
      {...STATUS_LOOKS[status]}
    />
  );
};
