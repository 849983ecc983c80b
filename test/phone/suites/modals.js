import { screen, within } from '@testing-library/react-native/pure';
import * as app from '../support/app.js';
import { phone } from '../support/phone.js';

// iOS can drop a Modal that is presented while another is being dismissed.

const listModals = () => screen.UNSAFE_queryAllByType('Modal');

let company;

beforeEach(async () => {
  company = await app.installApp('manager');
  await app.openLink(`people/${company.agent.id}?tab=account`);
});

test('a password reset shows its slip in the Modal that asked', async () => {
  await app.pressControl(/^Reset password/);
  const modal = await app.findNativeView('Modal');

  await app.pressControl('Reset');

  await app.findText('Login slip');
  expect(listModals().map(each => each === modal)).toEqual([true]);
});

test('a sheet that replaces another waits for its dismissal', async () => {
  await company.manager.create('work-contracts', {
    userId: company.agent.id,
    from: '2027-03-01',
    weeklyMin: 1200,
  });
  await app.pressControl(/a week/);

  await app.pressControl(/^Delete/);

  expect(listModals().length).toBe(0);
  await app.findNativeView('Modal');
});

test('an error shows inside the open sheet, which would cover a toast', async () => {
  await app.pressControl(/^Reset password/);
  await app.pressControl('Reset');

  phone.setOnline(false);
  await app.pressControl('Print or share the slip');

  within(listModals()[0]).getByText(/^The server cannot be reached/);
});
