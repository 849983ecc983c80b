import * as app from './support/app.js';
import { createCompany } from './support/company.js';
import { isIos, setUpPhone } from './support/phone.js';

describe('the release entry', () => {
  const phone = setUpPhone();
  beforeAll(async () => {
    phone.serverUrls[app.SERVER_ORIGIN] = (await createCompany()).url;
    app.launchApp(phone);
  });

  const submitAddress = async address => {
    await app.typeText('Server address', address);
    await app.pressControl('Use this server');
  };

  test.each([
    [
      'http://rounds.brightside.test',
      'Use a secure address, starting with https://.',
    ],
    ['rounds brightside', 'This is not a server’s address.'],
  ])('rejects the address "%s" without a request', async (address, message) => {
    await submitAddress(address);
    await app.findText(message);
    expect([...phone.requestedOrigins]).toEqual([]);
  });

  test('rejects an unreachable address', async () => {
    await submitAddress('elsewhere.test');
    await app.findText(/^No Tidyround server answers here/);
  });

  describe('with a reachable address', () => {
    beforeAll(() => submitAddress(' Rounds.Brightside.test/app/ '));

    test('displays it normalised', () =>
      app.findText('Server: rounds.brightside.test'));

    test('offers no demo logins', async () => {
      await app.findField('Password');
      expect(app.getScreen().queryByText('Demo')).toBeNull();
    });
  });
});

describe('the debug entry', () => {
  const phone = setUpPhone();
  beforeAll(() => app.launchApp(phone, { entryPath: 'dev/phone/main.js' }));

  test('offers the demo logins', () => app.findText('Demo'));

  test('defaults to the development server over HTTP', () =>
    app.findText(`Server: http://${isIos ? 'localhost' : '10.0.2.2'}:3000`));
});

describe('error handling', () => {
  const phone = setUpPhone({ hasFirebase: true });
  const { reports, tags } = phone.crashlytics;
  let company;
  beforeAll(async () => {
    company = await app.installApp(phone);
    app.openLink('reports/form');
    await app.typeText('Title', 'Leaking tap');
    await app.findText('Draft kept');
  });

  describe('a storage failure at launch', () => {
    beforeAll(async () => {
      phone.isStorageFailing = true;
      app.launchApp(phone);
      await app.findText('Tidyround could not open its data');
      phone.isStorageFailing = false;
    });

    test('is reported to Crashlytics', () =>
      app.waitFor(() => expect(reports[0].message).toContain('SQLITE_IOERR')));

    test('can be retried', async () => {
      await app.pressControl('Try again');
      await app.findText('Awa Diallo');
    });
  });

  describe('a render error in a form', () => {
    beforeAll(async () => {
      const spy = jest
        .spyOn(require('../../src/Controls/Forms/Input.js'), 'Input')
        .mockImplementation(() => {
          throw new Error('Injected render error');
        });
      app.openLink('reports/form');
      await app
        .findText('This screen ran into a problem')
        .finally(() => spy.mockRestore());
      // React logs each error that a boundary catches.
      phone.consoleErrors = phone.consoleErrors.filter(
        message => !message.includes('Injected render error'),
      );
    });

    test('is reported to Crashlytics with only the user id and role', () =>
      app.waitFor(() =>
        expect(reports).toContainEqual({
          message: 'Injected render error',
          userId: company.agent.id,
          role: 'agent',
        }),
      ));

    test('does not lose the draft', async () => {
      await app.pressControl('Back');
      await app.findText('Awa Diallo');
      app.openLink('reports/form');
      await app.waitFor(() => app.getScreen().getByDisplayValue('Leaking tap'));
    });
  });

  test('signing out clears the Crashlytics tags', async () => {
    await app.signOut();
    expect(tags).toEqual({ userId: '', role: '' });
  });
});
