import { refuseFields } from '@tidyround/domain/records/refusal';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { useEngine } from '../../Context/Engine.js';
import { Button } from '../../Controls/Button.js';
import { Form, FormFailure } from '../../Controls/Forms/Field.js';
import { PasswordField, TextField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { useForm } from '../../Hooks/useForm.js';
import { Welcome } from './Controls/Welcome.js';

export const SignInScreen = () => {
  const { t } = useTranslation();
  const { signIn, services } = useEngine();
  const { SignInExtras } = services;
  const endedBy = useSelector(state => state.session.endedBy);

  const form = useForm({
    values: { login: '', password: '' },
    save: ({ login, password }) => {
      refuseFields({
        login: !login.trim() && 'required',
        password: !password && 'required',
      });
      return signIn({ login, password });
    },
  });

  return (
    <Welcome title={t('signIn.title')}>
      <Form form={form}>
        {endedBy && !form.failure && (
          <Note tone="warning">{t(`refusals.${endedBy}`)}</Note>
        )}
        <TextField
          name="login"
          label={t('fieldNames.login')}
          inputIcon="account-outline"
          autoCapitalize="none"
          autoCorrect={false}
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('password')}
        />
        <PasswordField
          name="password"
          label={t('signIn.password')}
          enterKeyHint="go"
          onSubmitEditing={form.submit}
        />
        <FormFailure />
        <Button
          title={t('signIn.title')}
          onPress={form.submit}
          style={{ marginTop: 12 }}
        />
        {SignInExtras && <SignInExtras />}
      </Form>
    </Welcome>
  );
};
