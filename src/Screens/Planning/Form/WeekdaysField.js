import { WEEKDAYS } from '@tidyround/domain/time/dates';
import { capitalise } from '@tidyround/domain/translations/formats';
import { StyleSheet } from 'react-native';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { Field, useField } from '../../../Controls/Forms/Field.js';
import { Line } from '../../../Controls/Layout.js';
import { toggled } from '../../../Controls/Sheets/PickerSheet.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { formatWeekday } from '../dayNames.js';

/** The form's `weekdays`. While that is null, `defaultDays` show as chosen. */
export const WeekdaysField = ({ defaultDays = [] }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const field = useField('weekdays');
  const chosen = field.value ?? defaultDays;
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

const styles = StyleSheet.create({
  weekday: { flexGrow: 1, flexBasis: 0, maxWidth: '14%', paddingHorizontal: 0 },
});
