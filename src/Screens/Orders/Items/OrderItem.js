import { useTranslation } from '../../../Context/Language.js';
import { Card } from '../../../Controls/Card.js';
import { Line } from '../../../Controls/Layout.js';
import { Note } from '../../../Controls/Note.js';
import { Row } from '../../../Controls/Row.js';
import { SyncMark, useSyncState } from '../../../Controls/Sync/SyncMark.js';
import { Text, joinLabels } from '../../../Controls/Text.js';
import { Touchable } from '../../../Controls/Touchable.js';
import { useFormat } from '../../../Hooks/useFormat.js';
import { useRecordSelector } from '../../../Hooks/useRecords.js';
import { useAwaitsMe } from '../Controls/OrderButtons.js';
import { OrderLines } from '../Controls/OrderLines.js';
import { OrderStatus } from '../Controls/OrderStatus.js';
import { selectOrderNames } from '../selectors.js';

export const LINES_SHOWN = 5;

export const OrderRemarks = ({ order: { note, rejectReason } }) => (
  <>
    {Boolean(note) && (
      <Text variant="secondary" numberOfLines={2}>
        {note}
      </Text>
    )}
    {Boolean(rejectReason) && (
      <Text tone="bad" numberOfLines={2}>
        {rejectReason}
      </Text>
    )}
  </>
);

export const OrderItem = ({ order, buttons, hasMovedOn, onPress }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { site, requester } = useRecordSelector(selectOrderNames, order);
  const awaitsMe = useAwaitsMe(order);
  const isSynced = useSyncState(order.id) === 'synced';
  const { id, status, rejectReason } = order;

  return (
    <Card>
      <Touchable onPress={onPress} style={{ gap: 10 }}>
        <Row
          icon="package-variant-closed"
          title={site}
          subtitle={joinLabels(
            requester,
            format.day(format.dateOf(order.createdAt)),
          )}
          status={<OrderStatus order={order} />}
        />
        <OrderLines lines={order.lines} limit={LINES_SHOWN} />
        <OrderRemarks order={order} />
      </Touchable>
      {hasMovedOn && !rejectReason && (
        <Note tone="good">{t(`orders.steps.${status}`)}</Note>
      )}
      {awaitsMe && !hasMovedOn && <Line>{buttons}</Line>}
      {!isSynced && (
        <Line>
          <SyncMark id={id} />
        </Line>
      )}
    </Card>
  );
};
