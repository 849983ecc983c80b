import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useForm } from '../../Hooks/useForm.js';
import { Chip } from '../Chips.js';
import { TextField } from '../Forms/TextField.js';
import { Line } from '../Layout.js';
import { toast } from '../Toasts.js';
import { FormSheet } from './FormSheet.js';

/**
 * Asks why, from `presets` or in free text, and queues `command` with the answer
 * as `name`. A list of `fields` queues it once for each, all or none.
 */
export const ReasonSheet = ({
  command,
  fields,
  name,
  presets = [],
  placeholder,
  savedMessage,
  onSaved,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const label = placeholder ?? t('common.writeReason');

  const form = useForm({
    values: { [name]: '' },
    save: async values => {
      await submitAll(
        [fields].flat().map(each => [command, { ...each, ...values }]),
      );
      toast(savedMessage);
      onSaved?.();
    },
  });
  const reason = form.watch(name);

  const choose = preset => {
    form.setValue(name, preset);
    form.clearErrors(name);
  };

  return (
    <FormSheet form={form} tone="bad" {...sheet}>
      {children}
      <Line wrap>
        {presets.map(preset => (
          <Chip
            key={preset}
            title={preset}
            isSelected={preset === reason}
            onPress={() => choose(preset)}
          />
        ))}
      </Line>
      <TextField
        name={name}
        label={label}
        placeholder={label}
        hidesLabel
        multiline
      />
    </FormSheet>
  );
};
