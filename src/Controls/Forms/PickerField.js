import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Icon } from '../Icon.js';
import { PickerSheet } from '../Sheets/PickerSheet.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Field, useField } from './Field.js';
import { useInputStyles } from './Input.js';

/** Picks one of `options` from a sheet, or several when the field holds a list. */
export const PickerField = ({
  name,
  options,
  placeholder,
  onPicked,
  ...frame
}) => {
  const styles = useInputStyles();
  const { t } = useTranslation();
  const field = useField(name);
  const [isOpen, setIsOpen] = useState(false);

  const chosen = options.filter(({ value }) =>
    [field.value].flat().includes(value),
  );
  const text =
    chosen.map(({ title }) => title).join(', ') ||
    (placeholder ?? t('common.choose'));

  const change = value => {
    field.onChange(value);
    if (value !== field.value) onPicked?.(value);
  };

  return (
    <Field field={field} {...frame}>
      <Touchable
        label={`${frame.label}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, field.code && styles.invalid, { paddingEnd: 12 }]}
      >
        <Text style={[styles.text, chosen.length === 0 && styles.placeholder]}>
          {text}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen && (
        <PickerSheet
          title={frame.label}
          options={options}
          value={field.value}
          onChange={change}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
};
