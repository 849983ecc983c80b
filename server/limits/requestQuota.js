import { buildBusyRefusal } from './serverBusy.js';

/**
 * Returns `reserve(res, key, amount = 1)`, which counts `amount` against `key` until
 * `res` closes. It throws a 429 if that would take the key past `maxAmount`.
 */
export const createRequestQuota = maxAmount => {
  const amountsByKey = new Map();
  const reservations = new WeakMap();

  const release = ({ key, amount }) => {
    const remainingAmount = amountsByKey.get(key) - amount;
    if (remainingAmount > 0) amountsByKey.set(key, remainingAmount);
    else amountsByKey.delete(key);
  };

  return (res, key, amount = 1) => {
    const totalAmount = (amountsByKey.get(key) ?? 0) + amount;
    if (totalAmount > maxAmount) throw buildBusyRefusal();
    if (res.closed) return;

    if (!reservations.has(res)) {
      reservations.set(res, { key, amount: 0 });
      res.once('close', () => release(reservations.get(res)));
    }
    reservations.get(res).amount += amount;
    amountsByKey.set(key, totalAmount);
  };
};
