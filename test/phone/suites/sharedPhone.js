import { screen } from '@testing-library/react-native/pure';
import { formatSlipCode } from '@tidyround/domain/people/slipCode';
import * as app from '../support/app.js';
import { createAssignment } from '../support/company.js';
import { SERVER_ORIGIN, phone } from '../support/phone.js';

const enterDigits = async digits => {
  for (const digit of digits) await app.pressControl(digit);
};

const choosePin = async pin => {
  await enterDigits(pin);
  await app.findText('Enter them again');
  await app.findField('Digits entered: 0 of 4');
  await enterDigits(pin);
};

const signInWithSlip = async slip => {
  await app.pressControl('Scan my slip');
  await app.scanCode(formatSlipCode({ ...slip, address: SERVER_ORIGIN }));
  await app.pressControl('Yes, continue');
  await app.typeText('New password', 'a password of my own');
  await app.pressControl('Save password');
};

const unlock = async (name, pin) => {
  await app.pressControl(name, 'radio');
  await enterDigits(pin);
  await app.findRole('tab', 'Home');
};

// Awa, who has a visit, shares her phone with Jo, who joins with a slip.
beforeEach(async () => {
  const company = await app.installApp();
  const { manager, colleague } = company;
  await createAssignment(company);
  await app.findText('Harbour Point');
  const { body } = await manager.post(`/users/${colleague.id}/reset-password`);
  await app.openLink('settings');
  await app.pressControl('Share this phone');
  await choosePin('2580');
  await signInWithSlip(body);
  await choosePin('7391');
  await app.findText(/^Nothing is planned for you/);

  await app.launchApp();
  await unlock('Awa Diallo', '2580');
});

test('switching shows the next person’s Home and nothing of the last', async () => {
  await app.findText('Harbour Point');

  await app.pressControl(/Switch person/);
  await unlock('Jo Okafor', '7391');

  await app.findText(/^Nothing is planned for you/);
  expect(
    screen.queryByText('Harbour Point', { includeHiddenElements: true }),
  ).toBeNull();
});

test('the phone is locked after five minutes in the background', async () => {
  phone.setAppState('background');
  jest.setSystemTime(Date.now() + 5 * 60_000);
  phone.setAppState('active');

  await app.findScreen('Who is working?', 'Tap your name');
});
