import { joinList } from '@tidyround/domain/text/joinList';
import { byName } from '@tidyround/domain/text/sorting';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Icon } from '../Icon.js';
import { PickerSheet } from '../Sheets/PickerSheet.js';
import { Text } from '../Text.js';
import { Touchable } from '../Touchable.js';
import { Field, useField } from './Field.js';
import { useInputStyles } from './Input.js';
import { getRecordName, optionsOf } from './options.js';

/**
 * Shows `text`, or `placeholder` if it is empty. `renderSheet(pickerSheetProps)`
 * is called only while the sheet is open, so a closed field builds no options.
 */
export const SheetField = ({
  name,
  text,
  placeholder,
  renderSheet,
  onPicked,
  ...frame
}) => {
  const styles = useInputStyles();
  const { t } = useTranslation();
  const field = useField(name);
  const [isOpen, setIsOpen] = useState(false);
  const shownText = text || (placeholder ?? t('common.choose'));

  const handleChange = value => {
    field.onChange(value);
    if (value !== field.value) onPicked?.(value);
  };

  return (
    <Field field={field} {...frame}>
      <Touchable
        label={`${frame.label}: ${shownText}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, field.code && styles.invalid, { paddingEnd: 12 }]}
      >
        <Text style={[styles.text, !text && styles.placeholder]}>
          {shownText}
        </Text>
        <Icon name="chevron-down" />
      </Touchable>
      {isOpen &&
        renderSheet({
          title: frame.label,
          value: field.value,
          onChange: handleChange,
          onClose: () => setIsOpen(false),
        })}
    </Field>
  );
};

/** Picks one of a few fixed `options`, or several when the field holds a list. */
export const PickerField = ({ options, ...props }) => {
  const values = [useField(props.name).value].flat();
  const selected = options.filter(({ value }) => values.includes(value));
  return (
    <SheetField
      text={joinList(selected.map(({ title }) => title))}
      renderSheet={sheetProps => (
        <PickerSheet options={options} {...sheetProps} />
      )}
      {...props}
    />
  );
};

/** Picks ids among the named `records`. `noneTitle` adds a first option whose value is null. */
export const RecordField = ({ records, noneTitle, getSubtitle, ...props }) => {
  const { value } = useField(props.name);
  const ids = [value].flat();
  const selected = byName(records.filter(({ id }) => ids.includes(id)));

  const renderSheet = sheetProps => (
    <PickerSheet
      options={[
        ...(noneTitle ? [{ value: null, title: noneTitle }] : []),
        ...optionsOf(records, { chosen: value, subtitleOf: getSubtitle }),
      ]}
      {...sheetProps}
    />
  );
  return (
    <SheetField
      text={value === null ? noneTitle : joinList(selected.map(getRecordName))}
      renderSheet={renderSheet}
      {...props}
    />
  );
};
