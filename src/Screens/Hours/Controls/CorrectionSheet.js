import { formatMinutes } from '@tidyround/domain/translations/formats';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { toast } from '../../../Controls/Toasts.js';
import { useForm } from '../../../Hooks/useForm.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecord } from '../../../Hooks/useRecords.js';
import { useSaveCorrection } from '../useSaveCorrection.js';
import { DurationField, durationOf, minutesOf } from './DurationField.js';

const REASONS = ['forgotEnd', 'forgotStart', 'checked'];

export const CorrectionSheet = ({ entry, onClose }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const saveCorrection = useSaveCorrection(entry);
  const person = useRecord('users', entry.userId);
  const site = useRecord('sites', entry.siteId);
  const intervention = useRecord('interventions', entry.interventionId);
  const isUnstarted =
    !intervention && entry.clock === 'idle' && !entry.correction;

  const form = useForm({
    values: { workedMin: durationOf(entry.workedMin), reason: '' },
    save: async ({ workedMin, reason }) => {
      await saveCorrection({ workedMin: minutesOf(workedMin), reason });
      toast(t('hours.saved'));
    },
  });
  const values = form.watch();
  const setter = (name, value) => () => {
    form.setValue(name, value);
    form.clearErrors(name);
  };
  const amount = (label, minutes) =>
    minutes > 0 && (
      <Chip
        title={`${label} ${formatMinutes(minutes)}`}
        isSelected={minutesOf(values.workedMin) === minutes}
        onPress={setter('workedMin', durationOf(minutes))}
      />
    );

  return (
    <FormSheet
      form={form}
      title={t('hours.correct')}
      confirmTitle={t('common.save')}
      onClose={onClose}
    >
      <Text>
        {joinLabels(person?.displayName, site?.name, format.day(entry.date))}
      </Text>
      <DurationField name="workedMin" label={t('fieldNames.workedMin')}>
        <Line wrap>
          {amount(t('hours.planned'), entry.plannedMin)}
          {amount(t('hours.recorded'), entry.recordedMin)}
        </Line>
      </DurationField>
      <TextField name="reason" label={t('fieldNames.reason')}>
        <Line wrap>
          {REASONS.map(name => t(`hours.reasons.${name}`)).map(reason => (
            <Chip
              key={reason}
              title={reason}
              isSelected={reason === values.reason}
              onPress={setter('reason', reason)}
            />
          ))}
        </Line>
      </TextField>
      <Note>{t(isUnstarted ? 'hours.marksDone' : 'hours.originalStays')}</Note>
    </FormSheet>
  );
};
