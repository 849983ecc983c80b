import { expect } from '@playwright/test';
import axe from 'axe-core';
import { DEMO_LOGINS } from '../../dev/demo/logins.js';
import { ROUTES } from '../../dev/screens/addresses.js';
import {
  signInOverHttp,
  startDemoServer,
  tour,
} from '../../dev/screens/tour.js';
import { DESK, tab, test } from './support.js';

const AUDIT_TIMEOUT_MS = 600_000;

// Runs in one worker, so that the demo data is loaded once.
test.describe.configure({ mode: 'default' });

let server;
test.beforeAll(async () => {
  server = await startDemoServer();
});
test.afterAll(() => server.stop());

const findSeriousViolations = async () => {
  const { violations } = await window.axe.run({
    resultTypes: ['violations'],
    selectors: false,
    // Both are slow, and serve no default rule whose impact is serious.
    preload: false,
    rules: { region: { enabled: false } },
  });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
};

/** Opens every route as `user` and returns the findings of all screens. */
const auditScreens = async (deviceOf, user, options) => {
  test.setTimeout(AUDIT_TIMEOUT_MS);
  const page = await deviceOf(null, { baseURL: server.url, ...options });
  const audit = {
    user,
    screenNames: [],
    screensWithApprove: [],
    screensWithQualityTab: [],
    violations: [],
    consoleErrors: [],
    origins: new Set(),
  };
  page.on('console', message => {
    if (message.type() !== 'error') return;
    audit.consoleErrors.push(`${page.url()}: ${message.text()}`);
  });
  page.on('request', request => {
    audit.origins.add(new URL(request.url()).origin);
  });
  // Reloading lets the listeners above observe the app's startup too.
  await page.reload();
  await page.evaluate(axe.source);

  const approveButtons = page.getByRole('button', { name: /^Approve\b/ });
  const qualityTabs = tab(page, 'Quality');
  for await (const name of tour(page, user)) {
    audit.screenNames.push(name);
    const violations = await page.evaluate(findSeriousViolations);
    audit.violations.push(...violations.map(text => `${name}: ${text}`));
    if ((await approveButtons.count()) > 0) audit.screensWithApprove.push(name);
    if ((await qualityTabs.count()) > 0) audit.screensWithQualityTab.push(name);
  }
  return audit;
};

const defineCommonTests = getAudit => {
  test('opens exactly the routes of the role', () => {
    const { user, screenNames } = getAudit();
    const openedRoutes = ROUTES.filter(({ name }) =>
      screenNames.includes(name),
    );
    const expectedRoutes = ROUTES.filter(({ isFor }) => !isFor || isFor(user));

    expect(openedRoutes).toEqual(expectedRoutes);
  });

  test('axe finds no serious violation', () => {
    expect(getAudit().violations).toEqual([]);
  });

  test('the app logs no console error', () => {
    expect(getAudit().consoleErrors).toEqual([]);
  });

  test('the app contacts only its own server', () => {
    expect([...getAudit().origins]).toEqual([server.url]);
  });
};

test.describe('an agent on a phone', () => {
  let audit;

  test.beforeAll(async ({ deviceOf }) => {
    const agent = await signInOverHttp(server, DEMO_LOGINS.agent);
    // The tour opens the largest order, which has to be a pending one here.
    const [{ siteId, lines }] = await agent.list('orders');
    await agent.create('orders', {
      siteId,
      lines,
      note: 'Urgent. '.repeat(60),
    });
    audit = await auditScreens(deviceOf, agent);
  });

  defineCommonTests(() => audit);

  test('acceptance check 2: no screen has a Quality tab', () => {
    expect(audit.screensWithQualityTab).toEqual([]);
  });

  test('acceptance check 2: no screen has an Approve button', () => {
    expect(audit.screensWithApprove).toEqual([]);
  });

  test('the screens for leads do not open by URL', () => {
    for (const name of ['Quality', 'CheckForm', 'AssignmentForm', 'Admin']) {
      expect(audit.screenNames).not.toContain(name);
    }
  });
});

test.describe('a supervisor on a phone', () => {
  let audit;

  test.beforeAll(async ({ deviceOf }) => {
    const supervisor = await signInOverHttp(server, DEMO_LOGINS.supervisor);
    audit = await auditScreens(deviceOf, supervisor);
  });

  defineCommonTests(() => audit);

  test('Home has a Quality tab', () => {
    expect(audit.screensWithQualityTab).toContain('Home');
  });

  test('Orders has Approve buttons', () => {
    expect(audit.screensWithApprove).toContain('Orders');
  });

  test('Admin does not open by URL', () => {
    expect(audit.screenNames).not.toContain('Admin');
  });
});

test.describe('a manager on a desktop in dark mode', () => {
  let audit;

  test.beforeAll(async ({ deviceOf }) => {
    const manager = await signInOverHttp(server, DEMO_LOGINS.manager);
    audit = await auditScreens(deviceOf, manager, {
      ...DESK,
      colorScheme: 'dark',
    });
  });

  defineCommonTests(() => audit);
});
