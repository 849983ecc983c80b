import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useAwaitsMe } from '../Controls/OrderButtons.js';
import { OrderLines } from '../Controls/OrderLines.js';
import { OrderStatus } from '../Controls/OrderStatus.js';
import { LINES_SHOWN, OrderRemarks } from './OrderItem.js';

const StepOrStatus = ({ order, buttons, hasMovedOn }) =>
  useAwaitsMe(order) && !hasMovedOn ? buttons : <OrderStatus order={order} />;

export const useOrderColumns = (buttonsOf, hasMovedOn) => {
  const { t } = useTranslation();
  const format = useFormat();

  return [
    {
      title: t('fieldNames.siteId'),
      render: ({ order, site, requester }) => (
        <Column fill gap={2} style={{ alignItems: 'flex-start' }}>
          <Text variant="label">{site}</Text>
          <Text variant="secondary">
            {joinLabels(requester, format.dayAndTime(order.createdAt))}
          </Text>
          <SyncMark id={order.id} />
        </Column>
      ),
    },
    {
      title: t('fieldNames.lines'),
      flex: 1.6,
      render: ({ order }) => (
        <Column fill gap={6}>
          <OrderLines lines={order.lines} limit={LINES_SHOWN} />
          <OrderRemarks order={order} />
        </Column>
      ),
    },
    {
      title: t('fieldNames.status'),
      width: 290,
      hasButtons: true,
      render: row => (
        <StepOrStatus
          order={row.order}
          buttons={buttonsOf(row)}
          hasMovedOn={hasMovedOn(row)}
        />
      ),
    },
  ];
};
