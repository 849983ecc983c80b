import { screen } from '@testing-library/react-native/pure';
import * as app from '../support/app.js';
import { waitFor } from '../support/eventLoop.js';
import { phone } from '../support/phone.js';

beforeEach(() => {
  phone.hasFirebase = true;
});

describe('a storage failure at launch', () => {
  beforeEach(async () => {
    phone.isStorageFailing = true;
    await app.launchApp();
    await app.findText('Tidyround could not open its data');
  });

  test('is reported to Crashlytics', () => {
    expect(phone.crashlytics.reports[0].message).toContain('SQLITE_IOERR');
  });

  test('can be retried', async () => {
    phone.isStorageFailing = false;
    await app.pressControl('Try again');
    await app.findField('Password');
  });
});

describe('a render error in a form', () => {
  let company;

  beforeEach(async () => {
    company = await app.installApp();
    await app.openLink('reports/form');
    await app.typeText('Title', 'Leaking tap');
    await app.goHome();

    const spy = jest
      .spyOn(require('../../../src/Controls/Forms/Input.js'), 'Input')
      .mockImplementation(() => {
        throw new Error('Injected render error');
      });
    await app.openLink('reports/form');
    await app.findText('This screen ran into a problem');
    spy.mockRestore();
    // React logs each error that a boundary catches.
    phone.consoleErrors = phone.consoleErrors.filter(
      message => !message.includes('Injected render error'),
    );
  });

  test('is reported to Crashlytics with only the user id and role', () => {
    expect(phone.crashlytics.reports).toEqual([
      {
        message: 'Injected render error',
        userId: company.agent.id,
        role: 'agent',
      },
    ]);
  });

  test('does not lose the draft', async () => {
    await app.pressControl('Back');
    await app.findText('Awa Diallo');
    await app.openLink('reports/form');
    await waitFor(() => screen.getByDisplayValue('Leaking tap'));
  });
});

test('signing out clears the Crashlytics tags', async () => {
  await app.installApp();
  await app.signOut();
  expect(phone.crashlytics.tags).toEqual({ userId: '', role: '' });
});
