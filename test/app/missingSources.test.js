import { createAdHoc } from '@tidyround/domain/interventions/adHoc';
import { buildStepWrite } from '@tidyround/domain/interventions/steps';
import { expect } from 'vitest';
import { TIME_ZONE } from '../support/company.js';
import { logComplaint } from '../support/complaints.js';
import { offline, online } from '../support/device.js';
import { test } from '../support/fixtures.js';

const INCIDENT = { type: 'incident', subject: 'Spill in the lobby' };

/** Creates and starts rework for `requestId` on `phone`, which it leaves offline. */
const startReworkOffline = async (phone, { place }, requestId) => {
  await phone.connect(offline);
  const fields = { ...place, description: 'Mop', requestId };
  const id = await phone.submit(createAdHoc, fields);
  await phone.submit(
    ...buildStepWrite({ id }, 'in_progress', { timeZone: TIME_ZONE }),
  );
  return id;
};

test('rework whose incident was withdrawn meanwhile is stored with its start', async ({
  company,
  deviceOf,
}) => {
  const { agent, supervisor } = company;
  const incident = await agent.create('requests', INCIDENT);
  const phone = await deviceOf(supervisor);
  const id = await startReworkOffline(phone, company, incident.id);
  await agent.send('DELETE', `/requests/${incident.id}`);
  await phone.connect(online);

  expect(phone.outbox().refused).toEqual([]);
  expect(await supervisor.read(`/interventions/${id}`)).toMatchObject({
    status: 'in_progress',
    requestId: null,
  });
});

test('rework whose complaint was handed to another lead meanwhile is stored', async ({
  company,
  deviceOf,
}) => {
  const { manager, supervisor, otherSupervisor } = company;
  const complaint = await logComplaint(company, {}, manager);
  const assignTo = ({ id }) =>
    manager.edit('requests', complaint.id, { assigneeId: id });
  await assignTo(supervisor);
  const phone = await deviceOf(supervisor);
  const id = await startReworkOffline(phone, company, complaint.id);
  await assignTo(otherSupervisor);
  await phone.connect(online);

  expect(await supervisor.list('interventions')).toMatchObject([
    { id, requestId: null },
  ]);
});
