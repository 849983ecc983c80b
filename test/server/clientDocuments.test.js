import { describe, expect } from 'vitest';
import { accepted } from '../support/client.js';
import {
  createWithPhoto,
  readZip,
  shareRecord,
} from '../support/clientDocuments.js';
import { WEEK, readClientPdfText, workVisit } from '../support/figures.js';
import { test as morningTest } from '../support/fixtures.js';
import { readPdf } from '../support/pdf.js';
import { picture } from '../support/pictures.js';
import { TODAY } from '../support/server.js';
import { at, tapsOn, tapsOnVisit } from '../support/taps.js';
import { test } from '../support/work.js';

const TOMORROW = '2027-03-05';

const readSitePdf = async ({ manager, site }) =>
  readPdf(await manager.read(`/sites/${site.id}/pdf?${WEEK}`));

const readProof = async ({ manager }, id) =>
  readPdf(await manager.read(`/interventions/${id}/pdf`));

const workAdHoc = async ({ manager, agent, place }, fields) => {
  const job = await manager.create('interventions', {
    ...place,
    agentIds: [agent.id],
    description: 'Mop again',
    ...fields,
  });
  await accepted(tapsOn(agent, job.id).resume('15:00'));
  await accepted(tapsOn(agent, job.id).complete('15:30'));
  return job;
};

/** Awa works from 08:04 to 08:05, and ticks one task of three. */
const workBriefVisit = async ({ agent, plan }, fields) => {
  const taps = tapsOnVisit(agent, await plan(fields));
  await accepted(taps.start('08:04'));
  await agent.edit('interventions', taps.id, { doneTasks: ['Empty the bins'] });
  await accepted(taps.complete('08:05'));
  return taps.id;
};

describe('a site’s PDF', () => {
  test('gives a visit’s real times, presence and tasks', async ({
    company,
  }) => {
    await workBriefVisit(company);
    const { text } = await readSitePdf(company);

    expect(text).toContain('08:00–10:00 08:04–08:05 Done Declared 1/3');
    expect(text).toContain('Empty the bins 1 of 1');
    expect(text).toContain('Vacuum the carpets 0 of 1');
  });

  test('does not count rework as extra work', async ({ company }) => {
    const { manager, agent, place } = company;
    const check = await manager.create('quality-checks', {
      ...place,
      agentId: agent.id,
      date: TODAY,
      items: [{ label: 'Floors', rating: 1 }],
    });
    await shareRecord(
      manager,
      'interventions',
      await workAdHoc(company, { checkId: check.id }),
    );
    const { text } = await readSitePdf(company);

    expect(text).toContain('0 Extra work');
    expect(text).not.toContain('Mop again');
  });

  test('gives a shared complaint with its fix and resolution', async ({
    server,
    company,
  }) => {
    const { manager, agent, site } = company;
    const complaint = await createWithPhoto(
      manager,
      'requests',
      {
        type: 'incident',
        siteId: site.id,
        subject: 'Sticky floor',
        complainant: 'Reception',
      },
      100,
    );
    await shareRecord(manager, 'requests', complaint);
    const rework = await workAdHoc(company, { requestId: complaint.id });
    const report = await createWithPhoto(
      agent,
      'reports',
      { interventionId: rework.id, title: 'Mopped' },
      120,
    );
    await shareRecord(manager, 'reports', report);
    server.clock.set(at('09:00', TOMORROW));
    await manager.edit('requests', complaint.id, { status: 'resolved' });
    const { text, pictureSizes } = await readSitePdf(company);

    expect(text).toContain(
      'Sticky floor Reported on 4 Mar at 22:00 · Resolved on 5 Mar at 09:00',
    );
    expect(text).toContain('Thu 4 Mar 15:00–15:30 Done Declared Before After');
    expect(pictureSizes.map(([width]) => width)).toEqual([100, 120]);
  });
});

describe('an unstarted visit that ended at 10:00', () => {
  morningTest.for([
    ['09:59', 'Awaiting confirmation'],
    ['10:00', 'Missed'],
  ])(
    'with no sync since, at %s the next day is “%s”',
    async ([time, expected], { server, company: { manager, site, plan } }) => {
      await plan();
      server.clock.set(at(time, TOMORROW));
      expect(await readClientPdfText(manager, site.id)).toContain(
        `08:00–10:00 ${expected}`,
      );
    },
  );

  morningTest(
    'is missed once its agent’s phone has synced',
    async ({ server, company: { manager, agent, site, plan } }) => {
      await plan();
      server.clock.set(at('11:00'));
      await agent.read('/sync');
      expect(await readClientPdfText(manager, site.id)).toContain(
        '08:00–10:00 Missed',
      );
    },
  );
});

describe('a visit’s proof', () => {
  test('gives the real times of each kind of presence, and the tasks', async ({
    company,
  }) => {
    const { manager, agent, colleague } = company;
    const id = await workBriefVisit(company, {
      agentIds: [agent.id, colleague.id],
    });
    await manager.create('work-times', {
      interventionId: id,
      userId: colleague.id,
      startedAt: at('08:30'),
      endedAt: at('09:30'),
      reason: 'No phone',
    });
    const { text } = await readProof(company, id);

    expect(text).toContain(
      '08:04–08:05 Declared 1 08:30–09:30 Entered by the office 1',
    );
    expect(text).toContain('☑ Empty the bins ☐ Wipe desks and handles');
  });

  test('stays on one page with the longest texts and lists', async ({
    company,
  }) => {
    const { manager, agent } = company;
    const buildText = length => 'WWWWWWWWW '.repeat(200).slice(0, length);
    const name = buildText(120);
    const site = await manager.create('sites', {
      name,
      clientName: name,
      addressText: buildText(300),
    });
    const tasks = Array.from(
      { length: 100 },
      (_, index) => `${index} ${buildText(190)}`,
    );
    const sector = await manager.create('sectors', {
      siteId: site.id,
      name,
      tasks,
    });
    const job = await workAdHoc(company, {
      siteId: site.id,
      sectorId: sector.id,
      description: buildText(2000),
    });
    await shareRecord(manager, 'interventions', job);
    for (let count = 0; count < 5; count++) {
      const report = await createWithPhoto(
        agent,
        'reports',
        { interventionId: job.id, title: name },
        30,
      );
      await shareRecord(manager, 'reports', report);
    }
    const { pages, pictureSizes } = await readProof(company, job.id);

    expect(pages).toHaveLength(1);
    expect(pictureSizes).toHaveLength(4);
  });
});

describe('the month’s ZIP', () => {
  const listPaths = async manager =>
    readZip(await manager.read('/client-reports?month=2027-03'))
      .map(([path]) => path)
      .sort();

  test('has a PDF for each site, by client, even where names repeat', async ({
    company: { manager },
  }) => {
    await manager.create('sites', { name: 'Annexe', clientName: 'Lycée' });
    await manager.create('sites', { name: 'Gym', clientName: 'LYCÉE' });
    await manager.create('sites', { name: 'Gym', clientName: 'Lycée' });

    expect(await listPaths(manager)).toEqual([
      'Lycée/Annexe 2027-03.pdf',
      'Lycée/Gym 2027-03 (2).pdf',
      'Lycée/Gym 2027-03.pdf',
      'No client/Harbour Point 2027-03.pdf',
    ]);
  });

  test('removes path separators and “..” from client and site names', async ({
    company: { manager, site },
  }) => {
    await manager.edit('sites', site.id, { name: '../a\\b', clientName: '..' });
    expect(await listPaths(manager)).toEqual(['_/a b 2027-03.pdf']);
  });

  test('includes an archived site only if it had work', async ({
    company: { manager, agent, site, plan },
  }) => {
    await workVisit(agent, await plan(), TODAY, '08:00', '10:00');
    const idleSite = await manager.create('sites', { name: 'Depot' });
    for (const { id } of [site, idleSite])
      await manager.edit('sites', id, { active: false });

    expect(await listPaths(manager)).toEqual([
      'No client/Harbour Point 2027-03.pdf',
    ]);
  });
});

describe('the logo', () => {
  const uploadLogo = async ({ manager }) =>
    accepted(
      manager.upload('/logo', {}, await picture(300, 100).png().toBuffer()),
    );

  test('is printed until it is deleted', async ({ company }) => {
    await uploadLogo(company);
    expect((await readSitePdf(company)).pictureSizes).toEqual([[300, 100]]);

    await accepted(company.manager.send('DELETE', '/logo'));
    expect((await readSitePdf(company)).pictureSizes).toEqual([]);
  });

  test('stays when a file that is no image is refused', async ({ company }) => {
    const logo = await uploadLogo(company);
    const { body } = await company.manager.upload(
      '/logo',
      {},
      '%PDF-1.7',
      'logo.png',
    );

    expect(body.error.fields).toEqual({ file: 'not_a_picture' });
    expect(await company.manager.read('/logo')).toEqual(logo);
  });
});
