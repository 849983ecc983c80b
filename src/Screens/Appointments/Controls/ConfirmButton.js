import { confirmAppointment } from '@tidyround/domain/appointments/answers';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';

export const useCanConfirm = appointment =>
  useCan(confirmAppointment, appointment) &&
  appointment.status === 'scheduled' &&
  !appointment.confirmed;

export const ConfirmButton = ({ appointment: { id, at }, ...button }) => {
  const { t } = useTranslation();
  const run = useRun();
  const answer = { id, confirmed: true, confirmedFor: at };
  return (
    <Button
      title={t('appointments.confirm')}
      onPress={() =>
        run(confirmAppointment, answer, t('appointments.confirmed'))
      }
      {...button}
    />
  );
};
