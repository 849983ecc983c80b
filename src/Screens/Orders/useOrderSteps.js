import { decideOrder, deliverOrder } from '@tidyround/domain/orders/orders';
import { useState } from 'react';
import { useUserSession } from '../../Context/Engine.js';
import { useTranslation } from '../../Context/Language.js';
import { ReasonSheet } from '../../Controls/Sheets/ReasonSheet.js';
import { useAttempt } from '../../Hooks/useFailure.js';

const REASONS = ['onSite', 'twice', 'tooMany'];

/** Approving, rejecting and delivering. The screen draws `sheet`, since rows are recycled. */
export const useOrderSteps = onSaved => {
  const { t } = useTranslation();
  const { submitAll } = useUserSession();
  const attempt = useAttempt();
  const [rejectedId, setRejectedId] = useState(null);

  const move = async (command, orders, status) => {
    const steps = orders.map(({ id }) => [command, { id, status }]);
    const message = t(`orders.done.${status}`, { count: orders.length });
    const isSaved = await attempt(() => submitAll(steps), message);
    if (isSaved) onSaved?.();
    return isSaved;
  };

  return {
    approve: order => move(decideOrder, [order], 'approved'),
    reject: order => setRejectedId(order.id),
    deliver: orders => move(deliverOrder, orders, 'delivered'),
    sheet: rejectedId && (
      <ReasonSheet
        title={t('orders.whyReject')}
        confirmTitle={t('orders.rejectOrder')}
        command={decideOrder}
        fields={{ id: rejectedId, status: 'rejected' }}
        name="rejectReason"
        presets={REASONS.map(reason => t(`orders.reasons.${reason}`))}
        savedMessage={t('orders.done.rejected')}
        onSaved={onSaved}
        onClose={() => setRejectedId(null)}
      />
    ),
  };
};
