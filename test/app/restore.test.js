import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { editUser } from '@tidyround/domain/people/users';
import { createAssignment } from '@tidyround/domain/planning/assignments';
import { createReport, editReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { commentOnRequest } from '@tidyround/domain/requests/processing';
import { shareReport } from '@tidyround/domain/sharing/commands';
import { describe, expect } from 'vitest';
import { takeBackup } from '../support/backups.js';
import { accepted } from '../support/client.js';
import { createCompany } from '../support/company.js';
import { createDevice, offline, online } from '../support/device.js';
import { DAY_MINUTES, YEAR_MS } from '../support/durations.js';
import { erase } from '../support/erasure.js';
import { test } from '../support/fixtures.js';
import { START, TODAY } from '../support/server.js';

/** Runs `restore` with `devices` offline, and lets each find that its sign-in has ended. */
const runRestore = async (restore, { manager }, ...devices) => {
  for (const device of devices) await device.connect(offline);
  await restore([manager]);
  for (const device of devices) await device.connect(online);
};

const createSignedInDevice = async (server, person) => {
  const device = await createDevice(server);
  await device.signIn(person);
  return device;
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

describe('a resent start of a visit that a restore lost', () => {
  let start, beforePlannerSignIn, workTimes;

  test.beforeAll(async ({ server }) => {
    server.clock.set(START);
    const company = await createCompany(server);
    const { manager, supervisor, agent, place } = company;
    const tablet = await createSignedInDevice(server, supervisor);
    const phone = await createSignedInDevice(server, agent);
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
    [start] = phone.outbox().waiting;
    await phone.connect(online);

    await runRestore(restore, company, tablet, phone);
    server.clock.advance(60);
    await phone.signIn(agent);
    // A device clock that jumps past the 7-day limit must not expire the deferred start.
    phone.clockErrorMs = YEAR_MS;
    await phone.sync();
    beforePlannerSignIn = {
      deferredWrites: phone.outbox().deferred,
      reports: await manager.list('reports'),
    };

    await tablet.signIn(supervisor);
    await phone.sync();
    workTimes = await manager.list('work-times');
    tablet.kill();
    phone.kill();
  });

  test('waits for the planner’s device', () => {
    expect(beforePlannerSignIn.deferredWrites).toMatchObject([
      { key: start.key },
    ]);
  });

  test('blocks no other write', () => {
    expect(beforePlannerSignIn.reports).toHaveLength(1);
  });

  test('is stored at its own time once the visit is resent', () => {
    expect(workTimes).toMatchObject([
      { events: [{ id: start.key, at: start.body.updatedAt }] },
    ]);
  });
});

describe('a write that is resent after an erasure and a restore', () => {
  let editedUser, requests, reports, managerDiskText;

  test.beforeAll(async ({ server }) => {
    server.clock.set(START);
    const company = await createCompany(server);
    const { manager, agent, colleague, outsider } = company;
    const tablet = await createSignedInDevice(server, manager);
    const phone = await createSignedInDevice(server, outsider);
    const restore = await takeBackup(server);
    await tablet.submit(editUser, {
      id: colleague.id,
      role: 'manager',
      base: { role: 'agent' },
    });
    const id = await tablet.submit(createRequest, {
      type: 'incident',
      subject: 'Her back hurts',
      onBehalfOf: agent.id,
    });
    await tablet.submit(commentOnRequest, { id, comment: 'Her back is worse' });
    await tablet.sync();
    expect(tablet.state().outbox.writes).toEqual([]);
    await phone.submit(createReport, { title: 'Awa Diallo fell' });
    await phone.sync();
    await accepted(erase(manager, agent));

    await runRestore(restore, company, tablet, phone);
    await tablet.signIn(manager);
    await phone.signIn(outsider);

    editedUser = await manager.read(`/users/${colleague.id}`);
    requests = await manager.list('requests');
    reports = await manager.list('reports');
    managerDiskText = [...tablet.disk.values].join();
    tablet.kill();
    phone.kill();
  });

  test('changes no account', () => {
    expect(editedUser).toMatchObject({ role: 'agent' });
  });

  test('does not bring back an erased request', () => {
    expect(requests).toEqual([]);
  });

  test('leaves no text of an erased request on its device', () => {
    expect(managerDiskText).not.toContain('Her back');
  });

  test('does not bring back an erased name', () => {
    expect(reports).toMatchObject([{ title: 'Former employee fell' }]);
  });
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
