import { sortBy } from '@tidyround/domain/text/sorting';
import { getPickerTimestamp } from './native/system.js';
import * as app from './support/app.js';
import { createRouteRecords } from './support/company.js';
import { findNativeViolations } from './support/nativeViolations.js';
import { isIos, setUpPhone } from './support/phone.js';

const phone = setUpPhone();
let company;
let routeRecords;

beforeAll(async () => {
  company = await app.installApp(phone, 'manager');
  routeRecords = await createRouteRecords(company);
});

const getRoutes = user =>
  require('../../src/Navigation/routes.js').ROUTES.filter(
    route => route.isFor?.(user) ?? true,
  );

const buildPath = ({ name, path }) =>
  path.replace(/:(\w+)\??/g, (match, parameter) => {
    if (!routeRecords[name])
      throw new Error(`createRouteRecords has no record for route ${name}`);
    return routeRecords[name][parameter];
  });

const expectValidNativeTree = async screenName => {
  await app.waitFor(() => {
    if (app.getScreen().queryAllByLabelText('Loading').length > 0)
      throw new Error(`${screenName} is still loading`);
  });
  const violations = [
    ...findNativeViolations(app.getScreen().toJSON()),
    ...phone.takeConsoleErrors(),
  ];
  expect({ screenName, violations }).toEqual({ screenName, violations: [] });
};

const expectValidRoutes = async routes => {
  const { isTab } = require('../../src/Navigation/menu.js');
  // Tabs come last, because they stay mounted and slow down every later render.
  for (const route of sortBy(routes, ({ name }) => isTab(name))) {
    app.openLink(buildPath(route));
    app.getScreen().UNSAFE_getByType(route.getComponent());
    await expectValidNativeTree(route.name);
    app.openLink('');
  }
};

const openSidebar = async () => {
  await app.pressControl('More', 'tab');
  // The drawer confirms the opening on the next animation frame.
  await new Promise(globalThis.requestAnimationFrame);
  await app.waitFor(() =>
    app.getScreen().getByText('Settings', { includeHiddenElements: true }),
  );
};

describe('as a manager', () => {
  test('every route renders a valid native tree', () =>
    expectValidRoutes(getRoutes(company.manager)));

  test('a sheet renders a valid native tree', async () => {
    await app.openSignOutSheet();
    await expectValidNativeTree('SignOutSheet');
    await app.pressControl('Close');
  });

  describe('a close request from the system', () => {
    const requestClose = () =>
      app.fireEvent(app.getScreen().UNSAFE_getByType('Modal'), 'requestClose');
    const waitUntilClosed = () =>
      app.waitFor(() =>
        expect(app.getScreen().UNSAFE_queryAllByType('Modal').length).toBe(0),
      );

    beforeEach(async () => {
      app.openLink(`orders/${routeRecords.Order.id}`);
      await app.pressControl('Reject');
      await app.findField('Write a reason');
    });

    test('closes an unchanged form sheet', async () => {
      requestClose();
      await waitUntilClosed();
    });

    test('asks before discarding the text in a form sheet', async () => {
      await app.typeText('Write a reason', 'Delivered last week');
      requestClose();
      await app.findText('Discard what you entered?');
      app.getScreen().getByDisplayValue('Delivered last week');
      await app.pressControl('Discard');
      await waitUntilClosed();
    });
  });

  describe('the native date and time pickers', () => {
    const confirmPicker = async (label, wallClock) => {
      phone.selectedWallClock = wallClock;
      await app.pressControl(new RegExp(`^${label}:`));
      if (!isIos) return;
      const picker = app.getScreen().UNSAFE_getByType('RNDateTimePicker');
      app.fireEvent(picker, 'change', {
        nativeEvent: { timestamp: getPickerTimestamp(wallClock, picker.props) },
      });
      await app.pressControl('Done');
    };

    const cancelPicker = async label => {
      phone.selectedWallClock = null;
      await app.pressControl(new RegExp(`^${label}:`));
      if (isIos) await app.pressControl('Close');
    };

    beforeAll(async () => {
      app.openLink(`appointments/form?agentId=${company.colleague.id}`);
      await confirmPicker('Date', '2027-03-29T00:05');
      await app.findRole('button', 'Date: Mon 29 March 2027');
      await confirmPicker('Time', '2001-01-10T23:45');
      await app.findRole('button', 'Time: 23:45');
    });

    test('cancelling keeps the previous value', async () => {
      await cancelPicker('Time');
      await app.findRole('button', 'Time: 23:45');
    });

    test('the selection is saved in the company’s time zone', async () => {
      await app.pressControl(/^(Save|Schedule)/);
      await app.waitFor(async () =>
        expect(await company.colleague.list('appointments')).toMatchObject([
          { at: '2027-03-29T21:45:00.000Z' },
        ]),
      );
    });
  });

  describe('on a tablet', () => {
    const resizeWindow = width => {
      const { Dimensions } = require('react-native');
      const window = { ...Dimensions.get('window'), width };
      app.act(() => Dimensions.set({ window }));
    };

    beforeAll(() => resizeWindow(1366));
    afterAll(() => resizeWindow(390));

    test('the board and its panel render a valid native tree', async () => {
      app.openLink('planning');
      await app.pressControl(/^Thursday 4 March · 14:00/);
      await app.findText('Open the intervention');
      await expectValidNativeTree('Board');
    });
  });
});

describe('as an agent', () => {
  beforeAll(async () => {
    await app.signOut();
    await app.signIn(phone, company, 'agent');
  });
  afterEach(() => app.openLink(''));

  test('every record route and agent-only route renders a valid native tree', () => {
    const managerRoutes = getRoutes(company.manager);
    return expectValidRoutes(
      getRoutes(company.agent).filter(
        route => routeRecords[route.name] || !managerRoutes.includes(route),
      ),
    );
  });

  test('the photo viewer renders a valid native tree', async () => {
    app.openLink(`reports/${routeRecords.Report.id}`);
    await app.pressControl('Open photo 1');
    await expectValidNativeTree('PhotoViewer');
  });

  if (!isIos) {
    test('Back closes the top screen', async () => {
      await app.pressControl('Reports', 'tab');
      await app.pressControl('New report');
      await app.findField('Title');
      app.pressBackButton(phone);
      await app.findRole('heading', 'Reports');
    });

    test('Back closes the sidebar before it leaves the tab', async () => {
      await app.pressControl('Reports', 'tab');
      await openSidebar();
      app.pressBackButton(phone);
      await app.findRole('heading', 'Reports');
      app.pressBackButton(phone);
      await app.findRole('heading', 'Awa Diallo');
    });
  }

  test('the sidebar renders a valid native tree', async () => {
    await openSidebar();
    await expectValidNativeTree('Sidebar');
  });
});
