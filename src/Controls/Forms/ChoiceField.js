import { Chip } from '../Chips.js';
import { Line } from '../Layout.js';
import { toggled } from '../Sheets/PickerSheet.js';
import { Field, useField } from './Field.js';

const GRID_CELL = { flexGrow: 1, flexBasis: '40%', maxWidth: '50%' };

/** Renders `options` as chips, multi-select if the value is an array. `isGrid` gives two equal columns. */
export const ChoiceField = ({ name, options, isGrid, ...frame }) => {
  const field = useField(name);
  const isMultiSelect = Array.isArray(field.value);
  return (
    <Field field={field} {...frame}>
      <Line
        wrap
        role={isMultiSelect ? 'group' : 'radiogroup'}
        aria-label={frame.label}
      >
        {options.map(({ value, title }) => (
          <Chip
            key={value}
            role={isMultiSelect ? 'checkbox' : 'radio'}
            title={title}
            style={isGrid && GRID_CELL}
            isSelected={
              isMultiSelect
                ? field.value.includes(value)
                : field.value === value
            }
            onPress={() =>
              field.onChange(
                isMultiSelect ? toggled(field.value, value) : value,
              )
            }
          />
        ))}
      </Line>
    </Field>
  );
};
