import { expect } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'vite';
import createViteConfig from '../../vite.config.mjs';
import { buildSampleFiles, readImageMetadata } from '../support/samples.js';
import { CONTRACT_CASES } from '../support/servicesContract.js';
import { test } from './support.js';

const PAGE_HTML = '<script type="module" src="/page.js"></script>';

const buildPageScript = async () => {
  const input = path.join(import.meta.dirname, 'servicesPage.js');
  const { output } = await build({
    ...createViteConfig({ mode: 'production' }),
    configFile: false,
    // The PWA plugin would overwrite the service worker in dist/web.
    plugins: [],
    logLevel: 'error',
    build: {
      write: false,
      rolldownOptions: { input, moduleTypes: { '.js': 'jsx' } },
    },
  });
  return output[0].code;
};

const routeContractPage = async page => {
  const script = await buildPageScript();
  await page.route('**/*', route =>
    route.fulfill(
      route.request().isNavigationRequest()
        ? { contentType: 'text/html', body: PAGE_HTML }
        : { contentType: 'text/javascript', body: script },
    ),
  );
};

const exposeDriver = async page => {
  let selectedFiles = [];
  const downloadEvent = new Promise(resolve => page.once('download', resolve));
  page.on('filechooser', chooser =>
    selectedFiles.length > 0
      ? chooser.setFiles(selectedFiles)
      : chooser.element().dispatchEvent('cancel'),
  );
  await page.exposeFunction('selectFiles', async names => {
    selectedFiles = await buildSampleFiles(names);
  });
  await page.exposeFunction('readMetadataFromBytes', bytes =>
    readImageMetadata(Buffer.from(bytes)),
  );
  await page.exposeFunction('getSharedFile', async () => {
    const download = await downloadEvent;
    const text = await readFile(await download.path(), 'utf8');
    return { name: download.suggestedFilename(), text };
  });
};

test('the browser services satisfy the contract', async ({ page }) => {
  await routeContractPage(page);
  await exposeDriver(page);
  await page.goto('https://services.test/');

  await test.step('storage opens the database of version 1.0', async () => {
    const expected = { account: '{"format":1}' };
    const actual = await page.evaluate(
      values => window.readFormat1Values(values),
      expected,
    );
    expect(actual).toEqual(expected);
  });

  for (const [index, { name, expected }] of CONTRACT_CASES.entries()) {
    const actual = await page.evaluate(
      caseIndex => window.runContractCase(caseIndex),
      index,
    );
    expect.soft(actual, name).toEqual(expected);
  }
});
