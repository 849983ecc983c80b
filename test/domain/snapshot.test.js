import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';
import fc from 'fast-check';
import { expect, test } from 'vitest';

const STATUSES = ['pending', 'approved', 'delivered'];

const arbitraryChange = fc
  .tuple(
    fc.constantFrom('a', 'b', 'c', 'd'),
    fc.option(fc.constantFrom(...STATUSES)),
    fc.nat(),
  )
  .map(([id, status, version]) => ({
    entity: 'orders',
    id,
    record: status && { id, status, version },
  }));

const expectIndexToMatchScan = snapshot => {
  const records = readSnapshot(snapshot);
  for (const status of STATUSES) {
    const expected = records
      .all('orders')
      .filter(order => order.status === status);
    expect(new Set(records.where('orders', { status }))).toEqual(
      new Set(expected),
    );
  }
};

test('the index of every snapshot matches a full scan, before and after later changes', () => {
  fc.assert(
    fc.property(fc.array(fc.array(arbitraryChange)), batches => {
      const snapshots = [{}];
      for (const changes of batches) {
        snapshots.push(withChanges(snapshots.at(-1), changes));
        snapshots.forEach(expectIndexToMatchScan);
      }
    }),
    { seed: 1 },
  );
});
