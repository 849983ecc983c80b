import { useState } from 'react';
import { pollProgress } from '../../API/pollProgress.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useShareDocument } from '../../Hooks/useShareFile.js';

const TIMEOUT_MS = 15 * 60_000;

/** `shareZip()` shares every site's PDF for `month`. Meanwhile `progress` is `{ done, total }`. */
export const useMonthZip = month => {
  const { t } = useTranslation();
  const { api } = useUserSession();
  const shareDocument = useShareDocument();
  const [progress, setProgress] = useState(null);

  const shareZip = async () => {
    setProgress({ done: 0, total: 0 });
    await pollProgress(
      { api, path: '/client-reports/progress', onProgress: setProgress },
      () =>
        shareDocument(t('clientReports.zipTitle', { month }), 'zip', {
          path: '/client-reports',
          params: { month },
          timeout: TIMEOUT_MS,
        }),
    );
    setProgress(null);
  };

  return { progress, shareZip };
};
