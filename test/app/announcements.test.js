import { acknowledgeAnnouncement } from '@tidyround/domain/announcements/reads';
import { getReadStatus } from '@tidyround/domain/announcements/recipients';
import { expect } from 'vitest';
import { selectShownAnnouncements } from '../../src/Screens/Announcements/selectors.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';

const announceToTeam = ({ supervisor, north }) =>
  supervisor.create('announcements', {
    teamId: north.id,
    text: 'Meeting on Friday',
    until: TODAY,
  });

const countShownAnnouncements = (device, { id: userId }, today = TODAY) =>
  selectShownAnnouncements(device.records(), { userId, today }).length;

test('“Understood” clears Home offline', async ({ company, deviceOf }) => {
  const { id } = await announceToTeam(company);
  const phone = await deviceOf(company.agent);
  phone.network = offline;
  expect(countShownAnnouncements(phone, company.agent)).toBe(1);

  await phone.submit(acknowledgeAnnouncement, { announcementId: id });

  expect(countShownAnnouncements(phone, company.agent)).toBe(0);
});

test('an unread announcement leaves Home after its last day', async ({
  company,
  deviceOf,
}) => {
  await announceToTeam(company);
  const phone = await deviceOf(company.agent);

  expect(countShownAnnouncements(phone, company.agent, '2027-03-05')).toBe(0);
});

test('the author sees who has read it and who has not', async ({
  company,
  deviceOf,
}) => {
  const { supervisor, agent, colleague } = company;
  const announcement = await announceToTeam(company);
  const phone = await deviceOf(agent);
  phone.network = offline;
  await phone.submit(acknowledgeAnnouncement, {
    announcementId: announcement.id,
  });
  await phone.connect(online);

  const records = (await deviceOf(supervisor)).records();

  expect(getReadStatus(records, announcement, supervisor)).toMatchObject({
    reads: [{ userId: agent.id }],
    unreadUsers: [{ id: colleague.id, phone: '06 39 98 00 04' }],
  });
});
