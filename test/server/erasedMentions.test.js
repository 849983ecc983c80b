import { entities } from '@tidyround/domain/commands/registry';
import { expect } from 'vitest';
import { housekeeping } from '../../server/jobs/housekeeping.js';
import { accepted } from '../support/client.js';
import { DAY_MINUTES } from '../support/durations.js';
import { dumpEveryTable, erase } from '../support/erasure.js';
import { test } from '../support/fixtures.js';
import { inspect } from '../support/quality.js';
import {
  RECORD_TEXT,
  createRecord,
  createTenant,
} from './security/factories.js';

test('an erasure replaces the name in the text of every entity', async ({
  server,
}) => {
  const tenant = await createTenant(server);
  const leaver = await tenant.hire(RECORD_TEXT, 'agent');
  for (const { name } of entities) {
    await createRecord(name, { ...tenant, user: tenant.agent });
  }

  await accepted(erase(tenant.manager, leaver));

  const lines = (await dumpEveryTable(server)).split('\n');
  expect(lines.filter(line => line.includes(RECORD_TEXT))).toEqual([]);
});

test('an erasure replaces the name and phone number in a check’s history', async ({
  company,
}) => {
  const { manager, supervisor, agent } = company;
  const { id } = await inspect(company, {
    comment: 'Seen:\nDIALLO Awa, 0639980003',
  });
  await supervisor.edit('quality-checks', id, { comment: 'Fine' });

  await erase(manager, agent);

  const { history } = await supervisor.read(`/quality-checks/${id}`);
  expect(history[0].changes.comment.from).toBe(
    'Seen:\nFormer employee, Former employee',
  );
});

test('an erasure replaces the name in text that is saved after its search', async ({
  company: { manager, agent },
}) => {
  const { id } = await manager.create('deletion-requests', {
    userId: agent.id,
  });

  await manager.post('/batch', {
    writes: [
      { method: 'POST', path: '/reports', body: { title: 'Ask Awa Diallo' } },
      {
        method: 'PATCH',
        path: `/deletion-requests/${id}`,
        body: { status: 'done' },
      },
    ],
  });

  expect(await manager.list('reports')).toMatchObject([
    { title: 'Ask Former employee' },
  ]);
});

test('a colleague’s device receives the replaced text', async ({ company }) => {
  const { manager, agent, colleague } = company;
  await colleague.create('reports', { title: 'Keys left with Awa Diallo' });
  const { cursor } = await colleague.read('/sync');

  await erase(manager, agent);

  const { changes } = await colleague.read(`/sync?cursor=${cursor}`);
  expect(changes.reports).toMatchObject([
    { title: 'Keys left with Former employee' },
  ]);
});

test('a text at its maximum length gets a short replacement', async ({
  company,
}) => {
  const { manager, agent, colleague } = company;
  const padding = 'x'.repeat(109);
  const { id } = await colleague.create('reports', {
    title: `Awa Diallo ${padding}`,
  });

  await erase(manager, agent);

  expect((await manager.read(`/reports/${id}`)).title).toBe(`… ${padding}`);
});

test('a login that equals a code is replaced only in typed text', async ({
  company,
}) => {
  const { manager, agent, colleague } = company;
  await manager.edit('users', agent.id, { login: 'other' });
  const { id } = await colleague.create('requests', {
    type: 'other',
    subject: 'other',
  });

  await erase(manager, agent);

  expect(await manager.read(`/requests/${id}`)).toMatchObject({
    type: 'other',
    subject: 'Former employee',
  });
});

test('a namesake keeps their own name', async ({ company }) => {
  const { manager, agent, colleague } = company;
  await manager.edit('users', colleague.id, { displayName: 'Awa Diallo' });

  await accepted(erase(manager, agent));

  expect((await manager.read(`/users/${colleague.id}`)).displayName).toBe(
    'Awa Diallo',
  );
});

test('text that was typed before an erasure and arrives weeks later is replaced', async ({
  server,
  company,
}) => {
  const { manager, agent, colleague } = company;
  const updatedAt = server.clock.now();
  await erase(manager, agent);
  server.clock.advance(50 * DAY_MINUTES);

  const report = await colleague.create('reports', {
    title: 'DIALLO Awa has the keys',
    body: `Ask ${agent.login} on +33 6 39 98 00 03`,
    updatedAt,
  });

  expect(report).toMatchObject({
    title: 'Former employee has the keys',
    body: 'Ask Former employee on Former employee',
  });
});

test('an edit based on text from before the erasure is anonymised, and reports no conflict', async ({
  company,
}) => {
  const { manager, agent, colleague } = company;
  const base = { title: 'Awa Diallo has the keys' };
  const { id } = await colleague.create('reports', base);
  await erase(manager, agent);

  const { title, replaced } = await colleague.edit('reports', id, {
    title: 'Awa Diallo has both keys',
    base,
  });

  expect(title).toBe('Former employee has both keys');
  expect(replaced).toBeUndefined();
});

test('a phone number that another account has taken over stays in new text', async ({
  company,
}) => {
  const { manager, agent, colleague } = company;
  await erase(manager, agent);
  await manager.edit('users', colleague.id, { phone: agent.phone });

  const { title } = await colleague.create('reports', { title: agent.phone });

  expect(title).toBe('06 39 98 00 03');
});

test('a name that is typed over 7 days after the erasure stays', async ({
  server,
  company,
}) => {
  const { manager, agent } = company;
  await erase(manager, agent);
  server.clock.advance(8 * DAY_MINUTES);

  const { name } = await manager.create('sites', { name: 'Awa Diallo School' });

  expect(name).toBe('Awa Diallo School');
});

test('a manager finds a first name in an earlier version of a report', async ({
  company,
}) => {
  const { manager, colleague } = company;
  const { id } = await colleague.create('reports', {
    title: 'Awa has the keys',
  });
  await colleague.edit('reports', id, { title: 'Keys are away' });

  const { body } = await manager.post('/mentions/search', { text: 'awa' });

  expect(body.items).toMatchObject([
    { entity: 'reports', id, excerpt: 'Awa has the keys' },
  ]);
});

test('a manager replaces a first name only in the chosen records', async ({
  company,
}) => {
  const { manager, colleague } = company;
  const { id } = await colleague.create('reports', {
    title: 'Awa has the keys',
  });
  await colleague.create('reports', { title: 'Awa Street is closed' });

  await manager.post('/mentions/replace', {
    text: 'Awa',
    records: [{ entity: 'reports', id }],
  });

  expect(
    (await manager.list('reports')).map(({ title }) => title).sort(),
  ).toEqual(['Awa Street is closed', 'Former employee has the keys']);
});

test('a late edit of a chosen record reports no conflict with its replaced text', async ({
  company,
}) => {
  const { manager, colleague } = company;
  const base = { title: 'Awa has the keys' };
  const { id } = await colleague.create('reports', base);
  await manager.post('/mentions/replace', {
    text: 'Awa',
    records: [{ entity: 'reports', id }],
  });

  const { title, replaced } = await colleague.edit('reports', id, {
    title: 'Awa has both keys',
    base,
  });

  expect(title).toBe('Former employee has both keys');
  expect(replaced).toBeUndefined();
});

test('late text is replaced in a chosen record whose id the write does not give', async ({
  company,
}) => {
  const { manager, site } = company;
  await manager.post('/site-instructions', {
    siteId: site.id,
    text: 'Ask Awa',
  });
  await manager.post('/mentions/replace', {
    text: 'Awa',
    records: [{ entity: 'site-instructions', id: site.id }],
  });

  await manager.post('/site-instructions', {
    siteId: site.id,
    text: 'Call Awa',
  });

  expect(await manager.list('site-instructions')).toMatchObject([
    { text: 'Call Former employee' },
  ]);
});

const readLoggedErasures = async ({ context }, { orgId }) =>
  (await context.accountLog.erasureLog.read()).erasures.filter(
    erasure => erasure.orgId === orgId,
  );

test('the erasure log holds no name', async ({ server, company }) => {
  await erase(company.manager, company.agent);

  const erasures = await readLoggedErasures(server, company);

  expect(erasures).toHaveLength(1);
  expect(JSON.stringify(erasures)).not.toMatch(/diallo/i);
});

test('housekeeping deletes a logged erasure after six months', async ({
  server,
  company,
}) => {
  await erase(company.manager, company.agent);
  server.clock.advance(190 * DAY_MINUTES);

  await housekeeping.run(server.context);

  expect(await readLoggedErasures(server, company)).toEqual([]);
});
