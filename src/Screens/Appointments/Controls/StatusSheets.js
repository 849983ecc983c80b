import {
  askAnotherTime,
  keepAppointmentTime,
} from '@tidyround/domain/appointments/answers';
import { closeAppointment } from '@tidyround/domain/appointments/followUp';
import { editAppointment } from '@tidyround/domain/appointments/scheduling';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { ReasonSheet } from '../../../Controls/Sheets/ReasonSheet.js';
import { useNoteForm } from '../useNoteForm.js';

const listPresets = (t, key) => Object.values(t(key, { returnObjects: true }));

export const AnotherTimeSheet = ({ appointment: { id, at }, onClose }) => {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      command={askAnotherTime}
      fields={{ id, insteadOf: at }}
      name="timeRequest"
      tone="brand"
      title={t('appointments.askAnotherTime')}
      placeholder={t('appointments.whenSuits')}
      presets={listPresets(t, 'appointments.timePresets')}
      confirmTitle={t('appointments.sendRequest')}
      savedMessage={t('appointments.requestSaved')}
      onClose={onClose}
    />
  );
};

export const KeepTimeSheet = ({ appointment: { id, at }, onClose }) => {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      command={keepAppointmentTime}
      fields={{ id, keptAt: at }}
      name="timeReply"
      tone="brand"
      title={t('notices.appointment.timeKept.title')}
      presets={listPresets(t, 'appointments.keepPresets')}
      confirmTitle={t('appointments.keepTime')}
      savedMessage={t('appointments.replySaved')}
      onClose={onClose}
    />
  );
};

export const CancelSheet = ({ appointment: { id }, onClose }) => {
  const { t } = useTranslation();
  return (
    <ReasonSheet
      command={closeAppointment}
      fields={{ id, status: 'cancelled' }}
      name="cancelReason"
      title={t('appointments.cancelQuestion')}
      placeholder={t('appointments.optionalReason')}
      presets={listPresets(t, 'appointments.cancelPresets')}
      confirmTitle={t('appointments.cancel')}
      savedMessage={t('appointments.cancelled')}
      onClose={onClose}
    />
  );
};

/** Marks a scheduled appointment done, or corrects the outcome of one that is. */
export const OutcomeSheet = ({ appointment, onClose }) => {
  const { t } = useTranslation();
  const closes = appointment.status === 'scheduled';
  const form = useNoteForm({
    id: appointment.id,
    values: { outcome: appointment.outcome ?? '' },
    command: closes ? closeAppointment : editAppointment,
    toFields: values =>
      closes ? { ...values, status: 'done' } : buildPatch(appointment, values),
    savedMessage: t('appointments.outcomeSaved'),
  });
  return (
    <FormSheet
      form={form}
      title={t('appointments.outcomeQuestion')}
      confirmTitle={t(closes ? 'appointments.markDone' : 'common.save')}
      onClose={onClose}
    >
      <TextField
        name="outcome"
        label={t('appointments.outcome')}
        hint={t('appointments.visibleToAgent')}
        multiline
      />
    </FormSheet>
  );
};
