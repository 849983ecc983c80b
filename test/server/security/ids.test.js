import { derivedId } from '@tidyround/domain/planning/parts';
import { expect } from 'vitest';
import { TODAY } from '../../support/server.js';
import { createUploadedPhoto } from './factories.js';
import { test } from './fixtures.js';

test('a new site cannot take over the sector that has its id', async ({
  tenant,
}) => {
  const { manager, sector } = tenant;
  const { body } = await manager.post('/sites', {
    id: sector.id,
    name: 'Depot',
  });

  expect(body.error?.fields).toEqual({ id: 'taken' });
  expect(await manager.read(`/sectors/${sector.id}`)).toEqual(sector);
});

test('a series edit cannot overwrite another team’s assignment through a derived id', async ({
  tenant,
}) => {
  const { manager, supervisor, agent, outsider, plan } = tenant;
  const otherAssignment = await plan({ agentIds: [outsider.id] }, manager);
  // derivedId is its own inverse, so today's split part gets otherAssignment's id.
  const { id } = await plan({
    id: derivedId(otherAssignment.id, TODAY),
    weeklyRepeat: true,
  });
  await agent.create('interventions', { assignmentId: id, date: TODAY });
  await supervisor.patch(`/assignments/${id}`, {
    scope: 'following',
    on: TODAY,
    end: '11:00',
  });

  expect(await manager.read(`/assignments/${otherAssignment.id}`)).toEqual(
    otherAssignment,
  );
});

test('an id in upper case names the same photo', async ({ tenant }) => {
  const { id } = await createUploadedPhoto({ ...tenant, user: tenant.agent });
  expect(
    (await tenant.agent.get(`/photos/${id.toUpperCase()}/file`)).status,
  ).toBe(200);
});
