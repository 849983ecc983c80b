import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Chip } from '../Chips.js';
import { PickerSheet } from '../Sheets/PickerSheet.js';

/** Narrows a list to one of `options`. A null value lets everything through. */
export const FilterChip = ({ title, options, value, onChange }) => {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find(option => option.value === value);
  return (
    <>
      <Chip
        title={chosen?.title ?? title}
        icon="chevron-down"
        isSelected={Boolean(chosen)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={title}
          options={[{ value: null, title: t('common.all') }, ...options]}
          value={value ?? null}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};
