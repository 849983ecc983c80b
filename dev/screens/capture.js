import { chromium } from '@playwright/test';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'vite';
import { createOrganization } from '../../server/auth/createOrganization.js';
import { explainingSetup } from '../../server/cli/setupProblems.js';
import prepareTemplate from '../../test/support/template.js';
import { launchOptions } from '../chromium.js';
import { DEMO_LOGINS, DEMO_PASSWORD } from '../demo/logins.js';
import { signInOverHttp, startDemoServer, tour } from './tour.js';

const FOLDER = path.resolve(import.meta.dirname, '../../screens');

const phone = { width: 390, height: 844 };
const LOOKS = {
  phone: { viewport: phone, locale: 'en' },
  small: { viewport: { width: 320, height: 640 }, locale: 'fr' },
  dark: { viewport: phone, locale: 'en', colorScheme: 'dark' },
  arabic: { viewport: phone, locale: 'ar' },
  desk: { viewport: { width: 1440, height: 900 }, locale: 'en' },
};
const LOGINS = { ...DEMO_LOGINS, empty: 'n.haddad' };

// `npm run screens -- agent dark Home` names who, which looks and which screens.
const asked = process.argv.slice(2);
const screenNames = asked.filter(word => !(word in { ...LOOKS, ...LOGINS }));
const chosenOf = choices => {
  const all = Object.entries(choices);
  const chosen = all.filter(([name]) => asked.includes(name));
  return chosen.length > 0 ? chosen : all;
};

const foundEmptyCompany = async server => {
  const { login, temporaryPassword } = await createOrganization(
    server.context,
    {
      name: 'Fresh Start Cleaning',
      timeZone: 'Europe/Paris',
      login: LOGINS.empty,
      displayName: 'Nadia Haddad',
    },
  );
  const manager = await signInOverHttp(server, login, temporaryPassword);
  await manager.post('/auth/password', {
    currentPassword: temporaryPassword,
    newPassword: DEMO_PASSWORD,
  });
};

const capture = async (server, browser, [who, login], [look, options]) => {
  const person = await signInOverHttp(server, login);
  await person.edit('users', person.id, { locale: options.locale });
  const page = await browser.newPage({
    reducedMotion: 'reduce',
    serviceWorkers: 'block',
    ...options,
  });
  await page.goto(`${server.url}/app/`);

  const folder = path.join(FOLDER, `${who}-${look}`);
  let count = 0;
  for await (const name of tour(page, person)) {
    if (screenNames.length > 0 && !screenNames.includes(name)) continue;
    const file = path.join(folder, `${name}.png`);
    await page.screenshot({ path: file, animations: 'disabled' });
    count += 1;
  }
  await page.close();
  console.log(`${count} in ${path.relative('.', folder)}`);
};

const buildApp = outDir => {
  // Loading the routes through Vite has set NODE_ENV to 'development'.
  process.env.NODE_ENV = 'production';
  return build({ logLevel: 'warn', build: { outDir } });
};

await explainingSetup(async () => {
  const options = launchOptions();
  const dropDatabases = await prepareTemplate();
  const buildDirectory = await mkdtemp(path.join(tmpdir(), 'tidyround-web-'));
  let server, browser;
  try {
    await buildApp(buildDirectory);
    server = await startDemoServer(buildDirectory);
    await foundEmptyCompany(server);
    browser = await chromium.launch(options);
    for (const look of chosenOf(LOOKS)) {
      for (const login of chosenOf(LOGINS))
        await capture(server, browser, login, look);
    }
  } finally {
    await browser?.close();
    await server?.stop();
    await dropDatabases();
    await rm(buildDirectory, { recursive: true });
  }
});
