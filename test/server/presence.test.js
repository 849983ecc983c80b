import { formatCode } from '@tidyround/domain/presence/codeFormat';
import { expect } from 'vitest';
import { accepted } from '../support/client.js';
import { test } from '../support/fixtures.js';
import { readPdf } from '../support/pdf.js';
import { TODAY } from '../support/server.js';

const toInstant = time => `${TODAY}T${time}:00+01:00`;

const replaceCode = async ({ manager, site }) =>
  (await accepted(manager.post(`/sites/${site.id}/code`))).code;

/** Gives the site a code at 07:50, and plans both agents there from 08:00 to 10:00. */
const prepareVisit = async company => {
  const { agent, colleague, manager } = company;
  const code = await replaceCode(company);
  const { id } = await company.plan({ agentIds: [agent.id, colleague.id] });
  return {
    code,
    start: (person, time, siteCode) =>
      person.create('interventions', {
        assignmentId: id,
        date: TODAY,
        siteCode,
        updatedAt: toInstant(time),
      }),
    getEntry: async person => {
      const { items } = await manager.read(
        `/hours?from=${TODAY}&to=${TODAY}&userId=${person.id}`,
      );
      const [{ presence, flags }] = items;
      return { presence, flags };
    },
  };
};

const visitTest = test.extend({
  visit: async ({ server, company }, provide) => {
    const visit = await prepareVisit(company);
    server.clock.set(toInstant('09:50'));
    await provide(visit);
  },
});

const SCANNED = { presence: 'scanned', flags: [] };
const DECLARED = { presence: 'declared', flags: [] };
const FLAGGED = { presence: 'declared', flags: ['not_scanned'] };

visitTest(
  'a start with the code is scanned',
  async ({ company: { agent }, visit }) => {
    await visit.start(agent, '08:00', formatCode(visit.code).toLowerCase());
    expect(await visit.getEntry(agent)).toEqual(SCANNED);
  },
);

visitTest(
  'a start without the code has no flag until the label has been scanned',
  async ({ company: { agent, colleague }, visit }) => {
    await visit.start(agent, '08:10', visit.code);
    await visit.start(colleague, '08:00');
    expect(await visit.getEntry(colleague)).toEqual(DECLARED);
  },
);

visitTest(
  'a start without the code is flagged after the first scan',
  async ({ company: { agent, colleague }, visit }) => {
    await visit.start(agent, '08:00', visit.code);
    await visit.start(colleague, '08:10');
    expect(await visit.getEntry(colleague)).toEqual(FLAGGED);
  },
);

visitTest(
  'a start without the code is flagged when an earlier scan syncs after it',
  async ({ company: { agent, colleague }, visit }) => {
    await visit.start(colleague, '08:10');
    await visit.start(agent, '08:00', visit.code);
    expect(await visit.getEntry(colleague)).toEqual(FLAGGED);
  },
);

visitTest(
  'a wrong code starts the clock without proof',
  async ({ company: { agent }, visit }) => {
    await visit.start(agent, '08:00', 'AAAAA-AAAAA');
    expect(await visit.getEntry(agent)).toEqual(DECLARED);
  },
);

visitTest(
  'a scan on completing clears the flag',
  async ({ company: { agent, colleague }, visit }) => {
    await visit.start(agent, '08:00', visit.code);
    const { id } = await visit.start(colleague, '08:10');
    await colleague.edit('interventions', id, {
      status: 'done',
      siteCode: visit.code,
    });
    expect(await visit.getEntry(colleague)).toEqual(SCANNED);
  },
);

visitTest(
  'a replaced code counts for a tap dated before its replacement',
  async ({ company, visit }) => {
    await replaceCode(company);
    await visit.start(company.agent, '08:00', visit.code);
    expect(await visit.getEntry(company.agent)).toEqual(SCANNED);
  },
);

visitTest(
  'a replaced code does not count for a later tap',
  async ({ server, company, visit }) => {
    await replaceCode(company);
    server.clock.set(toInstant('09:58'));
    await visit.start(company.agent, '09:57', visit.code);
    expect(await visit.getEntry(company.agent)).toEqual(DECLARED);
  },
);

visitTest.for(['agent', 'manager'])(
  'the %s’s sync never holds the code',
  async (role, { company, visit }) => {
    await visit.start(company.agent, '08:00', visit.code);
    const { changes } = await company[role].read('/sync');
    expect(changes.sites).toMatchObject([{ hasCode: true }]);
    expect(JSON.stringify(changes)).not.toContain(visit.code);
  },
);

test('a label prints the current code', async ({ company }) => {
  await replaceCode(company);
  const code = await replaceCode(company);
  const pdf = await company.manager.read(
    `/site-labels?siteIds=${company.site.id}`,
  );
  expect((await readPdf(pdf)).text).toContain(formatCode(code));
});

test('a site without a code has no label', async ({ company }) => {
  const { body } = await company.manager.get(
    `/site-labels?siteIds=${company.site.id}`,
  );
  expect(body.error.fields).toEqual({ siteIds: 'no_site_code' });
});
