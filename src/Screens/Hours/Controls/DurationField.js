import { useTranslation } from '../../../Context/Language.js';
import { Field, useField } from '../../../Controls/Forms/Field.js';
import { Input } from '../../../Controls/Forms/Input.js';
import { Line } from '../../../Controls/Layout.js';
import { Text } from '../../../Controls/Text.js';

const UNITS = { hours: 'h', minutes: 'min' };

export const durationOf = total => ({
  hours: String(Math.floor(total / 60)),
  minutes: String(total % 60),
});

const numberOf = text => Number(text.replace(',', '.'));

/** Null when both boxes are blank. */
export const minutesOf = ({ hours, minutes }) =>
  (hours + minutes).trim()
    ? Math.round(numberOf(hours) * 60 + numberOf(minutes))
    : null;

/** Holds `{ hours, minutes }`, as typed. */
export const DurationField = ({ name, children, ...frame }) => {
  const { t } = useTranslation();
  const field = useField(name);
  return (
    <Field field={field} {...frame}>
      <Line>
        {Object.entries(UNITS).map(([unit, symbol]) => (
          <Input
            key={unit}
            label={t(`hours.units.${unit}`)}
            inputMode="numeric"
            selectTextOnFocus
            value={field.value[unit]}
            onChangeText={text =>
              field.onChange({ ...field.value, [unit]: text })
            }
            isInvalid={Boolean(field.code)}
            action={<Text tone="muted">{symbol}</Text>}
            style={{ flex: 1, paddingEnd: 12 }}
          />
        ))}
      </Line>
      {children}
    </Field>
  );
};
