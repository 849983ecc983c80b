import { readSnapshot, withChanges } from '@tidyround/domain/records/snapshot';
import { expect, test, vi } from 'vitest';
import { createRecordSelector } from '../../src/Redux/createRecordSelector.js';

const putRecord = (snapshot, entity, record) =>
  withChanges(snapshot, [{ entity, id: record.id, record }]);

const SNAPSHOT = putRecord(
  putRecord({}, 'sites', { id: 's1', name: 'Harbour Point' }),
  'reports',
  { id: 'r1', title: 'Leak', siteId: null },
);

const readSnapshotWith = (entity, record) =>
  readSnapshot(putRecord(SNAPSHOT, entity, record));

const selectSiteNames = records => records.all('sites').map(({ name }) => name);

test('a change to an entity that was not read does not run the selector', () => {
  const select = vi.fn(selectSiteNames);
  const selectMemoized = createRecordSelector(select);
  selectMemoized(readSnapshot(SNAPSHOT));
  selectMemoized(readSnapshotWith('reports', { id: 'r2' }));
  expect(select).toHaveBeenCalledOnce();
});

test.each([
  ['get', records => records.get('sites', 's2')?.name],
  ['where', records => records.where('sites', { id: 's2' })[0]?.name],
  ['all', records => records.all('sites')[1]?.name],
])('a record that %s did not find appears once it is stored', (_, select) => {
  const selectMemoized = createRecordSelector(select);
  selectMemoized(readSnapshot(SNAPSHOT));
  const records = readSnapshotWith('sites', {
    id: 's2',
    name: 'Linden Clinic',
  });
  expect(selectMemoized(records)).toBe('Linden Clinic');
});

test('an entity that only a later run reads is tracked from then on', () => {
  const selectSiteName = createRecordSelector(records => {
    const { siteId } = records.get('reports', 'r1');
    return siteId && records.get('sites', siteId).name;
  });
  const linked = putRecord(SNAPSHOT, 'reports', { id: 'r1', siteId: 's1' });
  const renamed = putRecord(linked, 'sites', { id: 's1', name: 'Quay' });
  expect(
    [SNAPSHOT, linked, renamed].map(each => selectSiteName(readSnapshot(each))),
  ).toEqual([null, 'Harbour Point', 'Quay']);
});

test('a selector depends on the reads of a nested one that was already cached', () => {
  const selectInner = createRecordSelector(selectSiteNames);
  const selectOuter = createRecordSelector(records => selectInner(records)[0]);
  selectInner(readSnapshot(SNAPSHOT));
  selectOuter(readSnapshot(SNAPSHOT));
  const records = readSnapshotWith('sites', { id: 's1', name: 'Quay' });
  expect(selectOuter(records)).toBe('Quay');
});

test('an equal result keeps its identity', () => {
  const selectMemoized = createRecordSelector(selectSiteNames);
  const names = selectMemoized(readSnapshot(SNAPSHOT));
  const records = readSnapshotWith('sites', {
    id: 's1',
    name: 'Harbour Point',
  });
  expect(selectMemoized(records)).toBe(names);
});

test.each([
  ['equal objects', { siteId: 's1' }, { siteId: 's1' }, 1],
  ['equal arrays', ['s1'], ['s1'], 1],
  ['different values', { siteId: 's1' }, { siteId: 's2' }, 2],
  ['different keys', { siteId: undefined }, { authorId: 'u1' }, 2],
  ['different sets', new Set(['s1']), new Set(['s2']), 2],
])(
  'a second call runs again only for new arguments: %s',
  (_, first, second, expectedRunCount) => {
    const select = vi.fn(selectSiteNames);
    const selectMemoized = createRecordSelector(select);
    selectMemoized(readSnapshot(SNAPSHOT), first);
    selectMemoized(readSnapshot(SNAPSHOT), second);
    expect(select).toHaveBeenCalledTimes(expectedRunCount);
  },
);

test('a reader that escapes its selector throws rather than going stale', () => {
  const selectReader = createRecordSelector(records => records);
  const reader = selectReader(readSnapshot(SNAPSHOT));
  expect(() => reader.get('sites', 's1')).toThrow('after it had returned');
});
