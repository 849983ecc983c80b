import { Refusal } from '@tidyround/domain/records/refusal';
import { batchAnswer } from '../../API/answers.js';
import { NetworkFault } from '../../API/client.js';
import { useServices, useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { splitIntoChunks } from '../../Controllers/Storage/keyValueStorage.js';
import { MAX_BATCH_WRITES } from '../../Controllers/Sync/writeRequests.js';
import { useAttempt } from '../../Hooks/useFailure.js';

/**
 * The decisions on `month`. They need the server's figures, so they are never
 * queued. `onSettled` runs after each. `reopen` throws a refusal, for its form,
 * and the others toast it and return whether they worked.
 */
export const usePayrollActions = (month, onSettled) => {
  const { t } = useTranslation();
  const { api, syncNow } = useUserSession();
  const { newId } = useServices();
  const attempt = useAttempt();

  const sendBatch = async writes => {
    const request = {
      method: 'POST',
      path: '/batch',
      body: { writes: writes.map(write => ({ ...write, key: newId() })) },
      answer: batchAnswer,
    };
    // If only the response was lost, one retry with the same keys gets its results.
    const { results } = await api(request).catch(error => {
      if (error instanceof NetworkFault) return api(request);
      throw error;
    });
    return results;
  };

  const sendWrites = async writes => {
    // Queued corrections must reach the server before it decides.
    await syncNow();
    const results = [];
    try {
      for (const batch of splitIntoChunks(writes, MAX_BATCH_WRITES)) {
        results.push(...(await sendBatch(batch)));
      }
    } finally {
      onSettled();
    }
    await syncNow();
    const { error } = results.find(({ status }) => status >= 400)?.body ?? {};
    if (error) throw new Refusal(error.code, error);
  };

  const buildApproval = ({ userId, fingerprint }) => ({
    method: 'POST',
    path: '/payroll-approvals',
    body: { userId, month, fingerprint },
  });

  return {
    approve: items =>
      attempt(
        () => sendWrites(items.map(buildApproval)),
        t('payroll.approvedCount', { count: items.length }),
      ),
    close: () =>
      attempt(
        () =>
          sendWrites([
            { method: 'POST', path: '/payroll-periods', body: { month } },
          ]),
        t('payroll.closedToast'),
      ),
    reopen: ({ id }, reason) =>
      sendWrites([
        {
          method: 'PATCH',
          path: `/payroll-periods/${id}`,
          body: { status: 'open', reason },
        },
      ]),
  };
};
