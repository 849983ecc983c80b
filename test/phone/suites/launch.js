import { screen } from '@testing-library/react-native/pure';
import * as app from '../support/app.js';
import { SERVER_ORIGIN, isIos, phone } from '../support/phone.js';

test('the release entry offers no demo logins', async () => {
  await app.launchApp();
  await app.findField('Password');
  expect(screen.queryByText('Demo')).toBeNull();
});

describe('the debug entry', () => {
  beforeEach(() => app.launchApp({ entryPath: 'dev/phone/main.js' }));

  test('offers the demo logins', () => app.findText('Demo'));

  test('defaults to the development server over HTTP', () =>
    app.findText(`Server: http://${isIos ? 'localhost' : '10.0.2.2'}:3000`));
});

test('the app requests no origin other than its server', async () => {
  await app.installApp();
  for (const isOnline of [false, true])
    await app.act(() => phone.setOnline(isOnline));
  expect([...phone.requestedOrigins]).toEqual([SERVER_ORIGIN]);
});
