import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useEngine } from '../../../Context/Engine.js';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { selectSelectedUser } from '../../../Redux/session.js';

const RemoveUserButton = ({ user }) => {
  const { t } = useTranslation();
  const { removeUser } = useEngine();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = user.displayName;
  return (
    <>
      <Button
        small
        kind="plain"
        tone="bad"
        title={t('sharedPhone.removeFromPhone')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          tone="bad"
          title={t('sharedPhone.removeQuestion', { name })}
          message={t('sharedPhone.removeMessage')}
          confirmTitle={t('sharedPhone.remove')}
          onConfirm={() => removeUser(user.id)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};

/** What Sign-in adds on a shared device. */
export const SharedSignInActions = () => {
  const { t } = useTranslation();
  const { cancelSignIn } = useEngine();
  const selectedUser = useSelector(selectSelectedUser);
  return (
    <>
      <Button
        small
        kind="plain"
        icon="account-multiple-outline"
        title={t('sharedPhone.backToNames')}
        onPress={cancelSignIn}
      />
      {selectedUser && <RemoveUserButton user={selectedUser} />}
    </>
  );
};
