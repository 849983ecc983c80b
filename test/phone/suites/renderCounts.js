import { createElement } from 'react';
import * as app from '../support/app.js';
import { createAssignment } from '../support/company.js';
import { phone } from '../support/phone.js';

// Every label is a Text, so counting its renders measures what an action re-renders.

const createWork = async company => {
  const { agent, place } = company;
  for (const number of [1, 2, 3]) {
    await agent.create('reports', { title: `Leak ${number}` });
    await agent.create('interventions', {
      ...place,
      description: `Spill ${number}`,
    });
  }
  await createAssignment(company);
};

// The spy is not memoised, so it also counts a parent's render that changes no text.
let textSpy;
let replacedText;

beforeAll(() => {
  const textModule = require('../../../src/Controls/Text.js');
  const { Text } = textModule;
  textSpy = jest.fn(props => createElement(Text, props));
  replacedText = jest.replaceProperty(textModule, 'Text', textSpy);
});
afterAll(() => replacedText.restore());

const openTab = async (name, expectedText) => {
  await app.pressControl(name, 'tab');
  await app.findText(expectedText);
};

// Each test starts offline on Home, with every tab mounted.
beforeEach(async () => {
  await createWork(await app.installApp());
  await app.findText(/14:00–16:00/);
  phone.setOnline(false);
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

test('Start renders at most 16 texts', async () => {
  const texts = await recordTextRenders(() =>
    app.pressControl('Start intervention'),
  );
  expect(texts).toContain('Pause');
  expect(texts.length).toBeLessThanOrEqual(16);
});

test('Save renders at most 8 texts', async () => {
  await openTab('Reports', 'Leak 3');
  await app.pressControl('New report');
  await app.typeText('Title', 'Broken tap');
  await app.findText('Draft kept');
  const texts = await recordTextRenders(async () => {
    await app.pressControl('Save report');
    await app.findText('Waiting to sync');
  });
  expect(texts).toContain('Broken tap');
  expect(texts.length).toBeLessThanOrEqual(8);
});

test('a tab change renders only the labels of the two tabs', async () => {
  const texts = await recordTextRenders(() => openTab('Reports', 'Leak 3'));
  expect(texts).toEqual(['Home', 'Reports']);
});
