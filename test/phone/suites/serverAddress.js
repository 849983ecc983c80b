import * as app from '../support/app.js';
import { phone } from '../support/phone.js';

const submitAddress = async address => {
  phone.appSettings.serverUrl = '';
  await app.launchApp();
  await app.typeText('Server address', address);
  await app.pressControl('Use this server');
};

test.each([
  [
    'http://rounds.brightside.test',
    'Use a secure address, starting with https://.',
  ],
  ['rounds brightside', 'This is not a server’s address.'],
])(
  'the address "%s" is rejected without a request',
  async (address, message) => {
    await submitAddress(address);
    await app.findText(message);
    expect([...phone.requestedOrigins]).toEqual([]);
  },
);

test('an unreachable address is rejected', async () => {
  await submitAddress('elsewhere.test');
  await app.findText(/^No Tidyround server answers here/);
});

test('a reachable address is normalised', async () => {
  await submitAddress(' Rounds.Brightside.test/app/ ');
  await app.findText('Server: rounds.brightside.test');
});
