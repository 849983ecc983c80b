import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { expect } from 'vitest';
import { takeBackup } from '../support/backups.js';
import { createCompany } from '../support/company.js';
import { erase } from '../support/erasure.js';
import { test as base } from '../support/fixtures.js';
import { START } from '../support/server.js';

const test = base.extend({
  /** A company in which names were replaced between a backup and its restore. */
  restored: [
    async ({ server }, provide) => {
      const company = await createCompany(server);
      const { manager, agent } = company;
      const createReport = title => agent.create('reports', { title });
      const chosenReport = await createReport('Lili has the keys');
      const otherReport = await createReport('Lili Street is closed');
      const hiringReport = await createReport('Lina Haddad starts on Monday');
      const restore = await takeBackup(server);

      const undoneReport = await createReport('Lili lost a badge');
      await erase(manager, await company.hire('Lina Haddad', 'agent'));
      await manager.post('/mentions/replace', {
        text: 'Lili',
        records: [chosenReport, undoneReport].map(({ id }) => ({
          entity: 'reports',
          id,
        })),
      });
      const { directory } = server.context.accountLog.erasureLog;
      await writeFile(path.join(directory, 'truncated.json'), '{"id":');
      const { erasureReplay } = await restore([manager, agent]);

      await provide({
        erasureReplay,
        chosenReport,
        otherReport,
        hiringReport,
        undoneReport,
        resendReport: ({ id, title }) =>
          agent.create('reports', { id, title, updatedAt: START }),
        readTitle: async ({ id }) =>
          (await manager.read(`/reports/${id}`)).title,
      });
    },
    { scope: 'file' },
  ],
});

test('a restore repeats a replacement in the chosen records', async ({
  restored: { chosenReport, readTitle },
}) => {
  expect(await readTitle(chosenReport)).toBe('Former employee has the keys');
});

test('a restore leaves the same text in other records', async ({
  restored: { otherReport, readTitle },
}) => {
  expect(await readTitle(otherReport)).toBe('Lili Street is closed');
});

test('a chosen record that a device resends gets its replacement again', async ({
  restored: { undoneReport, resendReport, readTitle },
}) => {
  await resendReport(undoneReport);

  expect(await readTitle(undoneReport)).toBe('Former employee lost a badge');
});

test('a restore replaces the name of an erased person whose account is newer than the backup', async ({
  restored: { hiringReport, readTitle },
}) => {
  expect(await readTitle(hiringReport)).toBe(
    'Former employee starts on Monday',
  );
});

test('resent text loses the name of an erased person whose account is newer than the backup', async ({
  restored: { resendReport },
}) => {
  const { title } = await resendReport({
    id: randomUUID(),
    title: 'Ask Lina Haddad',
  });

  expect(title).toBe('Ask Former employee');
});

test('the replay reports what it applied and what it could not read', ({
  restored: { erasureReplay },
}) => {
  expect(erasureReplay).toEqual({ replacementCount: 2, damagedFileCount: 1 });
});
