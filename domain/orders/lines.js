import { z } from 'zod';
import { uuid } from '../records/fields.js';
import { byName } from '../text/sorting.js';

export const MAX_QUANTITY = 999;

const hasEachItemOnce = lines =>
  new Set(lines.map(({ itemId }) => itemId)).size === lines.length;

export const orderLines = z
  .array(z.object({ itemId: uuid, qty: z.int().min(1).max(MAX_QUANTITY) }))
  .min(1)
  .max(200)
  .refine(hasEachItemOnce, 'item_twice');

/** One line per item, with the quantities of all these orders added up. */
export const totalsOf = orders => {
  const totals = new Map();
  for (const line of orders.flatMap(({ lines }) => lines)) {
    // Boxes and rolls do not add up, should an item's unit have changed.
    const key = `${line.itemId} ${line.unit}`;
    totals.set(key, { ...line, qty: line.qty + (totals.get(key)?.qty ?? 0) });
  }
  return byName([...totals.values()]);
};
