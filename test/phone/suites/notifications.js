import * as app from '../support/app.js';
import { waitFor } from '../support/eventLoop.js';
import { isIos, phone } from '../support/phone.js';

let company;

beforeEach(async () => {
  company = await app.installApp();
});

/** Assigns an intervention to the agent, and returns its displayed notification. */
const receiveNotification = async description => {
  phone.displayedNotifications.clear();
  await company.supervisor.create('interventions', {
    ...company.place,
    adHoc: true,
    description,
    agentIds: [company.agent.id],
  });
  await waitFor(() => expect(phone.displayedNotifications.size).toBe(1));
  const [notification] = phone.displayedNotifications.values();
  return notification;
};

test('the body is HTML-escaped on Android only', async () => {
  await company.manager.edit('sites', company.site.id, { name: 'R&D <lab>' });
  const { body } = await receiveNotification('Dust the shelves');
  expect(body).toContain(isIos ? 'R&D <lab>' : 'R&amp;D &lt;lab>');
});

test.each(['active', 'background'])(
  'a press while the app is %s opens the record',
  async appState => {
    const notification = await receiveNotification('Mop the hall');
    phone.setAppState(appState);
    phone.pressNotification(notification);
    await app.findScreen('Intervention', 'Mop the hall');
  },
);

test('a press marks the notification as read', async () => {
  const notification = await receiveNotification('Sweep the yard');
  await app.act(() => phone.pressNotification(notification));
  expect(
    await company.agent.read(`/notifications/${notification.id}`),
  ).toMatchObject({ read: true });
});

test('a press that starts the app opens the record', async () => {
  phone.initialNotification = await receiveNotification('Wash the van');
  await app.launchApp();
  await app.findScreen('Intervention', 'Wash the van');
});

test('a restart repeats neither a notification nor the permission request', async () => {
  await receiveNotification('Polish the brass');
  await app.launchApp();
  await receiveNotification('Empty the skip');
  expect(phone).toMatchObject({ displayCount: 2, notificationRequestCount: 1 });
});
