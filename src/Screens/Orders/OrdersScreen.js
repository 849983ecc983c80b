import {
  ORDER_STATUSES,
  deliverOrder,
  isOpenOrder,
} from '@tidyround/domain/orders/orders';
import { useState } from 'react';
import { useTranslation } from '../../Context/Language.js';
import { CheckRow } from '../../Controls/CheckRow.js';
import { Chip } from '../../Controls/Chips.js';
import { Column } from '../../Controls/Layout.js';
import { RecordFilter, bindFilter } from '../../Controls/Lists/FilterChip.js';
import { ListScreen } from '../../Controls/Lists/ListScreen.js';
import { OlderHistory } from '../../Controls/Lists/OlderHistory.js';
import { toggled } from '../../Controls/Sheets/PickerSheet.js';
import { useCan } from '../../Hooks/useCommands.js';
import { useAll, useMe, useRecordSelector } from '../../Hooks/useRecords.js';
import { OrderButtons } from './Controls/OrderButtons.js';
import { PickingList } from './Controls/PickingList.js';
import { RepeatCard } from './Controls/RepeatCard.js';
import { OrderItem } from './Items/OrderItem.js';
import { useOrderColumns } from './Items/useOrderColumns.js';
import { selectOwnOrders } from './selectors.js';
import { useOrderList } from './useOrderList.js';
import { useOrderSteps } from './useOrderSteps.js';

export const OrdersScreen = ({ navigation, route }) => {
  const { t } = useTranslation();
  const { siteId, status: asked } = route.params ?? {};
  const status = ORDER_STATUSES.includes(asked) ? asked : 'pending';
  const [query, setQuery] = useState('');
  const [tickedIds, setTickedIds] = useState([]);
  const { orders, countOrders } = useOrderList({ status, siteId, query });
  const [lastOrder] = useRecordSelector(selectOwnOrders, useMe().id);
  const sites = useAll('sites');
  const steps = useOrderSteps();

  const hasMovedOn = order => order.status !== status;
  const current = orders.filter(order => !hasMovedOn(order));
  const ticked = current.filter(({ id }) => tickedIds.includes(id));
  const isPicking =
    useCan(deliverOrder) && status === 'approved' && current.length > 0;
  const open = ({ id }) => navigation.navigate('Order', { id });

  const buttonsOf = order => (
    <>
      {isPicking && (
        <Column style={{ flex: 0.9 }}>
          <CheckRow
            title={t('orders.select')}
            isChecked={tickedIds.includes(order.id)}
            onPress={() => setTickedIds(toggled(tickedIds, order.id))}
          />
        </Column>
      )}
      <OrderButtons small order={order} steps={steps} />
    </>
  );
  const columns = useOrderColumns(buttonsOf, hasMovedOn);

  const chips = (
    <>
      {ORDER_STATUSES.map(each => (
        <Chip
          key={each}
          role="radio"
          title={t(`orders.lists.${each}`)}
          count={isOpenOrder({ status: each }) ? countOrders(each) : 0}
          isSelected={each === status}
          onPress={() => navigation.setParams({ status: each })}
        />
      ))}
      <RecordFilter
        title={t('fieldNames.siteId')}
        records={sites}
        {...bindFilter('siteId', route.params, navigation.setParams)}
      />
    </>
  );

  return (
    <>
      <ListScreen
        title={t('menu.Orders')}
        search={{
          value: query,
          onChange: setQuery,
          placeholder: t('orders.search'),
        }}
        chips={chips}
        create={
          !isPicking && {
            title: t('orders.order'),
            label: t('orders.new'),
            onPress: () => navigation.navigate('OrderForm'),
          }
        }
        frame={{
          footer: isPicking && (
            <PickingList
              orders={ticked.length > 0 ? ticked : current}
              onDeliver={steps.deliver}
            />
          ),
        }}
        header={
          status === 'pending' &&
          lastOrder && (
            <RepeatCard
              order={lastOrder}
              onPress={() =>
                navigation.navigate('OrderForm', { repeatId: lastOrder.id })
              }
            />
          )
        }
        listKey={status}
        items={orders}
        isFiltered={Boolean(siteId)}
        renderCard={order => (
          <OrderItem
            order={order}
            buttons={buttonsOf(order)}
            hasMovedOn={hasMovedOn(order)}
            onPress={() => open(order)}
          />
        )}
        columns={columns}
        onOpen={open}
        empty={{
          icon: 'package-variant-closed',
          message: t(`orders.none.${status}`),
          hint: t('orders.noneHint'),
        }}
        footer={
          isOpenOrder({ status }) ? null : (
            <OlderHistory entities={['orders']} />
          )
        }
      />
      {steps.sheet}
    </>
  );
};
