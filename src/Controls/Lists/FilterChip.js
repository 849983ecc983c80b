import { byName } from '@tidyround/domain/text/sorting';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../Chips.js';
import { getRecordName, optionsOf } from '../Forms/options.js';
import { PickerSheet } from '../Sheets/PickerSheet.js';

/** Returns the `value` and `onChange` of the filter for the route parameter `name`. */
export const bindFilter = (name, params, setParams) => ({
  value: params?.[name],
  // A null would stay in the address as text.
  onChange: value => setParams({ [name]: value ?? undefined }),
});

/** Calls `getOptions` only while its sheet is open. A null value lets everything through. */
const PickerChip = ({ title, selectedTitle, getOptions, value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        title={selectedTitle ?? title}
        icon="chevron-down"
        isSelected={selectedTitle !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: null, title: t('common.all') }, ...getOptions()]}
          value={value ?? null}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

/** Narrows a list to one of a few fixed `options`. */
export const FilterChip = ({ options, ...props }) => (
  <PickerChip
    selectedTitle={options.find(({ value }) => value === props.value)?.title}
    getOptions={() => options}
    {...props}
  />
);

/** Narrows a list to one of the named `records`, whose id is the value. Archived ones come last. */
export const RecordFilter = ({ records, ...props }) => {
  const { t } = useTranslation();
  const selected = records.find(({ id }) => id === props.value);
  const getOptions = () => [
    ...optionsOf(records),
    ...byName(records.filter(({ active }) => active === false)).map(record => ({
      value: record.id,
      title: getRecordName(record),
      subtitle: t('admin.views.archived'),
    })),
  ];
  return (
    <PickerChip
      selectedTitle={selected && getRecordName(selected)}
      getOptions={getOptions}
      {...props}
    />
  );
};
