import { PDFiumLibrary } from '@hyzyla/pdfium';
import { expect } from '@playwright/test';
import { rm } from 'node:fs/promises';
import sharp from 'sharp';
import { accepted } from '../support/client.js';
import { readClientPdfText } from '../support/figures.js';
import { TODAY } from '../support/server.js';
import { VIDEO_PATH } from './camera.js';
import {
  button,
  goOffline,
  goOnline,
  shown,
  test,
  textbox,
} from './support.js';

test.afterEach(() => rm(VIDEO_PATH, { force: true }));

const createCode = async (manager, site) =>
  (await accepted(manager.post(`/sites/${site.id}/code`))).code;

const showLabelToCamera = async (manager, site) => {
  const pdf = await manager.read(`/site-labels?siteIds=${site.id}`);
  const pdfium = await PDFiumLibrary.init();
  const firstPage = (await pdfium.loadDocument(pdf)).getPage(0);
  const { data, width, height } = await firstPage.render({
    scale: 2,
    render: 'bitmap',
  });
  await sharp(data, { raw: { width, height, channels: 4 } })
    .extract({ left: 0, top: 160, width: 640, height: 480 })
    .jpeg()
    .toFile(VIDEO_PATH);
};

test('a printed label starts a visit offline, as scanned', async ({
  company,
  deviceOf,
}) => {
  const { manager, agent, site } = company;
  await createCode(manager, site);
  await showLabelToCamera(manager, site);
  await company.plan();
  const page = await deviceOf(agent);
  await goOffline(page);

  await button(page, 'Scan to start').click();
  await expect(button(page, 'Pause')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => manager.read(`/hours?from=${TODAY}&to=${TODAY}`))
    .toMatchObject({ items: [{ presence: 'scanned' }] });
  expect(await readClientPdfText(manager, site.id)).toContain('Scanned');
});

test('another site’s label is named, and the typed code starts the visit', async ({
  company,
  deviceOf,
}) => {
  const { manager, agent, site } = company;
  const code = await createCode(manager, site);
  const otherSite = await manager.create('sites', { name: 'Maple School' });
  await createCode(manager, otherSite);
  await showLabelToCamera(manager, otherSite);
  await company.plan();
  const page = await deviceOf(agent);

  await button(page, 'Scan to start').click();
  await expect(shown(page, 'This is the label of Maple School.')).toBeVisible();
  await button(page, 'Type the code').click();
  await textbox(page, 'Site code').fill(code.toLowerCase());
  await button(page, 'Start intervention').click();
  await expect(button(page, 'Pause')).toBeVisible();
});
