import { hasUnreadChange } from '@tidyround/domain/planning/instructionReading';
import { markInstructionsRead } from '@tidyround/domain/planning/instructionReads';
import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';
import { jpeg } from '../support/pictures.js';

/** Plans the agent at a site whose instructions have one uploaded photo. */
const planWithPhoto = async company => {
  const { manager, site } = company;
  const photoId = randomUUID();
  await manager.create('site-instructions', {
    siteId: site.id,
    text: 'Code 4821',
    photoIds: [photoId],
  });
  const fields = { id: photoId, ownerType: 'instructions', ownerId: site.id };
  await manager.upload('/photos', fields, await jpeg(16, 16));
  return { photoId, visit: await company.plan() };
};

const pollFiles = device =>
  expect.poll(() => [...device.disk.viewedPhotos.keys()]);

const isMarkedUnread = (device, { site, agent }) => {
  const records = device.records();
  return hasUnreadChange(
    records,
    records.get('site-instructions', site.id),
    agent.id,
  );
};

const changeText = ({ supervisor, site }, text) =>
  supervisor.edit('site-instructions', site.id, { text });

test('the photos of site instructions are downloaded without being opened', async ({
  company,
  deviceOf,
}) => {
  const { photoId } = await planWithPhoto(company);

  const phone = await deviceOf(company.agent);

  await pollFiles(phone).toEqual([photoId]);
});

test('the photos of site instructions are deleted for an agent who was unassigned while the app was closed', async ({
  company,
  deviceOf,
}) => {
  const { supervisor, agent, colleague } = company;
  const { photoId, visit } = await planWithPhoto(company);
  const phone = await deviceOf(agent);
  await pollFiles(phone).toEqual([photoId]);
  phone.disk.viewedPhotos
    .set(`${photoId}-thumb`, 'bytes')
    .set('unrelated', 'bytes');
  phone.kill();

  await supervisor.edit('assignments', visit.id, { agentIds: [colleague.id] });
  await phone.restart();
  await phone.sync();

  await pollFiles(phone).toEqual(['unrelated']);
});

test('changed instructions are marked unread until they are opened', async ({
  company,
  deviceOf,
}) => {
  await planWithPhoto(company);
  const phone = await deviceOf(company.agent);
  expect(isMarkedUnread(phone, company)).toBe(false);

  const { siteId, revision } = await changeText(company, 'Code 5150');
  await phone.sync();
  expect(isMarkedUnread(phone, company)).toBe(true);

  await phone.submit(markInstructionsRead, { siteId, revision });
  expect(isMarkedUnread(phone, company)).toBe(false);
});

test('opening instructions offline leaves a later change marked unread', async ({
  company,
  deviceOf,
}) => {
  await planWithPhoto(company);
  const { siteId, revision } = await changeText(company, 'Code 5150');
  const phone = await deviceOf(company.agent);
  await phone.connect(offline);
  await changeText(company, 'Code 9000');

  await phone.submit(markInstructionsRead, { siteId, revision });
  await phone.connect(online);

  expect(isMarkedUnread(phone, company)).toBe(true);
});
