import { useState } from 'react';
import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Form, FormFailure } from '../../Controls/Forms/Field.js';
import { TextField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { LoadFailure, Loading } from '../../Controls/States.js';
import { Text } from '../../Controls/Text.js';
import { useForm } from '../../Hooks/useForm.js';
import { useRemoteQuery } from '../../Hooks/useRemoteQuery.js';
import { LoginField } from './Controls/LoginField.js';
import { NewPasswordField } from './Controls/NewPasswordField.js';
import { Welcome } from './Controls/Welcome.js';

const CodeForm = ({ login }) => {
  const { t } = useTranslation();
  const { askForCode, redeemCode } = useEngine();
  const [isAsked, setIsAsked] = useState(false);
  const form = useForm({
    values: { login, code: '', newPassword: '' },
    save: values =>
      isAsked
        ? redeemCode(values)
        : askForCode(values.login).then(() => setIsAsked(true)),
  });

  if (!isAsked) {
    return (
      <Form form={form}>
        <Text tone="muted">{t('signIn.howCodesWork')}</Text>
        <LoginField enterKeyHint="send" onSubmitEditing={form.submit} />
        <FormFailure />
        <Button title={t('signIn.sendCode')} onPress={form.submit} />
      </Form>
    );
  }
  return (
    <Form form={form}>
      <Note>{t('signIn.codeMayBeSent')}</Note>
      <TextField
        autoFocus
        name="code"
        label={t('signIn.code')}
        inputIcon="dialpad"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newPassword')}
      />
      <NewPasswordField />
      <FormFailure />
      <Button title={t('signIn.savePassword')} onPress={form.submit} />
      <Button
        kind="outline"
        title={t('signIn.askAgain')}
        onPress={() => setIsAsked(false)}
      />
    </Form>
  );
};

const Remedy = ({ login }) => {
  const { t } = useTranslation();
  const { data, error, reload } = useRemoteQuery(useEngine().readRecovery);
  if (error) return <LoadFailure error={error} onRetry={reload} />;
  if (!data) return <Loading />;
  if (data.sendsCodes) return <CodeForm login={login} />;
  return <Note icon="account-key-outline">{t('signIn.askManager')}</Note>;
};

export const ForgotPasswordScreen = ({ login, onBack }) => {
  const { t } = useTranslation();
  return (
    <Welcome title={t('signIn.forgot')}>
      <Remedy login={login} />
      <Button kind="plain" title={t('signIn.backToSignIn')} onPress={onBack} />
    </Welcome>
  );
};
