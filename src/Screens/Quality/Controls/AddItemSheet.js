import { itemLabel } from '@tidyround/domain/quality/templates';
import { parse } from '@tidyround/domain/records/fields';
import { z } from 'zod';
import { useTranslation } from '../../../Context/Language.js';
import { Chip } from '../../../Controls/Chips.js';
import { TextField } from '../../../Controls/Forms/TextField.js';
import { Line } from '../../../Controls/Layout.js';
import { FormSheet } from '../../../Controls/Sheets/FormSheet.js';
import { Text } from '../../../Controls/Text.js';
import { useForm } from '../../../Hooks/useForm.js';

const newItem = z.object({ label: itemLabel });

export const AddItemSheet = ({ suggestions, onAdd, onClose }) => {
  const { t } = useTranslation();
  const form = useForm({
    values: { label: '' },
    save: values => onAdd(parse(newItem, values).label),
  });

  const submitAndClose = async () => {
    if (await form.submit()) onClose();
  };

  return (
    <FormSheet
      form={form}
      title={t('quality.addItem')}
      confirmTitle={t('quality.add')}
      onClose={onClose}
    >
      <TextField
        name="label"
        label={t('quality.item')}
        autoFocus={suggestions.length === 0}
        enterKeyHint="done"
        onSubmitEditing={submitAndClose}
      />
      {suggestions.length > 0 && (
        <>
          <Text variant="caption">{t('quality.leftOut')}</Text>
          <Line wrap>
            {suggestions.map(label => (
              <Chip
                key={label}
                title={label}
                icon="plus"
                onPress={() => {
                  onAdd(label);
                  onClose();
                }}
              />
            ))}
          </Line>
        </>
      )}
    </FormSheet>
  );
};
