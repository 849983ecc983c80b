import { askAnotherTime } from '@tidyround/domain/appointments/answers';
import { editAppointment } from '@tidyround/domain/appointments/scheduling';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Button, IconButton } from '../../Controls/Button.js';
import { Section } from '../../Controls/Card.js';
import { Line } from '../../Controls/Layout.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { Text } from '../../Controls/Text.js';
import { useCan } from '../../Hooks/useCommands.js';
import { ConfirmButton, useCanConfirm } from './Controls/ConfirmButton.js';
import {
  AnotherTimeSheet,
  CancelSheet,
  KeepTimeSheet,
  OutcomeSheet,
} from './Controls/StatusSheets.js';
import { TimeRequest } from './Controls/TimeRequest.js';
import { AppointmentSummary } from './Pages/AppointmentSummary.js';
import { Background } from './Pages/Background.js';
import { FollowUp } from './Pages/FollowUp.js';

const SHEETS = {
  anotherTime: AnotherTimeSheet,
  cancel: CancelSheet,
  keepTime: KeepTimeSheet,
  outcome: OutcomeSheet,
};

const Passage = ({ text, ...section }) =>
  Boolean(text) && (
    <Section {...section}>
      <Text selectable>{text}</Text>
    </Section>
  );

const Appointment = ({ record: appointment, navigation }) => {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState(null);
  const OpenSheet = SHEETS[sheet];
  const { id, status } = appointment;
  const isScheduled = status === 'scheduled';
  const runsIt = useCan(editAppointment, appointment);
  const answers = useCan(askAnotherTime, appointment) && isScheduled;
  const confirms = useCanConfirm(appointment);
  const openForm = params => navigation.push('AppointmentForm', params);
  const edit = runsIt && isScheduled && (() => openForm({ id }));

  const leadButtons = (
    <>
      <Button
        fill
        kind={isScheduled ? 'outline' : 'solid'}
        title={t('appointments.scheduleNext')}
        onPress={() => openForm({ previousId: id })}
      />
      {isScheduled && (
        <Button
          fill
          icon="check"
          title={t('common.done')}
          onPress={() => setSheet('outcome')}
        />
      )}
    </>
  );
  const agentButtons = answers && (
    <>
      <Button
        fill
        kind="outline"
        title={t('appointments.anotherTime')}
        onPress={() => setSheet('anotherTime')}
      />
      {confirms && (
        <ConfirmButton fill icon="check" appointment={appointment} />
      )}
    </>
  );
  const editOutcome = runsIt && (
    <IconButton
      icon="pencil-outline"
      label={t('appointments.editOutcome')}
      onPress={() => setSheet('outcome')}
      style={{ margin: -8 }}
    />
  );

  return (
    <Screen
      title={t('appointments.appointment')}
      action={
        edit && {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: edit,
        }
      }
      footer={runsIt ? leadButtons : agentButtons}
    >
      <AppointmentSummary appointment={appointment} />
      <TimeRequest appointment={appointment} />
      {edit && Boolean(appointment.timeRequest) && (
        <Line gap={10}>
          <Button
            small
            fill
            kind="outline"
            title={t('appointments.keepTime')}
            onPress={() => setSheet('keepTime')}
          />
          <Button small fill title={t('appointments.move')} onPress={edit} />
        </Line>
      )}
      <Passage
        icon="cancel"
        title={t('appointments.whyCancelled')}
        text={appointment.cancelReason}
      />
      <Passage
        icon="text"
        title={t('fieldNames.notes')}
        text={appointment.notes}
      />
      <Passage
        icon="flag-checkered"
        title={t('appointments.outcome')}
        text={appointment.outcome}
        aside={editOutcome}
      />
      <FollowUp appointment={appointment} />
      <Background appointment={appointment} />
      {edit && (
        <Button
          small
          kind="plain"
          tone="bad"
          icon="cancel"
          title={t('appointments.cancel')}
          onPress={() => setSheet('cancel')}
        />
      )}
      {OpenSheet && (
        <OpenSheet appointment={appointment} onClose={() => setSheet(null)} />
      )}
    </Screen>
  );
};

export const AppointmentScreen = withRecord(
  'appointments',
  'appointments.appointment',
  Appointment,
);
