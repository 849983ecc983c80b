import { formatCode } from '@tidyround/domain/presence/codeFormat';
import { appendFile, readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { takeBackup } from '../support/backups.js';
import { request } from '../support/client.js';
import { PASSWORD, createCompany } from '../support/company.js';
import { test as base } from '../support/fixtures.js';
import { readPdf } from '../support/pdf.js';

const test = base.extend({
  /** A company whose accounts changed between a backup and its restore. */
  restored: [
    async ({ server }, provide) => {
      const company = await createCompany(server);
      const { manager, supervisor, otherSupervisor, agent, colleague } =
        company;
      const incident = await agent.create('requests', {
        type: 'incident',
        subject: 'My back hurts',
      });
      const codePath = `/sites/${company.site.id}/code`;
      await manager.post(codePath);
      const restore = await takeBackup(server);

      await manager.edit('users', colleague.id, { active: false });
      await manager.edit('users', otherSupervisor.id, { active: false });
      await manager.edit('users', otherSupervisor.id, { active: true });
      await manager.post(`/users/${supervisor.id}/reset-password`);
      await appendFile(server.context.accountLog.filePath, '\n{"at":"20');
      const { id } = await manager.create('deletion-requests', {
        userId: agent.id,
      });
      await manager.edit('deletion-requests', id, { status: 'done' });

      const siteCode = (await manager.post(codePath)).body.code;

      await provide({
        ...company,
        incident,
        siteCode,
        ...(await restore([manager])),
      });
    },
    { scope: 'file' },
  ],
});

test('a restore ends every sign-in', async ({ restored: { outsider } }) => {
  expect((await outsider.get('/sites')).status).toBe(401);
});

test.for([
  ['is unchanged', 200, 'outsider'],
  ['was disabled', 403, 'colleague'],
  ['was disabled and enabled again', 200, 'otherSupervisor'],
  ['had its password reset', 401, 'supervisor'],
  ['was erased', 401, 'agent'],
])(
  'the backup’s password of an account that %s gets %i',
  async ([, expected, name], { server, restored }) => {
    const body = { login: restored[name].login, password: PASSWORD };

    expect((await request(server, 'POST', '/auth/login', body)).status).toBe(
      expected,
    );
  },
);

test('a restore erases the person’s data again', async ({
  restored: { manager },
}) => {
  expect(JSON.stringify(await manager.read('/sync'))).not.toMatch(
    /Awa|My back hurts/,
  );
});

test('no write adds text to the requests of an erased person', async ({
  restored: { manager, agent, incident },
}) => {
  const responses = [
    await manager.post('/requests', {
      type: 'incident',
      subject: 'Her back',
      onBehalfOf: agent.id,
    }),
    await manager.patch(`/requests/${incident.id}`, { comment: 'Her back' }),
    await manager.patch(`/requests/${incident.id}`, {
      assigneeId: manager.id,
      comment: 'Her back',
    }),
  ];

  expect(responses.map(({ body }) => body.error?.reason)).toEqual([
    'erased',
    'erased',
    'erased',
  ]);
});

test('a label that was printed after the backup stays valid', async ({
  restored: { manager, siteCode },
}) => {
  const { text } = await readPdf(await manager.read('/site-labels'));

  expect(text).toContain(formatCode(siteCode));
});

test('the replay reports what it applied and what it could not read', ({
  restored: { accountReplay, supervisor },
}) => {
  expect(accountReplay).toEqual({
    erasedCount: 1,
    disabledCount: 1,
    loginsWithoutPassword: [supervisor.login],
    damagedLineCount: 1,
  });
});

test('the account log holds no name, login or password hash', async ({
  server,
  restored: { agent },
}) => {
  const text = await readFile(server.context.accountLog.filePath, 'utf8');

  expect(text).toContain(agent.id);
  expect(text).not.toMatch(/awa|argon2/i);
});
