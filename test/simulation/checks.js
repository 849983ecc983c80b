import assert from 'node:assert/strict';
import { BATCH_LIMIT } from '../../server/records/store.js';

const freshPull = async person => {
  const found = {};
  for (let page = { more: true, cursor: '' }; page.more;) {
    page = await person.read(`/sync?cursor=${page.cursor}`);
    for (const [entity, records] of Object.entries(page.changes)) {
      records.forEach(record => (found[`${entity}/${record.id}`] = record));
    }
  }
  return found;
};

const cacheOf = device =>
  Object.fromEntries(
    Object.entries(device.state().records.snapshot).flatMap(([entity, rows]) =>
      [...rows].map(([id, record]) => [`${entity}/${id}`, record]),
    ),
  );

export const checkCache = async device => {
  const [cached, fresh] = [cacheOf(device), await freshPull(device.person)];
  for (const name of Object.keys({ ...cached, ...fresh })) {
    assert.deepEqual(
      cached[name],
      fresh[name],
      `A cache differs from a fresh pull, in ${name}`,
    );
  }
};

export const checkWrites = device => {
  const { savedKeys, verdicts, serverErrors } = device.witness;
  const rejectedKeys = new Set(device.outbox().refused.map(({ key }) => key));
  assert.deepEqual(serverErrors, [], 'The server failed');

  for (const key of savedKeys) {
    const statuses = [...(verdicts.get(key)?.statuses ?? [])];
    assert.notEqual(
      statuses.length,
      0,
      'A saved write never reached the server',
    );
    assert.equal(statuses.length, 1, 'A repeated write was run again');
    assert.equal(
      rejectedKeys.has(key),
      statuses[0] >= 300,
      '"Not sent" differs from what was refused',
    );
  }
};

/** Sends every write once more, long after its time. Nothing may change. */
export const checkRepeats = async (device, { server, company }) => {
  const clock = async () =>
    (
      await server.pool.query('select stamp from clocks where org_id = $1', [
        company.orgId,
      ])
    ).rows;
  const writes = [...device.witness.verdicts.values()]
    .map(({ write }) => write)
    .slice(-BATCH_LIMIT);
  const before = await clock();
  assert.equal((await device.person.post('/batch', { writes })).status, 200);
  assert.deepEqual(await clock(), before, 'A repeated write was run again');
};

/** Gives the number of photos, all of which have arrived. */
export const checkPhotos = async ({ server, company }) => {
  const photos = await company.manager.list('photos');
  for (const { status, objectKey } of photos) {
    assert.equal(status, 'uploaded', 'A photo never arrived');
    assert.ok((await server.photoStore.get(objectKey)).length > 0);
  }
  return photos.length;
};
