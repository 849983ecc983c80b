import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { expect } from 'vitest';
import { thumbKeyOf } from '../../server/photos/fileSystemPhotoStore.js';
import { test } from '../support/fixtures.js';
import { jpeg, picture } from '../support/pictures.js';
import { TODAY } from '../support/server.js';

const listPhoto = async agent => {
  const id = randomUUID();
  const report = await agent.create('reports', {
    title: 'Leak',
    photoIds: [id],
  });
  return { id, ownerType: 'report', ownerId: report.id };
};

test('a photo is stored upright, within 1600 px and without its position', async ({
  company: { agent, supervisor },
}) => {
  const photo = await listPhoto(agent);
  const sideways = await picture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1' },
    })
    .jpeg()
    .toBuffer();

  const { body } = await agent.upload('/photos', photo, sideways);
  const stored = await sharp(
    await supervisor.read(`/photos/${photo.id}/file`),
  ).metadata();
  const thumb = await sharp(
    await supervisor.read(`/photos/${photo.id}/file?size=thumb`),
  ).metadata();

  expect(body).toMatchObject({ status: 'uploaded', width: 1200, height: 1600 });
  expect([stored.width, stored.height, stored.exif]).toEqual([
    1200,
    1600,
    undefined,
  ]);
  expect([thumb.width, thumb.height]).toEqual([300, 400]);
});

test('a file that is no whole picture is refused', async ({
  company: { agent },
}) => {
  const photo = await listPhoto(agent);
  const drawing =
    '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';

  for (const bytes of [
    'plain text',
    drawing,
    (await jpeg()).subarray(0, 900),
  ]) {
    const { status, body } = await agent.upload('/photos', photo, bytes);
    expect([status, body.error?.fields]).toEqual([
      400,
      { file: 'not_a_picture' },
    ]);
  }
  expect((await agent.read(`/photos/${photo.id}`)).status).toBe('pending');
});

test("listing someone else's photo grants nothing", async ({
  company: { agent, outsider },
}) => {
  const photo = await listPhoto(agent);
  await agent.upload('/photos', photo, await jpeg());

  expect(
    (await outsider.post('/reports', { title: 'Mine', photoIds: [photo.id] }))
      .status,
  ).toBe(400);
  expect((await outsider.get(`/photos/${photo.id}/file`)).status).toBe(404);
  expect((await outsider.upload('/photos', photo, await jpeg())).status).toBe(
    404,
  );
});

test('an id in upper case names the same photo', async ({
  company: { agent },
}) => {
  const photo = await listPhoto(agent);
  await agent.upload('/photos', photo, await jpeg());
  expect(
    (await agent.get(`/photos/${photo.id.toUpperCase()}/file`)).status,
  ).toBe(200);
});

test('a photo uploads after the user who added it loses access to its record', async ({
  company,
}) => {
  const { manager, supervisor, agent, south, site, sector } = company;
  const photoId = randomUUID();
  const check = await supervisor.create('quality-checks', {
    siteId: site.id,
    sectorId: sector.id,
    agentId: agent.id,
    date: TODAY,
    items: [{ label: 'Floors', rating: 4 }],
    photoIds: [photoId],
  });
  await manager.edit('users', agent.id, { teamId: south.id });

  const response = await supervisor.upload(
    '/photos',
    { id: photoId, ownerType: 'quality', ownerId: check.id },
    await jpeg(),
  );

  expect(response.body).toMatchObject({ status: 'uploaded' });
  expect((await supervisor.get(`/photos/${photoId}/file`)).status).toBe(404);
});

test('an unlisted photo is refused before the size of its file is known', async ({
  company: { agent },
}) => {
  const photo = { ...(await listPhoto(agent)), id: randomUUID() };
  const oversizedFile = Buffer.alloc(16 * 1024 * 1024);

  const { body } = await agent.upload('/photos', photo, oversizedFile);

  expect(body.error.fields).toEqual({ id: 'not_listed' });
});

test('a photo uploads when its fields follow its file', async ({
  company: { agent },
}) => {
  const form = new FormData();
  form.append('file', new Blob([await jpeg()]), 'photo.jpg');
  Object.entries(await listPhoto(agent)).forEach(field =>
    form.append(...field),
  );

  const { body } = await agent.post('/photos', form);

  expect(body).toMatchObject({ status: 'uploaded' });
});

test('the full picture is served when its thumbnail is lost', async ({
  server,
  company: { agent },
}) => {
  const { body: photo } = await agent.upload(
    '/photos',
    await listPhoto(agent),
    await jpeg(),
  );
  await server.photoStore.remove(thumbKeyOf(photo.objectKey));

  expect(await agent.read(`/photos/${photo.id}/file?size=thumb`)).toEqual(
    await server.photoStore.get(photo.objectKey),
  );
});

test('a photo whose file is lost is not found', async ({
  server,
  company: { agent },
}) => {
  const { body: photo } = await agent.upload(
    '/photos',
    await listPhoto(agent),
    await jpeg(),
  );
  await server.photoStore.remove(photo.objectKey);

  expect((await agent.get(`/photos/${photo.id}/file`)).status).toBe(404);
});
