import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';
import { STATUS_LOOKS } from '../../Interventions/Controls/InterventionStatus.js';

const UNSTARTED_LOOKS = {
  no_start: { icon: 'alert-circle-outline', tone: 'bad' },
  missed: { icon: 'close-circle-outline', tone: 'bad' },
  to_cover: { icon: 'account-switch-outline', tone: 'warning' },
  closed: { icon: 'lock-outline', tone: 'muted' },
  to_reschedule: { icon: 'calendar-arrow-right', tone: 'warning' },
  unknown: { icon: 'cloud-question-outline', tone: 'muted' },
};

/** A state's `label`, `icon` and `tone`. */
export const useStateLook = state => {
  const { t } = useTranslation();
  return STATUS_LOOKS[state]
    ? { label: t(`interventions.statuses.${state}`), ...STATUS_LOOKS[state] }
    : { label: t(`planning.states.${state}`), ...UNSTARTED_LOOKS[state] };
};

export const VisitState = ({ state }) => (
  <StatusChip {...useStateLook(state)} />
);
