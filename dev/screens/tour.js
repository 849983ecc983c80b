import { builtApp } from '../../server/http/builtApp.js';
import { accepted, clientFor, request } from '../../test/support/client.js';
import { startServer } from '../../test/support/server.js';
import { loadDemoOnce } from '../demo/load.js';
import { DEMO_PASSWORD } from '../demo/logins.js';
import { consoleChannels } from '../standIns/consoleChannels.js';
import { addressesFor } from './addresses.js';

/** The built app and the demo company, on a throwaway database and the tests' clock. */
export const startDemoServer = async buildDirectory => {
  const server = await startServer({
    browserApp: builtApp(buildDirectory),
    channels: consoleChannels,
  });
  const { pool, photoStore, clock } = server;
  await loadDemoOnce({ pool, photoStore, clock });
  return server;
};

export const signInOverHttp = async (server, login, password = DEMO_PASSWORD) =>
  clientFor(
    server,
    await accepted(request(server, 'POST', '/auth/login', { login, password })),
  );

const twoFrames = async () => {
  await document.fonts.ready;
  await new Promise(requestAnimationFrame);
  await new Promise(requestAnimationFrame);
};

/** Gives a function that waits until the page has nothing left to load or draw. */
const watchLoading = page => {
  const pending = new Set();
  page.on('request', sent => sent.url().includes('wait=') || pending.add(sent));
  page.on('requestfinished', sent => pending.delete(sent));
  page.on('requestfailed', sent => pending.delete(sent));
  const spinners = page.locator('[role=progressbar][aria-label]:visible');

  return async () => {
    for (let calmChecks = 0; calmChecks < 3;) {
      await page.evaluate(twoFrames);
      const isCalm = pending.size === 0 && (await spinners.count()) === 0;
      calmChecks = isCalm ? calmChecks + 1 : 0;
    }
  };
};

// As the browser's Back does it, which is much quicker than loading the app again.
const jumpTo = address => {
  history.pushState(null, '', address);
  dispatchEvent(new PopStateEvent('popstate'));
};

/**
 * Signs this person in on a page that shows Sign-in, and tries every route. It
 * yields each screen's name while that screen is showing, in any language.
 */
export async function* tour(page, person) {
  const settle = watchLoading(page);
  const lastButton = page.getByRole('button').last();
  const fields = page.getByRole('textbox');

  await fields.first().fill(person.login);
  await settle();
  yield 'SignIn';
  await lastButton.click();
  await settle();
  yield 'ForgotPassword';
  await lastButton.click();
  await fields.nth(1).fill(DEMO_PASSWORD);
  const isCaughtUp = page.waitForRequest(/\/sync\?.*wait=/);
  await fields.nth(1).press('Enter');
  await isCaughtUp;

  const more = page.getByRole('tab').last();
  if (await more.isVisible()) {
    await more.click();
    await page.getByRole('navigation').getByRole('img').first().hover();
    yield 'More';
  }

  for (const { name, address } of await addressesFor(person)) {
    await page.evaluate(jumpTo, address);
    await settle();
    // The app leads away from a screen that is not for this role.
    if (new URL(page.url()).pathname === address) yield name;
  }
}
