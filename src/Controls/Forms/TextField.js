import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { IconButton } from '../Button.js';
import { Text } from '../Text.js';
import { Field, useField } from './Field.js';
import { Input } from './Input.js';

export const Counter = ({ length, limit }) => (
  <Text variant="secondary" tone={length > limit ? 'bad' : 'muted'}>
    {`${length} / ${limit}`}
  </Text>
);

/** `limit` shows a counter. It cuts nothing off, so a long paste can be shortened by hand. */
export const TextField = ({
  name,
  icon,
  label,
  hidesLabel,
  isRequired,
  hint,
  fill,
  limit,
  inputIcon,
  children,
  ...input
}) => {
  const field = useField(name);
  const text = String(field.value ?? '');
  const aside = limit && <Counter length={text.length} limit={limit} />;
  return (
    <Field
      {...{ field, icon, label, hidesLabel, isRequired, hint, fill, aside }}
    >
      <Input
        ref={field.inputRef}
        label={label}
        icon={inputIcon}
        value={text}
        onChangeText={field.onChange}
        isInvalid={Boolean(field.code)}
        {...input}
      />
      {children}
    </Field>
  );
};

export const PasswordField = ({ isNew, ...props }) => {
  const { t } = useTranslation();
  const [isShown, setIsShown] = useState(false);
  const eye = (
    <IconButton
      icon={isShown ? 'eye-off-outline' : 'eye-outline'}
      tone="muted"
      label={t(isShown ? 'common.hidePassword' : 'common.showPassword')}
      onPress={() => setIsShown(!isShown)}
    />
  );
  return (
    <TextField
      inputIcon="lock-outline"
      secureTextEntry={!isShown}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      action={eye}
      {...props}
    />
  );
};
