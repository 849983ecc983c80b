import * as app from './support/app.js';
import { createAppointment, createAssignment } from './support/company.js';
import { isIos, setUpPhone } from './support/phone.js';

const MINUTE_MS = 60_000;

describe('notifications', () => {
  const phone = setUpPhone();
  let company;
  beforeAll(async () => {
    company = await app.installApp(phone);
    await company.manager.edit('sites', company.site.id, { name: 'R&D <lab>' });
  });

  /** Assigns an intervention to the agent, and returns its displayed notification. */
  const receiveNotification = async description => {
    phone.displayedNotifications.clear();
    await company.supervisor.create('interventions', {
      siteId: company.site.id,
      sectorId: company.sector.id,
      adHoc: true,
      description,
      agentIds: [company.agent.id],
    });
    await app.waitFor(() => expect(phone.displayedNotifications.size).toBe(1));
    const [notification] = phone.displayedNotifications.values();
    return notification;
  };

  test('the body is HTML-escaped on Android only', async () => {
    const { body } = await receiveNotification('Dust the shelves');
    expect(body).toContain(isIos ? 'R&D <lab>' : 'R&amp;D &lt;lab>');
  });

  test('a press in the foreground opens the record', async () => {
    phone.pressNotification(await receiveNotification('Mop the hall'));
    await app.findScreen('Intervention', 'Mop the hall');
  });

  test('a press in the background opens the record', async () => {
    const notification = await receiveNotification('Clear the snow');
    phone.setAppState('background');
    phone.pressNotification(notification);
    await app.findScreen('Intervention', 'Clear the snow');
  });

  test('a press marks the notification as read', async () => {
    const notification = await receiveNotification('Sweep the yard');
    phone.pressNotification(notification);
    await app.waitFor(async () =>
      expect(
        await company.agent.read(`/notifications/${notification.id}`),
      ).toMatchObject({
        read: true,
      }),
    );
  });

  describe('a cold start from a press', () => {
    beforeAll(async () => {
      phone.initialNotification = await receiveNotification('Wash the van');
      phone.displayCount = 0;
      app.launchApp(phone);
    });

    test('opens the record', () =>
      app.findScreen('Intervention', 'Wash the van'));

    test('does not display the earlier notifications again', async () => {
      await receiveNotification('Polish the brass');
      expect(phone.displayCount).toBe(1);
    });

    test('does not request the permission again', async () => {
      await receiveNotification('Empty the skip');
      expect(phone.notificationRequestCount).toBe(1);
    });
  });
});

describe('reminders', () => {
  const phone = setUpPhone({ grantsNotificationRequest: false });
  let company;
  beforeAll(async () => {
    company = await app.installApp(phone);
    await createAssignment(company);
    await createAppointment(company);
  });

  const getReminders = () =>
    [...phone.triggerNotifications.values()].sort(
      (a, b) => a.trigger.timestamp - b.trigger.timestamp,
    );

  const expectReminderTitles = titles =>
    app.waitFor(() =>
      expect(
        getReminders().map(({ notification }) => notification.title),
      ).toEqual(titles),
    );

  test('with the permission denied, notifications appear only in the list', async () => {
    const [{ title }] = await company.agent.list('notifications');
    app.openLink('notifications');
    await app.findScreen('Notifications', title);
    expect(phone.displayedNotifications.size).toBe(0);
    expect(getReminders()).toEqual([]);
  });

  describe('after the permission is granted in the system settings', () => {
    beforeAll(async () => {
      phone.setAppState('background');
      phone.hasNotificationPermission = true;
      phone.hasExactAlarmPermission = true;
      phone.setAppState('active');
      await expectReminderTitles(['Visit at 14:00', 'Appointment at 18:00']);
    });

    // The server's clock is offset from the device's, so only the interval is fixed.
    test('the reminders for 13:45 and 17:00 are 195 minutes apart', () => {
      const [visit, appointment] = getReminders().map(
        ({ trigger }) => trigger.timestamp,
      );
      expect(appointment - visit).toBe(195 * MINUTE_MS);
    });

    test('starting the visit offline replaces its reminder with the clock’s', async () => {
      phone.setOnline(false);
      phone.pressNotification(getReminders()[0].notification);
      await app.findScreen('Assignment', 'Harbour Point');
      await app.pressControl('Start intervention');
      await expectReminderTitles([
        'Your clock is still running',
        'Appointment at 18:00',
      ]);
    });

    test('signing out cancels every notification and reminder', async () => {
      phone.displayedNotifications.set('earlier', { id: 'earlier' });
      await app.signOut();
      await expectReminderTitles([]);
      expect(phone.displayedNotifications.size).toBe(0);
    });
  });
});
