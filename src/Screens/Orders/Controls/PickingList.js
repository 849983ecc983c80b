import { totalsOf } from '@tidyround/domain/orders/lines';
import { joinList } from '@tidyround/domain/text/joinList';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { useLookup } from '../../../Hooks/useRecords.js';
import { OrderLines } from './OrderLines.js';

/** Adds up what to take from the store for these orders, and delivers them together. */
export const PickingList = ({ orders, onDeliver }) => {
  const { t } = useTranslation();
  // Fixed on opening: an order approved meanwhile has not been picked.
  const [pickedIds, setPickedIds] = useState(null);
  const getSite = useLookup('sites');
  const pickedOrders = orders.filter(({ id }) => pickedIds?.has(id));
  const siteNames = new Set(
    pickedOrders.map(({ siteId }) => getSite(siteId)?.name),
  );

  return (
    <>
      <Button
        fill
        icon="clipboard-list-outline"
        title={joinLabels(
          t('orders.pickingList'),
          t('orders.count', { count: orders.length }),
        )}
        onPress={() => setPickedIds(new Set(orders.map(({ id }) => id)))}
      />
      {pickedIds && (
        <ConfirmSheet
          title={t('orders.pickingList')}
          message={joinList([...siteNames])}
          confirmTitle={t('orders.deliverCount', {
            count: pickedOrders.length,
          })}
          onConfirm={() => onDeliver(pickedOrders)}
          onClose={() => setPickedIds(null)}
        >
          <OrderLines lines={totalsOf(pickedOrders)} />
        </ConfirmSheet>
      )}
    </>
  );
};
