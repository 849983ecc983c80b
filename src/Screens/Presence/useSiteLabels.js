import { z } from 'zod';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useAttempt } from '../../Hooks/useFailure.js';
import { useShareFile } from '../../Hooks/useShareFile.js';

const codeResponse = z.object({ code: z.string() });

/** Each function needs the server, and resolves with whether it succeeded. */
export const useSiteLabels = () => {
  const { t } = useTranslation();
  const { api, syncNow } = useUserSession();
  const attempt = useAttempt();
  const shareFile = useShareFile();

  const replaceCodes = sites =>
    attempt(async () => {
      for (const { id } of sites) {
        await api({
          method: 'POST',
          path: `/sites/${id}/code`,
          body: {},
          answer: codeResponse,
        });
      }
      // Otherwise a second print would see `hasCode` unset, and replace the codes again.
      await syncNow();
    });

  /** Gives a code to each of `sites` that has none. Without `params`, prints every label. */
  const printLabels = async (sites, params) =>
    (await replaceCodes(sites.filter(({ hasCode }) => !hasCode))) &&
    shareFile(t('presence.labels.title'), 'pdf', {
      path: '/site-labels',
      params,
    });

  return { replaceCodes, printLabels };
};
