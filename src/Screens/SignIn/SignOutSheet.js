import { useSelector } from 'react-redux';
import { useEngine } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { Note } from '../../Controls/Note.js';
import { ConfirmSheet } from '../../Controls/Sheets/ConfirmSheet.js';
import { selectOutbox } from '../../Redux/selectors.js';

export const SignOutSheet = ({ onClose }) => {
  const { t } = useTranslation();
  const { signOut } = useEngine();
  const { waitingCount, rejectedCount } = useSelector(selectOutbox);
  const count = waitingCount + rejectedCount;
  return (
    <ConfirmSheet
      title={t('signIn.signOutQuestion')}
      message={t('signIn.signOutMessage')}
      confirmTitle={t('signIn.signOut')}
      onConfirm={signOut}
      onClose={onClose}
    >
      {count > 0 && (
        <Note tone="warning">{t('signIn.unsentWork', { count })}</Note>
      )}
    </ConfirmSheet>
  );
};
