import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Form, FormFailure } from '../../Controls/Forms/Field.js';
import { Text } from '../../Controls/Text.js';
import { useForm } from '../../Hooks/useForm.js';
import { NewPasswordField } from './Controls/NewPasswordField.js';
import { Welcome } from './Controls/Welcome.js';

export const ChoosePasswordScreen = () => {
  const { t } = useTranslation();
  const { choosePassword, cancelSignIn } = useEngine();
  const form = useForm({
    values: { newPassword: '' },
    save: ({ newPassword }) => choosePassword(newPassword),
  });

  return (
    <Welcome title={t('signIn.choosePassword')}>
      <Form form={form}>
        <Text tone="muted">{t('signIn.choosePasswordWhy')}</Text>
        <NewPasswordField autoFocus />
        <FormFailure />
        <Button title={t('signIn.savePassword')} onPress={form.submit} />
        <Button
          kind="plain"
          title={t('signIn.backToSignIn')}
          onPress={cancelSignIn}
        />
      </Form>
    </Welcome>
  );
};
