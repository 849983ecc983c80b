import { useTranslation } from '../../../Context/Language.js';
import { TextField } from '../../../Controls/Forms/TextField.js';

export const LoginField = props => {
  const { t } = useTranslation();
  return (
    <TextField
      name="login"
      label={t('fieldNames.login')}
      inputIcon="account-outline"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="username"
      keepsDigits
      submitBehavior="submit"
      {...props}
    />
  );
};
