import { Refusal } from '@tidyround/domain/records/refusal';
import { batchAnswer } from '../../API/answers.js';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { useApiQuery } from '../../Hooks/useApiQuery.js';
import { useAttempt } from '../../Hooks/useFailure.js';

const BATCH_SIZE = 500;

const PAYROLL_ENTITIES = [
  'work-times',
  'assignments',
  'requests',
  'closures',
  'holidays',
  'users',
  'teams',
  'organizations',
  'work-contracts',
  'payroll-approvals',
  'payroll-periods',
];

/** `GET /payroll`, as `useRemoteQuery` returns it. */
export const usePayroll = (month, userId) =>
  useApiQuery({
    path: '/payroll',
    params: { month, userId },
    entities: PAYROLL_ENTITIES,
  });

/**
 * The decisions on `month`. They need the server's figures, so they are never
 * queued. `onSettled` runs after each. `reopen` throws a refusal, for its form,
 * and the others toast it and return whether they worked.
 */
export const usePayrollActions = (month, onSettled) => {
  const { t } = useTranslation();
  const { api, syncNow } = useUserSession();
  const attempt = useAttempt();

  const sendBatch = async writes => {
    const { results } = await api({
      method: 'POST',
      path: '/batch',
      body: { writes },
      answer: batchAnswer,
    });
    return results;
  };

  const sendWrites = async writes => {
    // Queued corrections must reach the server before it decides.
    await syncNow();
    const results = [];
    try {
      for (let index = 0; index < writes.length; index += BATCH_SIZE) {
        results.push(
          ...(await sendBatch(writes.slice(index, index + BATCH_SIZE))),
        );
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
