import { useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';

/** Why the last sync round failed. Nothing shows once a round has succeeded. */
export const LastFailure = () => {
  const { t } = useTranslation();
  const format = useFormat();
  const failure = useSelector(({ sync }) => sync.lastFailure);
  if (!failure) return null;

  const { reason, status, at } = failure;
  const details = joinLabels(
    t('sync.lastAttempt', { when: format.dayAndTime(at) }),
    status && t('sync.errorStatus', { status }),
  );
  return (
    <Note tone="warning">{`${t(`sync.failures.${reason}`)}\n${details}`}</Note>
  );
};
