import { z } from 'zod';
import { uuid } from '../records/fields.js';
import { byName, sortBy } from '../text/sorting.js';

export const MAX_QUANTITY = 999;

export const quantity = z.int().min(1).max(MAX_QUANTITY);

/** Anything but digits stays text, and is refused: "1.000" is a thousand to many. */
export const typedQuantity = text => (/^\d+$/.test(text) ? Number(text) : text);

const hasEachItemOnce = lines =>
  new Set(lines.map(({ itemId }) => itemId)).size === lines.length;

// A caller may send back stored lines, whose `name` and `unit` come from the catalogue.
const ignored = z
  .unknown()
  .optional()
  .transform(() => null);

export const orderLines = z
  .array(
    z.object({ itemId: uuid, qty: quantity, name: ignored, unit: ignored }),
  )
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

/** An order's site and lines, less whatever has been archived since. */
export const repeatOf = ({ siteId, lines }, records) => ({
  siteId: records.get('sites', siteId)?.active ? siteId : null,
  lines: lines
    .filter(({ itemId }) => records.get('catalogue-items', itemId)?.active)
    .map(({ itemId, qty }) => ({ itemId, qty })),
});

/** The items of these orders as they appear in them, then the others by name. */
export const usualFirst = (items, orders) => {
  const ranks = new Map();
  for (const { itemId } of orders.flatMap(({ lines }) => lines)) {
    if (!ranks.has(itemId)) ranks.set(itemId, ranks.size);
  }
  return sortBy(byName(items), ({ id }) => ranks.get(id) ?? ranks.size);
};
