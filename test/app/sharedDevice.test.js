import { startVisit } from '@tidyround/domain/interventions/startVisit';
import { createReport } from '@tidyround/domain/reports/reports';
import { createRequest } from '@tidyround/domain/requests/filing';
import { describe, expect, vi } from 'vitest';
import { selectLanguage } from '../../src/Redux/selectors.js';
import { offline, online } from '../support/device.js';
import { DAY_MINUTES } from '../support/durations.js';
import { test as baseTest } from '../support/fixtures.js';
import { TODAY } from '../support/server.js';
import {
  PIN,
  addUser,
  switchUser,
  syncAllUsers,
} from '../support/sharedDevice.js';

const COLLEAGUE_PIN = '7391';

const test = baseTest.extend({
  notifier: ({}, provide) =>
    provide({
      clear: vi.fn(),
      schedule: vi.fn(),
      show: vi.fn(),
      setBadge: vi.fn(),
      nameChannels: vi.fn(),
      askPermission: vi.fn(),
    }),

  /** Shared by the agent, who is active, and the colleague. */
  device: async ({ company, notifier, deviceOf }, provide) => {
    const device = await deviceOf(company.agent, { services: { notifier } });
    await addUser(device, company.colleague, COLLEAGUE_PIN);
    await switchUser(device, company.agent);
    await provide(device);
    expect(device.errors).toEqual([]);
  },
});

const connect = (device, network) => {
  device.network = network;
  return syncAllUsers(device);
};

const listNames = device =>
  device.state().session.sharedUsers.map(({ displayName }) => displayName);

const queueReportOffline = async device => {
  await connect(device, offline);
  await device.submit(createReport, { title: 'Leak' });
};

const enterWrongPins = async (device, person, count) => {
  for (let index = 0; index < count; index++)
    await switchUser(device, person, '0000');
};

const expectReportToArrive = ({ manager, agent }) =>
  expect
    .poll(() => manager.list('reports'))
    .toMatchObject([{ title: 'Leak', authorId: agent.id }]);

describe('privacy', () => {
  test('the next user sees no record or queued write of the last', async ({
    company,
    device,
  }) => {
    await company.agent.create('reports', { title: 'Broken lock' });
    await device.sync();
    await queueReportOffline(device);

    await switchUser(device, company.colleague, COLLEAGUE_PIN);

    expect(device.state().session.status).toBe('signedIn');
    expect(device.records().all('reports')).toEqual([]);
    expect(device.outbox().waitingCount).toBe(0);
  });

  test('a draft is listed only for its author', async ({ company, device }) => {
    const listDrafts = () => device.userSession().drafts.list('reports');
    await device.userSession().drafts.keep('reports/new', { values: {} });

    await switchUser(device, company.colleague, COLLEAGUE_PIN);
    expect(await listDrafts()).toEqual([]);
    await switchUser(device, company.agent);
    expect(await listDrafts()).toHaveLength(1);
  });

  test('a restart locks the device', async ({ device }) => {
    await device.restart();
    expect(device.state().session.status).toBe('locked');
    expect(device.records().all('sites')).toEqual([]);
  });

  test('the lock screen takes the language of the selected user', async ({
    company: { colleague },
    device,
  }) => {
    await colleague.edit('users', colleague.id, { locale: 'fr' });
    await syncAllUsers(device);
    device.engine.lock();
    device.engine.selectUser(colleague.id);
    expect(selectLanguage(device.state())).toBe('fr');
  });

  test('reminders name each user and no site', async ({
    company: { plan, agent, colleague },
    notifier,
    device,
  }) => {
    const agentIds = [agent.id, colleague.id];
    await plan({ agentIds, start: '14:00', end: '15:00' });
    await syncAllUsers(device);

    const [reminders] = notifier.schedule.mock.lastCall;
    expect(reminders).toMatchObject([
      { title: 'Awa Diallo', body: 'Visit at 14:00' },
      { title: 'Jo Okafor', body: 'Visit at 14:00' },
    ]);
    expect(reminders[0].id).not.toBe(reminders[1].id);
  });

  test('a notification shows only who it is for', async ({
    company,
    notifier,
    device,
  }) => {
    await company.plan({ agentIds: [company.colleague.id] });
    await syncAllUsers(device);
    expect(notifier.show.mock.calls).toMatchObject([
      [
        {
          title: 'Jo Okafor',
          body: 'Something is waiting for you in Tidyround.',
        },
      ],
    ]);
  });
});

describe('the PIN', () => {
  test('of one user does not unlock another', async ({ company, device }) => {
    expect(await switchUser(device, company.colleague, PIN)).toEqual({
      attemptsLeft: 4,
    });
    expect(device.state().session.status).toBe('locked');
  });

  test('is stored as a hash that differs for equal digits', async ({
    company,
    device,
  }) => {
    await addUser(device, company.outsider, PIN);
    const [first, , third] = JSON.parse(device.disk.secret).signIns;
    expect(first.pin.hash).not.toBe(third.pin.hash);
    expect(device.disk.secret).not.toContain(`"${PIN}"`);
  });

  test('stops working after five wrong tries, counted across a restart', async ({
    company: { agent },
    device,
  }) => {
    await enterWrongPins(device, agent, 3);
    await device.restart();
    await enterWrongPins(device, agent, 2);
    expect(await switchUser(device, agent)).toEqual({
      passwordReason: 'too_many_failures',
    });
  });

  test('has five tries again after a right one', async ({
    company: { agent },
    device,
  }) => {
    await enterWrongPins(device, agent, 4);
    await switchUser(device, agent);
    expect(await switchUser(device, agent, '0000')).toEqual({
      attemptsLeft: 4,
    });
  });

  test('survives a refresh of the tokens', async ({ company, device }) => {
    device.passTime(16);
    await syncAllUsers(device);
    expect(device.requests).toContain('POST /auth/refresh');
    expect(await switchUser(device, company.agent)).toEqual({
      isUnlocked: true,
    });
  });

  test('works for 14 days with no contact', async ({
    company: { agent },
    device,
  }) => {
    await connect(device, offline);
    device.passTime(14 * DAY_MINUTES - 1);
    expect(await switchUser(device, agent)).toEqual({ isUnlocked: true });
    device.passTime(2);
    expect(await switchUser(device, agent)).toEqual({
      passwordReason: 'offline_too_long',
    });
  });

  test('stops working for an agent who becomes a lead', async ({
    company: { manager, agent },
    device,
  }) => {
    await manager.edit('users', agent.id, { role: 'supervisor' });
    await device.sync();
    expect(await switchUser(device, agent)).toEqual({ passwordReason: 'lead' });
  });
});

describe('an inactive user', () => {
  test('keeps a running clock', async ({ company, device }) => {
    const { id } = await company.plan();
    await device.sync();
    await device.submit(startVisit, { assignmentId: id, date: TODAY });
    await device.restart();
    expect(device.state().session.sharedUsers).toMatchObject([
      { isClockRunning: true },
      { isClockRunning: false },
    ]);
  });

  test('has their cache refreshed', async ({
    company: { plan, colleague },
    device,
  }) => {
    await syncAllUsers(device);
    await plan({ agentIds: [colleague.id] });
    const { store } = device.engine.getUserSession(colleague.id);

    device.passTime(1);

    await expect
      .poll(() => store.getState().view.records.all('assignments'))
      .toHaveLength(1);
  });

  test('has their queue sent, even when locked out', async ({
    company,
    device,
  }) => {
    await queueReportOffline(device);
    await enterWrongPins(device, company.agent, 5);
    device.kill();
    device.network = online;
    await device.restart();
    await expectReportToArrive(company);
  });

  test('is removed once disabled, and their field work delivered', async ({
    server,
    company,
    device,
  }) => {
    const { manager, agent, colleague } = company;
    await queueReportOffline(device);
    await switchUser(device, colleague, COLLEAGUE_PIN);
    server.clock.advance(1);
    await manager.edit('users', agent.id, { active: false });

    await connect(device, online);

    expect(listNames(device)).toEqual(['Jo Okafor']);
    expect(device.state().session.status).toBe('signedIn');
    await expectReportToArrive(company);
  });
});

describe('leaving and joining', () => {
  test('a sign-out deletes only that user’s cache', async ({
    company,
    device,
  }) => {
    await device.engine.signOut();
    const ownerIds = [...device.disk.values.keys()]
      .filter(key => key.startsWith('cache|'))
      .map(key => key.split('|')[3]);
    expect(new Set(ownerIds)).toEqual(new Set([company.colleague.id]));
  });

  test('the device stops being shared once its last user has unlocked it', async ({
    company,
    device,
  }) => {
    await device.engine.signOut();
    await device.restart();
    expect(device.state().session.status).toBe('locked');

    await switchUser(device, company.colleague, COLLEAGUE_PIN);
    await device.restart();
    expect(device.state().session).toMatchObject({
      status: 'signedIn',
      sharedUsers: [],
    });
  });

  test('the queue of a user whom another removed waits for their return', async ({
    company: { agent },
    device,
  }) => {
    await connect(device, offline);
    await device.submit(createRequest, { type: 'other', subject: 'A badge' });
    await device.engine.removeUser(agent.id);
    device.network = online;

    await addUser(device, agent);

    expect(await agent.list('requests')).toMatchObject([
      { subject: 'A badge' },
    ]);
  });

  test('the password replaces a blocked PIN', async ({
    company: { agent },
    device,
  }) => {
    await enterWrongPins(device, agent, 5);
    await addUser(device, agent, '1470');
    await device.engine.deliverFieldWork();
    await device.sync();
    expect(await switchUser(device, agent, '1470')).toEqual({
      isUnlocked: true,
    });
  });

  test('a seventh agent is refused', async ({
    company: { hire, outsider },
    device,
  }) => {
    for (const name of ['Ana Lopes', 'Bea Costa', 'Carl Roy', 'Dina Said'])
      await addUser(device, await hire(name, 'agent'));
    await expect(addUser(device, outsider)).rejects.toThrow('device_full');
    expect(listNames(device)).toHaveLength(6);
  });
});
