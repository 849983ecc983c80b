import { stateOf } from '@tidyround/domain/appointments/appointments';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';

/** The agent's own words, while they wait for another time. */
export const TimeRequest = ({ appointment, action }) => {
  const { t } = useTranslation();
  if (stateOf(appointment) !== 'to_move') return null;
  return (
    <Note tone="warning" icon="calendar-refresh-outline" action={action}>
      {t('appointments.timeRequested', { text: appointment.timeRequest })}
    </Note>
  );
};
