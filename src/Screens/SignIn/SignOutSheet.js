import { isFieldWork } from '@tidyround/domain/commands/durability';
import { useSelector } from 'react-redux';
import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Note } from '../../Controls/Note.js';
import { ConfirmSheet } from '../../Controls/Sheets/ConfirmSheet.js';
import { selectOutbox } from '../../Redux/selectors.js';
import { selectIsShared } from '../../Redux/session.js';

const selectFieldWorkCount = state => {
  const { waiting, waitingPhotos } = selectOutbox(state);
  const userId = state.session.account?.user.id;
  return (
    waiting.filter(write => isFieldWork(write, userId)).length +
    waitingPhotos.filter(({ ownerType }) => ownerType === 'report').length
  );
};

export const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { signOut, lock } = useEngine();
  const isShared = useSelector(selectIsShared);
  const { waitingCount, rejectedCount } = useSelector(selectOutbox);
  const fieldWorkCount = useSelector(selectFieldWorkCount);
  const count = waitingCount + rejectedCount - fieldWorkCount;
  return (
    <ConfirmSheet
      title={t('signIn.signOutQuestion')}
      message={t('signIn.signOutMessage')}
      confirmTitle={t('signIn.signOut')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {fieldWorkCount > 0 && (
        <Note icon="cloud-upload-outline">
          {t('signIn.unsentFieldWork', { count: fieldWorkCount })}
        </Note>
      )}
      {count > 0 && (
        <Note tone="warning">{t('signIn.unsentWork', { count })}</Note>
      )}
      {isShared && (
        <Button
          kind="outline"
          icon="account-multiple-outline"
          title={t('sharedPhone.switchPerson')}
          onPress={lock}
        />
      )}
    </ConfirmSheet>
  );
};
