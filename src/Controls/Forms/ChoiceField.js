import { Chip } from '../Chips.js';
import { Line } from '../Layout.js';
import { toggled } from '../Sheets/PickerSheet.js';
import { Field, useField } from './Field.js';

/** A few `options` as chips: one of them, or several when the field holds a list. */
export const ChoiceField = ({ name, options, ...frame }) => {
  const field = useField(name);
  const picksSeveral = Array.isArray(field.value);
  return (
    <Field field={field} {...frame}>
      <Line
        wrap
        role={picksSeveral ? 'group' : 'radiogroup'}
        aria-label={frame.label}
      >
        {options.map(({ value, title }) => (
          <Chip
            key={value}
            role={picksSeveral ? 'checkbox' : 'radio'}
            title={title}
            isSelected={
              picksSeveral ? field.value.includes(value) : field.value === value
            }
            onPress={() =>
              field.onChange(picksSeveral ? toggled(field.value, value) : value)
            }
          />
        ))}
      </Line>
    </Field>
  );
};
