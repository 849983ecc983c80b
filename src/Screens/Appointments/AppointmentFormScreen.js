import {
  APPOINTMENT_TYPES,
  DEFAULT_MINUTES,
  NOTES_LENGTH,
  createAppointment,
  editAppointment,
} from '@tidyround/domain/appointments/scheduling';
import { addDays } from '@tidyround/domain/time/dates';
import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useToday } from '../../Context/Clock.js';
import { useTranslation } from '../../Context/Language.js';
import { Section } from '../../Controls/Card.js';
import { AgentField } from '../../Controls/Forms/AgentField.js';
import { ChoiceField } from '../../Controls/Forms/ChoiceField.js';
import { DateField, TimeField } from '../../Controls/Forms/DateTimeField.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { PastDateWarning } from '../../Controls/Forms/PastDateWarning.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Column, Line } from '../../Controls/Layout.js';
import { Note } from '../../Controls/Note.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { useFormat } from '../../Hooks/useFormat.js';
import { useRecordForm } from '../../Hooks/useRecordForm.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { ClashWarnings } from './Controls/ClashWarnings.js';
import { TimeRequest } from './Controls/TimeRequest.js';
import { joinAt, splitAt } from './slot.js';

const USUAL_LENGTHS = [15, 30, 45, 60, 90, 120, 240];

const lengthOptions = (current, t) =>
  [...new Set([...USUAL_LENGTHS, current ?? DEFAULT_MINUTES])]
    .sort((a, b) => a - b)
    .map(value => ({ value, title: formatMinutes(value, t) }));

const AppointmentForm = ({ record, route: { params = {} } }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const today = useToday();
  const { checkId = null, previousId = null } = params;
  const previous = useRecord('appointments', previousId);
  const agentId = (record ?? previous ?? params).agentId ?? null;
  const agent = useRecord('users', agentId);

  const form = useRecordForm({
    create: createAppointment,
    edit: editAppointment,
    record,
    blank: {
      agentId,
      type: previous?.type ?? (checkId ? 'review' : 'interview'),
      date: params.date ?? addDays(today, previous ? 7 : 1),
      time: previous ? splitAt(previous, timeZone).time : '14:00',
      durationMin: previous?.durationMin ?? DEFAULT_MINUTES,
      place: previous?.place ?? '',
      notes: '',
      checkId,
      previousId,
    },
    toValues: fields => splitAt(fields, timeZone),
    toFields: values => joinAt(values, timeZone),
    draftName: record?.id ?? `new_${previousId ?? checkId ?? ''}`,
    savedMessage: t('appointments.saved'),
  });

  return (
    <FormScreen
      form={form}
      title={t(record ? 'appointments.edit' : 'appointments.new')}
      saveTitle={t('appointments.save')}
    >
      {record ? (
        <>
          <TimeRequest appointment={record} />
          <Note>
            {t('appointments.moveHint', { person: agent?.displayName })}
          </Note>
        </>
      ) : (
        <AgentField />
      )}
      <ChoiceField
        name="type"
        icon="shape-outline"
        label={t('fieldNames.type')}
        options={APPOINTMENT_TYPES.map(value => ({
          value,
          title: t(`appointments.types.${value}`),
        }))}
      />
      <Section icon="calendar-clock-outline" title={t('fieldNames.at')}>
        <Line wrap gap={10} style={{ alignItems: 'flex-start' }}>
          <Column style={{ flexGrow: 3, flexBasis: 260 }}>
            <DateField name="date" label={t('fieldNames.date')} />
          </Column>
          <Column style={{ flexGrow: 2, flexBasis: 130 }}>
            <TimeField name="time" label={t('appointments.time')} />
          </Column>
        </Line>
        <ChoiceField
          name="durationMin"
          label={t('fieldNames.durationMin')}
          options={lengthOptions(record?.durationMin, t)}
        />
        <PastDateWarning name="date" timeName="time" />
        <ClashWarnings appointment={record} />
      </Section>
      <TextField
        name="place"
        icon="map-marker-outline"
        label={t('fieldNames.place')}
      />
      <TextField
        name="notes"
        icon="text"
        label={t('fieldNames.notes')}
        hint={t('appointments.visibleToAgent')}
        limit={NOTES_LENGTH}
        multiline
      />
    </FormScreen>
  );
};

export const AppointmentFormScreen = withRecord(
  'appointments',
  'appointments.edit',
  AppointmentForm,
);
