import { totalsOf } from '@tidyround/domain/orders/lines';
import { useState } from 'react';
import { useTranslation } from '../../../Context/Language.js';
import { Button } from '../../../Controls/Button.js';
import { ConfirmSheet } from '../../../Controls/Sheets/ConfirmSheet.js';
import { joinLabels } from '../../../Controls/Text.js';
import { OrderLines } from './OrderLines.js';

/** Adds up what to take from the store for these rows, and delivers them together. */
export const PickingList = ({ rows, onDeliver }) => {
  const { t } = useTranslation();
  // Fixed on opening: an order approved meanwhile has not been picked.
  const [pickedIds, setPickedIds] = useState(null);
  const picked = rows.filter(({ id }) => pickedIds?.has(id));
  const orders = picked.map(({ order }) => order);

  return (
    <>
      <Button
        fill
        icon="clipboard-list-outline"
        title={joinLabels(
          t('orders.pickingList'),
          t('orders.count', { count: rows.length }),
        )}
        onPress={() => setPickedIds(new Set(rows.map(({ id }) => id)))}
      />
      {pickedIds && (
        <ConfirmSheet
          title={t('orders.pickingList')}
          message={[...new Set(picked.map(({ site }) => site))].join(', ')}
          confirmTitle={t('orders.deliverCount', { count: orders.length })}
          onConfirm={() => onDeliver(orders)}
          onClose={() => setPickedIds(null)}
        >
          <OrderLines lines={totalsOf(orders)} />
        </ConfirmSheet>
      )}
    </>
  );
};
