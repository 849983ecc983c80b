import { SwitchRow } from '../SwitchRow.js';
import { Field, useField } from './Field.js';

export const SwitchField = ({ name, ...row }) => {
  const field = useField(name);
  return (
    <Field field={field}>
      <SwitchRow value={field.value} onChange={field.onChange} {...row} />
    </Field>
  );
};
