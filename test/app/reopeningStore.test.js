import { createStore } from 'idb-keyval';
import { expect, test, vi } from 'vitest';
import { createReopeningStore } from '../../web/reopeningStore.js';

vi.mock('idb-keyval', () => ({ createStore: vi.fn() }));

/** Returns a store whose first connection fails with `errorName`. */
const createFailingStore = errorName => {
  createStore
    .mockReturnValue(async (mode, operation) => operation())
    .mockReturnValueOnce(() => Promise.reject(new DOMException('', errorName)));
  return createReopeningStore('database', 'store');
};

test('an operation on a closed connection runs on a new one', async () => {
  const store = createFailingStore('InvalidStateError');
  expect(await store('readwrite', () => 'saved')).toBe('saved');
});

test('a full disk is reported, not retried', async () => {
  const store = createFailingStore('QuotaExceededError');
  await expect(store('readwrite', () => 'saved')).rejects.toMatchObject({
    name: 'QuotaExceededError',
  });
});
