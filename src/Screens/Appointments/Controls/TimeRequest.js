import { stateOf } from '@tidyround/domain/appointments/appointments';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';

/** The agent's request for another time or, until they confirm, the lead's reply to it. */
export const TimeRequest = ({ appointment }) => {
  const { t } = useTranslation();
  const { timeRequest, timeReply } = appointment;
  const state = stateOf(appointment);
  if (state === 'to_move') {
    return (
      <Note tone="warning" icon="calendar-refresh-outline">
        {t('appointments.timeRequested', { text: timeRequest })}
      </Note>
    );
  }
  if (state !== 'to_confirm' || !timeReply) return null;
  return (
    <Note icon="calendar-check-outline">
      {t('appointments.timeKept', { text: timeReply })}
    </Note>
  );
};
