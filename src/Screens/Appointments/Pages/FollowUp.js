import {
  addFollowUp,
  buildFollowUpToggle,
} from '@tidyround/domain/appointments/followUp';
import { editAppointment } from '@tidyround/domain/appointments/scheduling';
import { buildPatch } from '@tidyround/domain/records/mergeEdit';
import { useState } from 'react';
import { useToday } from '../../../Context/Clock.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { Section } from '../../../Controls/Card.js';
import { CheckRow } from '../../../Controls/CheckRow.js';
import { DateField } from '../../../Controls/Forms/DateTimeField.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Column, Divider, Line } from '../../../Controls/Layout.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { Text } from '../../../Controls/Text.js';
import { Timeline } from '../../../Controls/Timeline.js';
import { useCan, useRun } from '../../../Hooks/useCommands.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useLookup } from '../../../Hooks/useRecords.js';
import { DueChip } from '../Controls/StateChips.js';
import { useNoteForm } from '../useNoteForm.js';

// A note with no date leaves the standing one alone, and a date with no note only moves it.
const noteOrDate = (appointment, { followUp, followUpDue }) => {
  if (!followUpDue) return { followUp };
  return followUp.trim()
    ? { followUp, followUpDue }
    : buildPatch(appointment, { followUpDue });
};

const NoteSheet = ({ appointment, onClose }) => {
  const { t } = useTranslation();
  const form = useNoteForm({
    id: appointment.id,
    values: { followUp: '', followUpDue: null },
    command: addFollowUp,
    toFields: values => noteOrDate(appointment, values),
    savedMessage: t('appointments.noteSaved'),
  });
  return (
    <FormSheet
      form={form}
      title={t('appointments.addNote')}
      confirmTitle={t('appointments.saveNote')}
      onClose={onClose}
    >
      <TextField
        name="followUp"
        label={t('fieldNames.note')}
        hint={t('appointments.visibleToAgent')}
        multiline
      />
      <DateField
        name="followUpDue"
        label={t('fieldNames.followUpDue')}
        hint={t('appointments.dueHint')}
        isClearable
      />
    </FormSheet>
  );
};

const DueDate = ({ appointment, canEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const run = useRun();
  const { followUpDue, followUpDone } = appointment;
  const isLate = followUpDue < useToday() && !followUpDone;
  return (
    <Line>
      <Column fill>
        <CheckRow
          title={t('fieldNames.followUpDone')}
          subtitle={t('appointments.dueOn', { day: format.day(followUpDue) })}
          isChecked={followUpDone}
          disabled={!canEdit}
          onPress={() => run(editAppointment, buildFollowUpToggle(appointment))}
        />
      </Column>
      {isLate && <DueChip date={followUpDue} />}
    </Line>
  );
};

export const FollowUp = ({ appointment }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const getUser = useLookup('users');
  const canEdit = useCan(addFollowUp, appointment);
  const [isWriting, setIsWriting] = useState(false);
  const { followUpNotes, followUpDue } = appointment;
  const isEmpty = followUpNotes.length === 0 && !followUpDue;
  if (isEmpty && !canEdit) return null;

  const entries = followUpNotes.map(({ at, by, ...note }) => ({
    ...note,
    icon: 'note-text-outline',
    tone: 'muted',
    title: getUser(by)?.displayName,
    time: format.dayAndTime(at),
  }));

  return (
    <Section
      icon="flag-outline"
      title={t('fieldNames.followUp')}
      aside={canEdit && t('appointments.visibleToAgent')}
    >
      {isEmpty && <Text tone="muted">{t('appointments.noNotes')}</Text>}
      <Timeline entries={entries} />
      {followUpDue && (
        <>
          <Divider />
          <DueDate appointment={appointment} canEdit={canEdit} />
        </>
      )}
      {canEdit && (
        <Button
          small
          kind="outline"
          icon="plus"
          title={t('appointments.addNote')}
          onPress={() => setIsWriting(true)}
        />
      )}
      {isWriting && (
        <NoteSheet
          appointment={appointment}
          onClose={() => setIsWriting(false)}
        />
      )}
    </Section>
  );
};
