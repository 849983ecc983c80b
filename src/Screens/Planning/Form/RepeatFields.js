import { getWeekday } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Card, Section } from '../../../Controls/Card.js';
import { Chip } from '../../../Controls/Chips.js';
import { DateField } from '../../../Controls/Forms/DateTimeField.js';
import { Field, useField } from '../../../Controls/Forms/Field.js';
import { PickerField } from '../../../Controls/Forms/PickerField.js';
import { SwitchField } from '../../../Controls/Forms/SwitchField.js';
import { Line } from '../../../Controls/Layout.js';
import { toggled } from '../../../Controls/Sheets/PickerSheet.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { formatWeekday } from '../formatRhythm.js';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];
const USUAL_INTERVALS = [1, 2, 3, 4, 6, 8, 13, 26, 52];

const WeekdaysField = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const field = useField('weekdays');
  const date = useField('date').value;
  const chosen = field.value ?? (date ? [getWeekday(date)] : []);
  const label = t('fieldNames.weekdays');
  return (
    <Field field={field} label={label}>
      <Line wrap gap={4} role="group" aria-label={label}>
        {WEEKDAYS.map(day => (
          <Chip
            key={day}
            role="checkbox"
            title={capitalise(formatWeekday(day, format))}
            isSelected={chosen.includes(day)}
            onPress={() => field.onChange(toggled(chosen, day).sort())}
            style={styles.weekday}
          />
        ))}
      </Line>
    </Field>
  );
};

const RhythmFields = () => {
  const { t } = useTranslation();
  const intervals = new Set([...USUAL_INTERVALS, useField('everyWeeks').value]);
  return (
    <>
      <WeekdaysField />
      <PickerField
        name="everyWeeks"
        label={t('fieldNames.everyWeeks')}
        options={[...intervals].map(count => ({
          value: count,
          title: t('planning.everyWeeks', { count }),
        }))}
      />
      <DateField
        name="repeatUntil"
        label={t('fieldNames.repeatUntil')}
        hint={t('planning.noEndHint')}
        isClearable
      />
    </>
  );
};

/** A series that already repeats has no switch: it ends by its last day. */
export const RepeatFields = ({ hasSwitch }) => {
  const { t } = useTranslation();
  const repeats = useField('weeklyRepeat').value;
  const heading = { icon: 'repeat', title: t('fieldNames.weeklyRepeat') };
  return hasSwitch ? (
    <Card>
      <SwitchField name="weeklyRepeat" {...heading} />
      {repeats && <RhythmFields />}
    </Card>
  ) : (
    <Section {...heading}>
      <RhythmFields />
    </Section>
  );
};

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, flexBasis: 0, maxWidth: '14%', paddingHorizontal: 0 },
});
