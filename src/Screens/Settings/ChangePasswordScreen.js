import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Card } from '../../Controls/Card.js';
import { FormScreen } from '../../Controls/Forms/FormScreen.js';
import { PasswordField } from '../../Controls/Forms/TextField.js';
import { Note } from '../../Controls/Note.js';
import { toast } from '../../Controls/Toasts.js';
import { useForm } from '../../Hooks/useForm.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { NewPasswordField } from '../SignIn/Controls/NewPasswordField.js';

export const ChangePasswordScreen = () => {
  const { t } = useTranslation();
  const { changePassword } = useEngine();
  const goBack = useGoBack();
  const form = useForm({
    values: { currentPassword: '', newPassword: '' },
    save: async passwords => {
      await changePassword(passwords);
      toast(t('settings.passwordChanged'));
      goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('signIn.password')}
      saveTitle={t('signIn.savePassword')}
    >
      <Card style={{ gap: 14 }}>
        <PasswordField
          name="currentPassword"
          label={t('settings.currentPassword')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
        <NewPasswordField />
      </Card>
      <Note>{t('settings.otherDevicesSignOut')}</Note>
    </FormScreen>
  );
};
