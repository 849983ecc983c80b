import { useTranslation } from '../../../Context/Language.js';
import { Column } from '../../../Controls/Layout.js';
import { SyncMark } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useAwaitsMe } from '../Controls/OrderButtons.js';
import { OrderLines } from '../Controls/OrderLines.js';
import { OrderStatus } from '../Controls/OrderStatus.js';
import { selectOrderNames } from '../selectors.js';
import { LINES_SHOWN, OrderRemarks } from './OrderItem.js';

const OriginCell = ({ order }) => {
  const format = useFormat();
  const { site, requester } = useRecordSelector(selectOrderNames, order);
  return (
    <Column fill gap={2} style={{ alignItems: 'flex-start' }}>
      <Text variant="label">{site}</Text>
      <Text variant="secondary">
        {joinLabels(requester, format.dayAndTime(order.createdAt))}
      </Text>
      <SyncMark id={order.id} />
    </Column>
  );
};

const StepOrStatus = ({ order, buttons, hasMovedOn }) =>
  useAwaitsMe(order) && !hasMovedOn ? buttons : <OrderStatus order={order} />;

export const useOrderColumns = (buttonsOf, hasMovedOn) => {
  const { t } = useTranslation();

  return [
    {
      title: t('fieldNames.siteId'),
      render: order => <OriginCell order={order} />,
    },
    {
      title: t('fieldNames.lines'),
      flex: 1.6,
      render: order => (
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
      render: order => (
        <StepOrStatus
          order={order}
          buttons={buttonsOf(order)}
          hasMovedOn={hasMovedOn(order)}
        />
      ),
    },
  ];
};
