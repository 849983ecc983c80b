import { useTranslation } from '../../../Context/Language.js';
import { useParentForm } from '../../../Controls/Forms/Field.js';
import { PasswordField } from '../../../Controls/Forms/TextField.js';

/** The form's `newPassword`, as its last field. */
export const NewPasswordField = props => {
  const { t } = useTranslation();
  return (
    <PasswordField
      isNew
      name="newPassword"
      label={t('signIn.newPassword')}
      hint={t('signIn.passwordRule')}
      enterKeyHint="go"
      onSubmitEditing={useParentForm().submit}
      {...props}
    />
  );
};
