import { useTranslation } from '../../../Context/Language.js';
import { Note } from '../../../Controls/Note.js';
import { LoadState } from '../../../Controls/States.js';

/** Draws its children once a `query` from `useRemoteQuery` has data, and keeps them offline. */
export const FromServer = ({ query: { data, error, reload }, children }) => {
  const { t } = useTranslation();
  if (!data) return <LoadState error={error} onRetry={reload} />;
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
