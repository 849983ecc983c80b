import * as app from '../support/app.js';
import { createAppointment, createAssignment } from '../support/company.js';
import { waitForIdle } from '../support/eventLoop.js';
import { isIos, phone } from '../support/phone.js';

const installWithReminders = async () => {
  const company = await app.installApp();
  await createAssignment(company);
  await createAppointment(company);
  await waitForIdle();
  return company;
};

/** Returns the instant of each scheduled reminder, keyed by its title. */
const getReminders = () =>
  Object.fromEntries(
    [...phone.triggerNotifications.values()].map(
      ({ notification, trigger }) => [
        notification.title,
        new Date(trigger.timestamp).toISOString(),
      ],
    ),
  );

const EXPECTED_REMINDERS = {
  'Visit at 14:00': '2027-03-04T12:45:00.000Z',
  'Appointment at 18:00': '2027-03-04T16:00:00.000Z',
};

describe('with notifications allowed', () => {
  beforeEach(installWithReminders);

  test('starting the visit offline replaces its reminder with the clock’s', async () => {
    const [{ notification }] = phone.triggerNotifications.values();
    phone.setOnline(false);
    phone.pressNotification(notification);
    await app.findScreen('Assignment', 'Harbour Point');

    await app.pressControl('Start intervention');

    expect(getReminders()).toEqual({
      'Your clock is still running': '2027-03-04T15:15:00.000Z',
      'Appointment at 18:00': '2027-03-04T16:00:00.000Z',
    });
  });

  test('a background fetch restores reminders that the system dropped', async () => {
    phone.setAppState('background');
    phone.triggerNotifications.clear();
    await app.runBackgroundFetch();
    expect(getReminders()).toEqual(EXPECTED_REMINDERS);
  });

  test('signing out cancels every notification and reminder', async () => {
    const countAll = () => [
      phone.displayedNotifications.size,
      phone.triggerNotifications.size,
    ];
    expect(countAll()).toEqual([2, 2]);
    await app.signOut();
    expect(countAll()).toEqual([0, 0]);
  });

  if (!isIos) {
    test('Settings links to the switch for exact alarms', async () => {
      await app.openLink('settings');
      await app.findText(/^Reminders can be up to an hour late/);
      await app.pressControl('Open settings', 'link');
      expect(phone.openedSettings).toBe('alarms');
    });
  }
});

describe('with notifications refused', () => {
  let company;

  beforeEach(async () => {
    phone.grantsNotificationRequest = false;
    company = await installWithReminders();
  });

  test('notifications appear only in the list', async () => {
    const [{ title }] = await company.agent.list('notifications');
    await app.openLink('notifications');
    await app.findScreen('Notifications', title);
    expect(phone.displayedNotifications.size).toBe(0);
  });

  test('Settings links to the system settings', async () => {
    await app.openLink('settings');
    await app.findText(/^This phone blocks the app’s notifications/);
    await app.pressControl('Open settings', 'link');
    expect(phone.openedSettings).toBe('app');
  });

  test('reminders are scheduled once the system settings allow them', async () => {
    expect(getReminders()).toEqual({});
    phone.setAppState('background');
    phone.hasNotificationPermission = true;
    await app.act(() => phone.setAppState('active'));
    expect(getReminders()).toEqual(EXPECTED_REMINDERS);
  });
});
