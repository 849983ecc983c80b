import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { afterEach, expect } from 'vitest';
import { createLog } from '../../server/log.js';
import { offline, online } from '../support/device.js';
import { YEAR_MS } from '../support/durations.js';
import { createFailingPhotoStore } from '../support/failingPhotoStore.js';
import { test as base } from '../support/fixtures.js';

const photoStore = createFailingPhotoStore();

const test = base.extend({
  serverOptions: [
    ({}, provide) =>
      provide({ photoStore, log: createLog({ write: () => {} }) }),
    { scope: 'file' },
  ],
});

afterEach(() => {
  photoStore.isDown = false;
});

const uploadsOf = phone => phone.state().outbox.photos;

const triesBy = phone =>
  phone.requests.filter(line => line === 'POST /photos').length;

const untilUploaded = async phone => {
  await phone.until(() => uploadsOf(phone).length === 0);
  await phone.sync();
};

const reportWithPhotos = async (phone, count) => {
  const photoIds = await Promise.all(
    Array.from({ length: count }, phone.takePhoto),
  );
  const id = await phone.submit(createReport, { title: 'Leak', photoIds });
  return { id, photoIds };
};

test('a photo gets one try and three spaced retries, then waits for "Retry"', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  photoStore.isDown = true;
  const { id, photoIds } = await reportWithPhotos(phone, 1);

  for (const tries of [1, 2, 3, 4]) {
    await phone.until(() => uploadsOf(phone)[0].failures === tries);
    expect(triesBy(phone)).toBe(tries);
    expect(phone.syncStateOf(id)).toBe(tries < 4 ? 'waiting' : 'failed');
    phone.passTime(1);
  }

  await phone.submit(createReport, { title: 'Not held up' });
  await phone.until(() => phone.state().outbox.writes.length === 0);
  expect(await agent.list('reports')).toHaveLength(2);
  expect(triesBy(phone)).toBe(4);

  photoStore.isDown = false;
  await phone.userSession().photos.retry(photoIds[0]);
  await untilUploaded(phone);
  expect(phone.syncStateOf(id)).toBe('synced');
});

test.for([
  ['"Sync now"', phone => phone.sync()],
  ['a restart', phone => phone.restart()],
])(
  '%s retries every failed photo',
  async ([, retry], { company: { agent }, deviceOf }) => {
    const phone = await deviceOf(agent);
    photoStore.isDown = true;
    await reportWithPhotos(phone, 2);
    for (const failureCount of [1, 2, 3, 4]) {
      await phone.until(() =>
        uploadsOf(phone).every(({ failures }) => failures >= failureCount),
      );
      phone.passTime(1);
    }

    photoStore.isDown = false;
    await retry(phone);
    await untilUploaded(phone);
    expect(await agent.list('photos')).toMatchObject([
      { status: 'uploaded' },
      { status: 'uploaded' },
    ]);
  },
);

test('a photo that its user removed before the upload is deleted', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  const { id } = await reportWithPhotos(phone, 1);
  await phone.submit(editReport, { id, photoIds: [] });
  await phone.connect(online);

  await expect.poll(() => phone.disk.keptPhotos.size).toBe(0);
});

test('a retry stays due after the device clock is set back', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  photoStore.isDown = true;
  const { id } = await reportWithPhotos(phone, 1);
  await phone.until(() => uploadsOf(phone)[0].failures === 1);

  photoStore.isDown = false;
  phone.clockErrorMs = -YEAR_MS;
  await phone.sync();

  await expect.poll(() => phone.syncStateOf(id)).toBe('synced');
});

test('uploads that are cut off by a lost signal use up no try', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect((request, deliver) =>
    ['POST /photos', 'GET /health'].includes(request.line)
      ? offline()
      : deliver(),
  );
  const { id } = await reportWithPhotos(phone, 1);
  const afterAWhile = read => () => {
    phone.passTime(0.1);
    return read();
  };

  await expect.poll(afterAWhile(() => triesBy(phone))).toBeGreaterThan(5);
  expect(uploadsOf(phone)).toMatchObject([{ state: 'waiting', failures: 0 }]);

  await phone.connect(online);
  await expect.poll(afterAWhile(() => phone.syncStateOf(id))).toBe('synced');
});

test('uploads that a suspension interrupts do not count towards the retry limit', async ({
  company: { agent },
  deviceOf,
}) => {
  let changeCount = 0;
  const appState = {
    isInBackground: () => false,
    getChangeCount: () => changeCount,
  };
  const phone = await deviceOf(agent, { services: { appState } });
  await phone.connect((request, deliver) => {
    if (request.line !== 'POST /photos' || triesBy(phone) > 5) return deliver();
    // Two app state changes during the request: background, then foreground.
    changeCount += 2;
    return offline();
  });

  const { id } = await reportWithPhotos(phone, 1);

  await expect
    .poll(() => {
      phone.passTime(0.1);
      return phone.syncStateOf(id);
    })
    .toBe('synced');
  expect(triesBy(phone)).toBe(6);
});

test('uploads that get a 429 do not count towards the retry limit', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const data = { error: { code: 'too_many_requests', reason: 'server_busy' } };
  await phone.connect(async (request, deliver) =>
    request.line === 'POST /photos' && triesBy(phone) <= 5
      ? { status: 429, headers: {}, data }
      : deliver(),
  );

  const { id } = await reportWithPhotos(phone, 1);

  await expect
    .poll(() => {
      phone.passTime(0.1);
      return phone.syncStateOf(id);
    })
    .toBe('synced');
  expect(triesBy(phone)).toBe(6);
});

test('photos outlive an emptied cache, and one whose file is gone is never called synced', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  await phone.connect(offline);
  const {
    id,
    photoIds: [kept, lost],
  } = await reportWithPhotos(phone, 2);
  phone.disk.viewedPhotos.clear();
  phone.disk.keptPhotos.delete(lost);
  await phone.restart();
  expect(await phone.userSession().photos.uriOf(kept, 'thumb')).toBe(
    `memory:${kept}`,
  );

  await phone.connect(online);
  await phone.until(() => phone.outbox().waitingCount === 0);
  expect(uploadsOf(phone)).toMatchObject([{ id: lost, state: 'missing' }]);
  expect(phone.syncStateOf(id)).toBe('failed');

  await phone.userSession().photos.discard(lost);
  await phone.sync();
  expect(phone.syncStateOf(id)).toBe('synced');
  expect(await agent.list('reports')).toMatchObject([{ photoIds: [kept] }]);
  expect(await agent.list('photos')).toMatchObject([
    { id: kept, status: 'uploaded' },
  ]);
});

test('a request stops waiting for a photo that was given up', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const photoId = await phone.takePhoto();
  phone.disk.keptPhotos.clear();
  const id = await phone.submit(createRequest, {
    type: 'incident',
    subject: 'Broken lock',
    photoId,
  });
  await phone.until(() => phone.syncStateOf(id) === 'failed');

  await phone.userSession().photos.discard(photoId);
  await phone.sync();
  expect(phone.syncStateOf(id)).toBe('synced');
  expect(await agent.list('requests')).toMatchObject([{ photoId: null }]);
});

test('discarding a report deletes its photos, unless it had reached the server after all', async ({
  company: { agent },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const giveUpReport = async network => {
    await phone.connect(network);
    const { photoIds } = await reportWithPhotos(phone, 1);
    await phone.sync();
    await phone.connect(offline);
    const [{ id }] = phone.outbox().waiting;
    await phone.userSession().rejectedWrites.setAside(id);
    await phone.userSession().rejectedWrites.discard(id);
    return photoIds;
  };

  await giveUpReport(offline);
  expect(phone.disk.keptPhotos.size).toBe(0);

  const [arrived] = await giveUpReport((request, deliver) =>
    request.line === 'POST /reports' ? deliver().then(offline) : deliver(),
  );
  await phone.connect(online);
  await untilUploaded(phone);
  expect(await agent.list('photos')).toMatchObject([
    { id: arrived, status: 'uploaded' },
  ]);
});

test('a photo that was viewed once shows offline', async ({
  company: { agent, supervisor },
  deviceOf,
}) => {
  const phone = await deviceOf(agent);
  const {
    photoIds: [seen, unseen],
  } = await reportWithPhotos(phone, 2);
  await untilUploaded(phone);

  const tablet = await deviceOf(supervisor);
  await tablet.userSession().photos.uriOf(seen, 'full');
  await tablet.connect(offline);
  await tablet.restart();

  const { photos } = tablet.userSession();
  expect(await photos.uriOf(seen, 'full')).toBe(`memory:${seen}`);
  await expect(photos.uriOf(unseen, 'full')).rejects.toMatchObject({
    code: 'unreachable',
  });
});
