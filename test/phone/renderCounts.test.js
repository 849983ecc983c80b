import * as app from './support/app.js';
import { createAssignment } from './support/company.js';
import { setUpPhone } from './support/phone.js';

// Every label is a Text, so counting its renders measures what an action re-renders.

const phone = setUpPhone();
let syncedStorageEntries;
let dateSpy;
let textSpy;

beforeAll(async () => {
  const company = await app.installApp(phone);
  const { agent, site, sector } = company;
  for (const number of [1, 2, 3]) {
    await agent.create('reports', { title: `Leak ${number}` });
    await agent.create('interventions', {
      siteId: site.id,
      sectorId: sector.id,
      description: `Spill ${number}`,
    });
  }
  await createAssignment(company);
  await app.findText(/14:00–16:00/);
  phone.killProcess();
  phone.isOnline = false;
  syncedStorageEntries = new Map(phone.storageEntries);
  // A new minute would re-render whatever shows the time.
  dateSpy = jest.spyOn(Date, 'now').mockReturnValue(new Date().getTime());
});

afterAll(() => dateSpy?.mockRestore());

// The spy is not memoised, so it also counts a parent's render that changes no text.
const spyOnText = () => {
  const textModule = require('../../src/Controls/Text.js');
  const { Text } = textModule;
  const spy = jest.fn(props => require('react').createElement(Text, props));
  jest.replaceProperty(textModule, 'Text', spy);
  return spy;
};

const openTab = async (name, expectedText) => {
  await app.pressControl(name, 'tab');
  await app.findText(expectedText);
};

// Each test starts offline on Home, from the same storage, with every tab mounted.
beforeEach(async () => {
  phone.killProcess();
  phone.storageEntries = new Map(syncedStorageEntries);
  app.launchApp(phone);
  textSpy = spyOnText();
  await app.findText(/offline/i);
  await openTab('Planning', /14:00/);
  await openTab('Interventions', /Spill 3/);
  await openTab('Reports', 'Leak 3');
  await openTab('Home', 'Start intervention');
});

/** Returns the content of each Text that renders while `action` runs. */
const recordTextRenders = async action => {
  textSpy.mockClear();
  await action();
  return textSpy.mock.calls.map(([{ children }]) => String(children));
};

// Both limits include 2 renders of the button, which shows a spinner if the save is slow.
test('Start renders at most 18 texts', async () => {
  const texts = await recordTextRenders(async () => {
    await app.pressControl('Start intervention');
    await app.waitFor(() =>
      app.getScreen().getByRole('button', { name: 'Pause', disabled: false }),
    );
  });
  expect(texts).toContain('Pause');
  expect(texts.length).toBeLessThanOrEqual(18);
});

test('Save renders at most 10 texts', async () => {
  await openTab('Reports', 'Leak 3');
  await app.pressControl('New report');
  await app.typeText('Title', 'Broken tap');
  await app.findText('Draft kept');
  const texts = await recordTextRenders(async () => {
    await app.pressControl('Save report');
    await app.findText('Waiting to sync');
  });
  expect(texts).toContain('Broken tap');
  expect(texts.length).toBeLessThanOrEqual(10);
});

test('a tab change renders only the labels of the two tabs', async () => {
  const texts = await recordTextRenders(() => openTab('Reports', 'Leak 3'));
  expect(texts).toEqual(['Home', 'Reports']);
});
