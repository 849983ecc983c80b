import { useTranslation } from '../../../Context/Language.js';
import { StatusChip } from '../../../Controls/Chips.js';

export const ORDER_LOOKS = {
  pending: { icon: 'clock-outline', tone: 'warning' },
  approved: { icon: 'check', tone: 'brand' },
  delivered: { icon: 'truck-check-outline', tone: 'good' },
  rejected: { icon: 'close', tone: 'bad' },
};

export const OrderStatus = ({ order: { status } }) => {
  const { t } = useTranslation();
  return (
    <StatusChip
      label={t(`orders.statuses.${status}`)}
      {...ORDER_LOOKS[status]}
    />
  );
};
