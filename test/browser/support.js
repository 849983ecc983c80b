import { expect, test as base } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { builtApp } from '../../server/http/builtApp.js';
import { PASSWORD, createCompany } from '../support/company.js';
import { jpeg } from '../support/pictures.js';
import { START, startServer } from '../support/server.js';
import { createPagePool } from './pagePool.js';

export const DESK = { viewport: { width: 1440, height: 900 } };

export const button = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const tab = (page, name) => page.getByRole('tab', { name, exact: true });

export const textbox = (page, name) =>
  page.getByRole('textbox', { name, exact: true });

/** Text on the screen in front, not on those stacked behind it. */
export const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export const signIn = async (page, { login }, password = PASSWORD) => {
  await textbox(page, 'Username or e-mail').fill(login);
  await textbox(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
};

/** Picks `count` plain pictures, or the given files, through the Gallery button. */
export const addPhotos = async (page, countOrFiles) => {
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await jpeg(),
  };
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Gallery').click();
  await (
    await chooser
  ).setFiles(
    Array.isArray(countOrFiles) ? countOrFiles : Array(countOrFiles).fill(file),
  );
};

/** Picks a file through the "Choose a file" button. */
export const chooseFile = async (page, name, buffer) => {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (
    await chooser
  ).setFiles({ name, mimeType: 'application/octet-stream', buffer });
};

/** Clicks a button, and returns the bytes that it downloads. */
export const downloadFile = async (page, buttonName) => {
  const download = page.waitForEvent('download');
  await button(page, buttonName).click();
  return readFile(await (await download).path());
};

const isApi = ({ protocol, pathname }) =>
  protocol === 'http:' && !pathname.startsWith('/app/') && pathname !== '/app';

/** Cuts the API off. The app's own files still load, as they do on a phone. */
export const goOffline = async page => {
  await page.context().route(isApi, route => route.abort());
  await page.evaluate(() => dispatchEvent(new Event('offline')));
  await expect(shown(page, /^(Offline|You are offline)/)).toBeVisible();
};

export const goOnline = async page => {
  await page.context().unroute(isApi);
  await page.evaluate(() => dispatchEvent(new Event('online')));
};

/** Playwright's `test`, with a `server` per worker, and a `company` and devices per test. */
export const test = base.extend({
  server: [
    async ({}, provide) => {
      const server = await startServer({ browserApp: builtApp() });
      await provide(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  pagePool: [
    ({ browser, server }, provide) =>
      provide(createPagePool(browser, server.url)),
    { scope: 'worker' },
  ],

  company: async ({ server }, provide) => {
    server.clock.set(START);
    await provide(await createCompany(server));
  },

  /** Gives a page, in a browser of its own, on which this person has signed in. */
  deviceOf: async ({ pagePool, viewport }, provide) => {
    const pages = [];
    const crashes = [];
    const recordCrash = crash => crashes.push(crash.error());
    await provide(async (person, options) => {
      const page = await pagePool.acquire({ viewport, ...options });
      pages.push(page);
      page.context().on('weberror', recordCrash);
      await page.goto('/app/');
      if (person) {
        const isCaughtUp = page.waitForRequest(/\/sync\?.*wait=/);
        await signIn(page, person);
        await isCaughtUp;
      }
      return page;
    });
    await Promise.all(pages.map(pagePool.release));
    pages.forEach(page => page.context().off('weberror', recordCrash));
    expect(crashes).toEqual([]);
  },
});
