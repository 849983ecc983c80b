import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { DateField, TimeField } from '../../../Controls/Forms/DateTimeField.js';
import { SwitchField } from '../../../Controls/Forms/SwitchField.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Column, Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord, useRecordSelector } from '../../../Hooks/useRecords.js';
import {
  getInitialValues,
  previewMinutes,
  toCorrectionTimes,
  toFormValues,
} from '../correctionForm.js';
import { selectPlannedTimes } from '../selectors.js';
import { useSaveCorrection } from '../useSaveCorrection.js';

const REASONS = ['forgotEnd', 'forgotStart', 'noPhone'];

const ALIGN_TOP = { alignItems: 'flex-start' };

const Summary = ({ entry, minutes }) => {
  const { t } = useTranslation();
  const person = useRecord('users', entry.userId);
  const site = useRecord('sites', entry.siteId);
  const recorded =
    entry.recordedMin > 0 &&
    `${t('hours.recorded')} ${formatMinutes(entry.recordedMin, t)}`;
  return (
    <Line>
      <Column fill>
        <Text variant="title">{person?.displayName}</Text>
        <Text variant="secondary">{joinLabels(site?.name, recorded)}</Text>
      </Column>
      <Column aria-live="polite" style={{ alignItems: 'flex-end' }}>
        <Text variant="heading" tone="brand">
          {minutes === null ? '–' : formatMinutes(minutes, t)}
        </Text>
        <Text variant="secondary">{t('hours.worked')}</Text>
      </Column>
    </Line>
  );
};

/** Corrects the hours of `entry`, or enters them if it has none. */
export const CorrectionSheet = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const { timeZone } = useFormat();
  const saveCorrection = useSaveCorrection(entry);
  const plannedTimes = useRecordSelector(selectPlannedTimes, entry);
  const planned = plannedTimes && toFormValues(plannedTimes, timeZone);
  const isNew = entry.clock === 'idle';

  const form = useForm({
    values: { ...getInitialValues(entry, plannedTimes, timeZone), reason: '' },
    save: async ({ reason, ...times }) => {
      await saveCorrection({ ...toCorrectionTimes(times, timeZone), reason });
      toast(t('hours.saved'));
    },
  });
  const values = form.watch();

  const renderPreset = (title, preset) => (
    <Chip
      key={title}
      title={title}
      isSelected={Object.keys(preset).every(
        name => values[name] === preset[name],
      )}
      onPress={() => {
        for (const [name, value] of Object.entries(preset)) {
          form.setValue(name, value, { shouldDirty: true });
          form.clearErrors(name);
        }
      }}
    />
  );

  return (
    <FormSheet
      form={form}
      title={t(isNew ? 'planning.enterHours' : 'hours.correct')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <Summary entry={entry} minutes={previewMinutes(values, timeZone)} />
      <DateField name="date" label={t('fieldNames.date')} />
      <Line style={ALIGN_TOP}>
        <TimeField fill name="startedAt" label={t('fieldNames.start')} />
        <TimeField fill name="endedAt" label={t('fieldNames.end')} />
      </Line>
      {planned && (
        <Line>
          {renderPreset(
            `${t('hours.planned')} ${planned.startedAt}–${planned.endedAt}`,
            planned,
          )}
        </Line>
      )}
      <SwitchField name="endsNextDay" title={t('fieldNames.endsNextDay')} />
      <TextField
        name="breakMin"
        label={t('hours.breakMinutes')}
        inputMode="numeric"
        placeholder="0"
        selectTextOnFocus
      />
      <TextField name="reason" label={t('fieldNames.reason')} />
      <Line wrap>
        {REASONS.map(name => t(`hours.reasons.${name}`)).map(reason =>
          renderPreset(reason, { reason }),
        )}
      </Line>
      <Note>{t(isNew ? 'hours.marksDone' : 'hours.originalStays')}</Note>
    </FormSheet>
  );
};
