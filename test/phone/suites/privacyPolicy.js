import * as app from '../support/app.js';
import { phone } from '../support/phone.js';

const POLICY_URL = 'https://brightside.test/privacy';

beforeEach(() => {
  phone.appSettings.privacyPolicyUrl = POLICY_URL;
});

/** Presses the link, and returns the URL that it opens. */
const followPolicyLink = async () => {
  await app.pressControl('Privacy policy', 'link');
  return require('react-native').Linking.openURL.mock.lastCall[0];
};

test('Sign-in links to the privacy policy of app.json', async () => {
  await app.launchApp();
  expect(await followPolicyLink()).toBe(POLICY_URL);
});

test('About links to the privacy policy of app.json', async () => {
  await app.installApp();
  await app.openLink('settings/about');
  expect(await followPolicyLink()).toBe(POLICY_URL);
});
