import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { LoadFailure, Loading } from '../../../Controls/States.js';

/** Draws its children once an `answer` from `useRemoteQuery` has data, and keeps them offline. */
export const FromServer = ({ answer: { data, error, reload }, children }) => {
  const { t } = useTranslation();
  if (!data)
    return error ? <LoadFailure error={error} onRetry={reload} /> : <Loading />;
  return (
    <>
      {error && (
        <Note tone="warning" icon="cloud-off-outline">
          {t('insights.stale')}
        </Note>
      )}
      {children}
    </>
  );
};
