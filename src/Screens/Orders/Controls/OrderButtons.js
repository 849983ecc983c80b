import { orderAwaits } from '@tidyround/domain/orders/permissions';
import { useSelector } from 'react-redux';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { selectMe, selectRecords } from '../../../Redux/selectors.js';

export const useAwaitsMe = order =>
  useSelector(state =>
    orderAwaits(selectRecords(state), selectMe(state), order),
  );

/** The order's next step, for whoever may take it. `steps` come from `useOrderSteps`. */
export const OrderButtons = ({ order, steps, small }) => {
  const { t } = useTranslation();
  if (!useAwaitsMe(order)) return null;

  if (order.status === 'approved') {
    return (
      <Button
        fill
        small={small}
        icon="truck-check-outline"
        title={t('orders.deliver')}
        onPress={() => steps.deliver([order])}
      />
    );
  }
  return (
    <>
      <Button
        fill
        small={small}
        kind="outline"
        title={t('orders.reject')}
        onPress={() => steps.reject(order)}
      />
      <Button
        fill
        small={small}
        icon="check"
        title={t('orders.approve')}
        onPress={() => steps.approve(order)}
      />
    </>
  );
};
