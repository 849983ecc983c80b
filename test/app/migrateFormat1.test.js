import { getPartId } from '@tidyround/domain/planning/parts';
import { expect, test } from 'vitest';
import { createCache } from '../../src/Controllers/Storage/cache.js';
import { createKeyValueStorage } from '../../src/Controllers/Storage/keyValueStorage.js';
import { migrateFormat1 } from '../../src/Controllers/Storage/migrateFormat1.js';
import { createDisk, memoryServices } from '../support/memoryServices.js';

const SERIES_ID = '00000000-1111-4111-8111-111111111111';
const FORMAT_1_PART_ID = '20270311-1111-4111-8111-111111111111';
const PART_ID = getPartId(SERIES_ID, '2027-03-11');

const CREATE_SERIES = {
  id: 'first',
  method: 'POST',
  path: '/assignments',
  entity: 'assignments',
  body: { id: SERIES_ID },
};

/** Returns `write` as migrated in a queue that first creates its series. */
const migrateWrite = async write => {
  const context = {
    keyValueStorage: createKeyValueStorage(
      memoryServices(createDisk(), () => {}),
    ),
    keyOf: (kind, name) => `${kind}|${name}`,
  };
  const [, migrated] = await migrateFormat1(context, createCache(context), [
    CREATE_SERIES,
    { id: 'second', ...write },
  ]);
  return migrated;
};

test('an edit of a series part that is not yet sent gets its new id', async () => {
  const write = await migrateWrite({
    method: 'PATCH',
    path: `/assignments/${FORMAT_1_PART_ID}`,
    entity: 'assignments',
    recordId: FORMAT_1_PART_ID,
    body: { end: '11:00' },
  });
  expect(write).toMatchObject({
    command: 'editAssignment',
    path: `/assignments/${PART_ID}`,
    recordId: PART_ID,
  });
});

test('a start on a series part that is not yet sent gets its new id', async () => {
  const write = await migrateWrite({
    method: 'POST',
    path: '/interventions',
    entity: 'interventions',
    body: { assignmentId: FORMAT_1_PART_ID, date: '2027-03-11' },
  });
  expect(write).toMatchObject({
    command: 'startVisit',
    body: { assignmentId: PART_ID },
  });
});
