import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { editUser } from '@tidyround/domain/people/users';
import { createAssignment } from '@tidyround/domain/planning/assignments';
import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { commentOnRequest } from '@tidyround/domain/requests/processing';
import { shareReport } from '@tidyround/domain/sharing/commands';
import { expect } from 'vitest';
import { takeBackup } from '../support/backups.js';
import { accepted } from '../support/client.js';
import { offline, online } from '../support/device.js';
import { DAY_MINUTES, YEAR_MS } from '../support/durations.js';
import { erase } from '../support/erasure.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

/** Runs `restore` with `devices` offline, and lets each find that its sign-in has ended. */
const runRestore = async (restore, { manager }, ...devices) => {
  for (const device of devices) await device.connect(offline);
  await restore([manager]);
  for (const device of devices) await device.connect(online);
};

const waitForUploads = device =>
  device.until(() => device.outbox().waitingCount === 0);

const blockPhotoUploads = (request, deliver) =>
  request.line === 'POST /photos' ? offline() : deliver();

test('a device resends the report and the photos that a restore lost', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, agent } = company;
  const device = await deviceOf(agent);
  const restore = await takeBackup(server);
  const photoIds = [await device.takePhoto(), await device.takePhoto()];
  const id = await device.submit(createReport, {
    title: 'Leak',
    photoIds: [photoIds[0]],
  });
  await waitForUploads(device);
  // The second photo's record syncs, and its file does not.
  device.network = blockPhotoUploads;
  await device.submit(editReport, { id, photoIds });
  await device.sync();

  await runRestore(restore, company, device);
  await device.restart();
  await device.signIn(agent);
  await waitForUploads(device);

  expect(await manager.list('reports')).toMatchObject([{ id, photoIds }]);
  expect(await manager.list('photos')).toMatchObject([
    { status: 'uploaded' },
    { status: 'uploaded' },
  ]);
});

test('a resent start waits for the planner’s device, and blocks no other write', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, supervisor, agent, place } = company;
  const [tablet, phone] = [await deviceOf(supervisor), await deviceOf(agent)];
  const restore = await takeBackup(server);
  const assignmentId = await tablet.submit(createAssignment, {
    ...place,
    agentIds: [agent.id],
    date: TODAY,
    start: '08:00',
    end: '10:00',
  });
  await tablet.sync();
  await phone.sync();
  await phone.connect(offline);
  await phone.submit(startVisit, { assignmentId, date: TODAY });
  await phone.submit(createReport, { title: 'Leak' });
  const [{ key, body }] = phone.outbox().waiting;
  await phone.connect(online);

  await runRestore(restore, company, tablet, phone);
  server.clock.advance(60);
  await phone.signIn(agent);
  // A device clock that jumps past the 7-day limit must not expire the deferred start.
  phone.clockErrorMs = YEAR_MS;
  await phone.sync();
  expect(phone.outbox().deferred).toMatchObject([{ key }]);
  expect(await manager.list('reports')).toHaveLength(1);

  await tablet.signIn(supervisor);
  await phone.sync();
  expect(await manager.list('work-times')).toMatchObject([
    { events: [{ id: key, at: body.updatedAt }] },
  ]);
});

test('no resent write changes an account or undoes an erasure', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, agent, colleague } = company;
  const device = await deviceOf(manager);
  const restore = await takeBackup(server);
  await device.submit(editUser, {
    id: colleague.id,
    role: 'manager',
    base: { role: 'agent' },
  });
  const id = await device.submit(createRequest, {
    type: 'incident',
    subject: 'Her back hurts',
    onBehalfOf: agent.id,
  });
  await device.submit(commentOnRequest, { id, comment: 'Her back is worse' });
  await device.sync();
  expect(device.state().outbox.writes).toEqual([]);
  await accepted(erase(manager, agent));

  await runRestore(restore, company, device);
  await device.signIn(manager);

  expect(await manager.read(`/users/${colleague.id}`)).toMatchObject({
    role: 'agent',
  });
  expect(await manager.list('requests')).toEqual([]);
  expect([...device.disk.values].join()).not.toContain('Her back');
});

test('a resent report does not bring back an erased name', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, agent, colleague } = company;
  const device = await deviceOf(colleague);
  const restore = await takeBackup(server);
  await device.submit(createReport, { title: 'Awa Diallo fell' });
  await device.sync();
  await accepted(erase(manager, agent));

  await runRestore(restore, company, device);
  await device.signIn(colleague);

  expect(await manager.list('reports')).toMatchObject([
    { title: 'Former employee fell' },
  ]);
});

test('a report that was made private without the queue stays private after a restore', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, supervisor, agent } = company;
  const { id } = await agent.create('reports', { title: 'Broken vase' });
  await supervisor.edit('reports', id, { sharedWithClient: true });
  const device = await deviceOf(supervisor);
  const restore = await takeBackup(server);
  await device
    .userSession()
    .submitOnline(shareReport, { id, sharedWithClient: false });
  await device.sync();

  await runRestore(restore, company, device);
  await device.signIn(supervisor);

  expect((await manager.read(`/reports/${id}`)).sharedWithClient).toBe(false);
});

test('an unsent photo that a restore has unlisted stays, and can be added again', async ({
  server,
  company,
  deviceOf,
}) => {
  const { manager, agent } = company;
  const { id } = await agent.create('reports', { title: 'Leak' });
  const device = await deviceOf(agent);
  const restore = await takeBackup(server);
  const photoId = await device.takePhoto();
  device.network = blockPhotoUploads;
  await device.submit(editReport, { id, photoIds: [photoId] });
  await device.sync();
  // The journal retains writes for 7 days, so the edit will not be resent.
  server.clock.advance(8 * DAY_MINUTES);
  await device.sync();

  await runRestore(restore, company, device);
  await device.signIn(agent);
  await waitForUploads(device);
  expect(device.outbox().failedPhotos).toMatchObject([{ state: 'unlisted' }]);

  await device.userSession().photos.reattach(photoId);
  await waitForUploads(device);
  expect(await manager.list('photos')).toMatchObject([
    { id: photoId, status: 'uploaded' },
  ]);
});
