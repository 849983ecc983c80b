import { screen } from '@testing-library/react-native/pure';
import { sortBy } from '@tidyround/domain/text/sorting';
import * as app from '../support/app.js';
import { createRouteRecords } from '../support/company.js';
import { waitFor } from '../support/eventLoop.js';
import { findNativeViolations } from '../support/nativeViolations.js';
import { isIos, phone } from '../support/phone.js';

const PHONE_WIDTH = 390;
const TABLET_WIDTH = 1366;

let company;
let routeRecords;

const installWithRecords = async (role, windowWidth) => {
  phone.windowWidth = windowWidth;
  company = await app.installApp(role);
  routeRecords = await createRouteRecords(company);
};

const getRoutes = user =>
  require('../../../src/Navigation/routes.js').ROUTES.filter(
    route => route.isFor?.(user) ?? true,
  );

const buildPath = ({ name, path }) =>
  path.replace(/:(\w+)\??/g, (match, parameter) => {
    if (!routeRecords[name])
      throw new Error(`createRouteRecords has no record for route ${name}`);
    return routeRecords[name][parameter];
  });

const expectValidNativeTree = async screenName => {
  await waitFor(() => {
    if (screen.queryAllByLabelText('Loading').length > 0)
      throw new Error(`${screenName} is still loading`);
  });
  const violations = [
    ...findNativeViolations(screen.toJSON()),
    ...phone.takeConsoleErrors(),
  ];
  expect({ screenName, violations }).toEqual({ screenName, violations: [] });
};

const expectValidRoutes = async routes => {
  const { isTab } = require('../../../src/Navigation/menu.js');
  // Tabs come last, because they stay mounted and slow down every later render.
  for (const route of sortBy(routes, ({ name }) => isTab(name))) {
    await app.openLink(buildPath(route));
    screen.UNSAFE_getByType(route.getComponent());
    await expectValidNativeTree(route.name);
    await app.goHome();
  }
};

// Each route is thus opened on both platforms and at both widths, in half the time.
const managerWidth = isIos ? TABLET_WIDTH : PHONE_WIDTH;

test(`at ${managerWidth} px every route of a manager renders a valid native tree`, async () => {
  await installWithRecords('manager', managerWidth);
  await expectValidRoutes(getRoutes(company.manager));
});

describe.each([PHONE_WIDTH, TABLET_WIDTH])('at %i px', windowWidth => {
  test('every tab, record and agent-only route of an agent renders a valid native tree', async () => {
    await installWithRecords('agent', windowWidth);
    const { isTab } = require('../../../src/Navigation/menu.js');
    const managerRoutes = getRoutes(company.manager);
    await expectValidRoutes(
      getRoutes(company.agent).filter(
        route =>
          isTab(route.name) ||
          routeRecords[route.name] ||
          !managerRoutes.includes(route),
      ),
    );
  });

  test('Sign-in and a sheet render a valid native tree', async () => {
    phone.windowWidth = windowWidth;
    await app.launchApp();
    await app.pressControl('English');
    await app.findText('Français');
    await expectValidNativeTree('SignIn');
  });
});

test('the board and its panel render a valid native tree', async () => {
  await installWithRecords('manager', TABLET_WIDTH);
  await app.openLink('planning');
  await app.pressControl(/^Thursday 4 March · 14:00/);
  await app.findText('Open the intervention');
  await expectValidNativeTree('Board');
});

test('the sidebar and the photo viewer render a valid native tree', async () => {
  await installWithRecords('agent', PHONE_WIDTH);
  await app.openSidebar();
  await expectValidNativeTree('Sidebar');
  await app.openLink(`reports/${routeRecords.Report.id}`);
  await app.pressControl('Open photo 1');
  await expectValidNativeTree('PhotoViewer');
});
