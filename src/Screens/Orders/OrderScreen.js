import { deleteOrder } from '@tidyround/domain/orders/orders';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { Button } from '../../Controls/Button.js';
import { Card, Section } from '../../Controls/Card.js';
import { Line } from '../../Controls/Layout.js';
import { Row } from '../../Controls/Row.js';
import { Screen } from '../../Controls/Screen/Screen.js';
import { withRecord } from '../../Controls/Screen/withRecord.js';
import { ConfirmSheet } from '../../Controls/Sheets/ConfirmSheet.js';
import { SyncMark } from '../../Controls/Sync/SyncMark.js';
import { Text } from '../../Controls/Text.js';
import { useCan, useRun } from '../../Hooks/useCommands.js';
import { useGoBack } from '../../Hooks/useGoBack.js';
import { useRecord } from '../../Hooks/useRecords.js';
import { useOpenPage } from '../../Navigation/useOpenPage.js';
import { OrderButtons, useAwaitsMe } from './Controls/OrderButtons.js';
import { OrderLines } from './Controls/OrderLines.js';
import { OrderStatus } from './Controls/OrderStatus.js';
import { OrderTimeline } from './Pages/OrderTimeline.js';
import { useOrderSteps } from './useOrderSteps.js';

const Order = ({ record: order, navigation }) => {
  const { t } = useTranslation();
  const { id, lines, note } = order;
  const site = useRecord('sites', order.siteId);
  const openSite = useOpenPage('sites', order.siteId);
  const awaitsMe = useAwaitsMe(order);
  const run = useRun();
  const goBack = useGoBack();
  const steps = useOrderSteps(goBack);
  const [isDeleting, setIsDeleting] = useState(false);

  const remove = useCan(deleteOrder, order) &&
    order.status === 'pending' && {
      icon: 'delete-outline',
      label: t('orders.delete'),
      onPress: () => setIsDeleting(true),
    };

  const footer = awaitsMe ? (
    <OrderButtons order={order} steps={steps} />
  ) : (
    <Button
      fill
      kind="outline"
      icon="repeat"
      title={t('orders.again')}
      onPress={() => navigation.replace('OrderForm', { repeatId: id })}
    />
  );

  return (
    <Screen title={t('orders.order')} action={remove} footer={footer}>
      <Card>
        <Row
          icon="package-variant-closed"
          title={site?.name}
          subtitle={site?.addressText}
          onPress={openSite}
        />
        <Line wrap>
          <OrderStatus order={order} />
          <SyncMark id={id} />
        </Line>
      </Card>
      <Section
        icon="format-list-bulleted"
        title={t('fieldNames.lines')}
        aside={String(lines.length)}
      >
        <OrderLines lines={lines} />
      </Section>
      {Boolean(note) && (
        <Section icon="text" title={t('fieldNames.note')}>
          <Text selectable>{note}</Text>
        </Section>
      )}
      <OrderTimeline order={order} />
      {steps.sheet}
      {isDeleting && (
        <ConfirmSheet
          tone="bad"
          title={t('orders.deleteTitle')}
          message={t('orders.deleteMessage')}
          confirmTitle={t('orders.deleteConfirm')}
          onConfirm={async () =>
            (await run(deleteOrder, { id }, t('orders.deleted'))) && goBack()
          }
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
};

export const OrderScreen = withRecord('orders', 'orders.order', Order);
