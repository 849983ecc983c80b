import { createContext, useCallback, useContext } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from '../../Context/Language.js';
import { useScreenReaderMessage } from '../../Hooks/useScreenReaderMessage.js';
import { Section } from '../Card.js';
import { Icon } from '../Icon.js';
import { Column, Line } from '../Layout.js';
import { Note } from '../Note.js';
import { Text } from '../Text.js';

const FormContext = createContext(null);

/** Hands a form from `useForm` or `useRecordForm` to the fields inside it. */
export const Form = ({ form, children }) => (
  <FormContext value={form}>{children}</FormContext>
);

export const useParentForm = () => useContext(FormContext);

/** A field's `value`, `onChange` and error `code`. */
export const useField = name => {
  const { control, clearErrors } = useParentForm();
  const { field, fieldState } = useController({ control, name });
  const code = fieldState.error?.type;
  const onChange = value => {
    field.onChange(value);
    if (code) clearErrors(name);
  };
  return { name, value: field.value, inputRef: field.ref, onChange, code };
};

export const FieldError = ({ name, code }) => {
  const { t } = useTranslation();
  const message =
    code &&
    t([
      `errorsByField.${name}.${code}`,
      `fieldErrors.${code}`,
      'fieldErrors.invalid',
    ]);
  useScreenReaderMessage(message);
  if (!code) return null;
  return (
    <Line gap={6} role="alert">
      <Icon name="alert-circle-outline" size={16} tone="bad" />
      <Text variant="secondary" tone="bad">
        {message}
      </Text>
    </Line>
  );
};

/** What went wrong with a save, when no field is to blame. */
export const FormFailure = () => {
  const { failure } = useParentForm();
  useScreenReaderMessage(failure);
  return failure && <Note tone="bad">{failure}</Note>;
};

/** A ref that tells the form where a field is, so that it can scroll to its error. */
export const useFieldView = (fieldViews, name) =>
  useCallback(
    view => {
      if (view) fieldViews.set(name, view);
      else fieldViews.delete(name);
    },
    [fieldViews, name],
  );

/** The label and error around a control. With an `icon` it is a card of its own. */
export const Field = ({
  field: { name, code },
  icon,
  label,
  hidesLabel,
  isRequired,
  aside,
  hint,
  fill,
  children,
}) => {
  const { fieldViews } = useParentForm();
  const register = useFieldView(fieldViews, name);

  const content = (
    <>
      {children}
      {Boolean(hint) && <Text variant="secondary">{hint}</Text>}
      <FieldError name={name} code={code} />
    </>
  );
  if (icon) {
    const star = isRequired && (
      <Text variant="label" tone="bad" aria-hidden>
        {' '}
        *
      </Text>
    );
    return (
      <Section
        ref={register}
        icon={icon}
        title={
          <>
            {label}
            {star}
          </>
        }
        aside={aside}
      >
        {content}
      </Section>
    );
  }
  return (
    <Column ref={register} collapsable={false} gap={6} fill={fill}>
      {label && !hidesLabel && <Text variant="caption">{label}</Text>}
      {content}
    </Column>
  );
};
