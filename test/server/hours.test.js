import readExcelFile from 'read-excel-file/node';
import { describe, expect } from 'vitest';
import { createCompany } from '../support/company.js';
import { MONDAY, runBeforeWeek } from '../support/figures.js';
import { at, tapsOnVisit } from '../support/taps.js';
import { test, workNoticesOf } from '../support/work.js';

const WEEK = `/hours?from=${MONDAY}&to=2027-03-07`;

const hoursOf = async (person, query = '') =>
  (await person.read(WEEK + query)).items;

const work = async (person, assignment, start, end) => {
  const taps = tapsOnVisit(person, assignment);
  await taps.start(start);
  await taps.complete(end);
  return `/work-times/${taps.id}_${person.id}`;
};

test('each reader gets the hours of the people within their reach', async ({
  company,
}) => {
  const { agent, colleague, outsider, supervisor, manager, south, plan } =
    company;
  const assignment = await plan(
    { agentIds: [agent.id, colleague.id, outsider.id] },
    manager,
  );
  await work(agent, assignment, '08:00', '09:01');
  await work(colleague, assignment, '08:00', '09:02');
  await work(outsider, assignment, '08:00', '09:03');

  const minutes = async (...asked) =>
    (await hoursOf(...asked)).map(({ workedMin }) => workedMin);
  expect(await minutes(agent)).toEqual([61]);
  expect(await minutes(agent, `&userId=${colleague.id}`)).toEqual([]);
  expect(await minutes(supervisor)).toEqual([61, 62]);
  expect(await minutes(manager)).toEqual([61, 62, 63]);
  expect(await minutes(manager, `&teamId=${south.id}`)).toEqual([63]);
});

test('a night counts on its first day, by the clocks as they change', async ({
  company: { agent, plan },
}) => {
  await plan({
    date: '2027-03-27',
    start: '22:00',
    end: '06:00',
    endsNextDay: true,
  });
  expect(
    (await agent.read('/hours?from=2027-03-27&to=2027-03-28')).items,
  ).toMatchObject([
    { date: '2027-03-27', plannedMin: 420, workedMin: 0, differenceMin: null },
  ]);
});

describe('a visit started on Monday and completed on Wednesday', () => {
  let agent, supervisor, runningEntries, completedEntries, correctedWorkTime;

  test.beforeAll(async ({ server }) => {
    server.clock.set(at('22:00'));
    const company = await createCompany(server);
    const { plan } = company;
    ({ agent, supervisor } = company);
    await runBeforeWeek(server, () =>
      plan({ date: MONDAY, start: '05:00', end: '06:00' }),
    );
    const awa = tapsOnVisit(agent, await plan({ date: MONDAY }), MONDAY);
    await awa.start('08:00');
    runningEntries = await hoursOf(supervisor);

    await awa.complete('08:00', { updatedAt: at('08:00', '2027-03-03') });
    completedEntries = await hoursOf(supervisor);

    correctedWorkTime = await supervisor.edit(
      'work-times',
      `${awa.id}_${agent.id}`,
      { workedMin: 120, reason: 'Forgot to complete' },
    );
  });

  test('comes first with no minutes while it is left running', () => {
    expect(runningEntries[0]).toMatchObject({
      workedMin: 0,
      flags: ['left_running'],
    });
  });

  test('comes first with its flags once it is completed', () => {
    expect(completedEntries).toMatchObject([
      {
        date: MONDAY,
        plannedMin: 120,
        workedMin: 2880,
        flags: ['over_plan', 'long_day'],
      },
      { plannedMin: 60, workedMin: 0, differenceMin: -60 },
    ]);
  });

  test('keeps its recorded stop after a correction', () => {
    expect(correctedWorkTime.events.at(-1).at).toBe('2027-03-03T07:00:00.000Z');
  });

  test('is listed in time order with its correction', async () => {
    expect((await hoursOf(agent))[1]).toMatchObject({
      workedMin: 120,
      recordedMin: 2880,
      correction: { reason: 'Forgot to complete', by: supervisor.id },
    });
  });

  test('notifies its agent of the correction', async () => {
    expect(await workNoticesOf(agent)).toEqual([
      'Your hours were corrected: Harbour Point · Monday 1 March · by Karim Meunier',
    ]);
  });
});

test('only a person’s lead corrects their hours, with a reason', async ({
  company,
}) => {
  const { agent, supervisor, otherSupervisor, plan } = company;
  const assignment = await plan({ agentIds: [agent.id, supervisor.id] });
  const awas = await work(agent, assignment, '08:00', '10:00');
  const karims = await work(supervisor, assignment, '08:00', '10:00');
  const correction = { workedMin: 180, reason: 'Extra floor' };

  expect((await agent.patch(awas, correction)).status).toBe(403);
  expect((await supervisor.patch(karims, correction)).status).toBe(403);
  expect((await otherSupervisor.patch(awas, correction)).status).toBe(404);
  const { body } = await supervisor.patch(awas, { workedMin: -1, reason: ' ' });
  expect(body.error.fields).toEqual({
    workedMin: 'out_of_range',
    reason: 'required',
  });
});

test('a lead adds the hours of a crew member who recorded none', async ({
  company,
}) => {
  const { agent, colleague, supervisor, plan } = company;
  const karim = tapsOnVisit(supervisor, await plan());
  await karim.start('08:00');
  const add = ({ id }) =>
    supervisor.post('/work-times', {
      interventionId: karim.id,
      userId: id,
      workedMin: 115,
      reason: 'Flat battery',
    });

  expect((await add(colleague)).body.error.fields).toEqual({
    userId: 'unknown',
  });
  await add(agent);
  expect(await hoursOf(agent)).toMatchObject([
    { workedMin: 115, recordedMin: 0, differenceMin: -5 },
  ]);
});

test('a bad period or format names its field', async ({
  company: { agent },
}) => {
  const fieldsOf = async path => (await agent.get(path)).body.error.fields;
  expect(await fieldsOf('/hours?to=2027-02-30')).toEqual({
    from: 'required',
    to: 'invalid',
  });
  expect(await fieldsOf(`/hours?from=${MONDAY}&to=2027-02-01`)).toEqual({
    to: 'before_first_day',
  });
  expect(await fieldsOf(`/hours?from=${MONDAY}&to=2029-01-01`)).toEqual({
    to: 'period_too_long',
  });
  expect(await fieldsOf(`${WEEK}&format=pdf`)).toEqual({ format: 'invalid' });
});

describe('an export', () => {
  const NAMES = ['=1+1', '@SUM(1,2)', '- annex', 'Hall\u0008 <Été> & "Co"'];

  let csvLines, frenchCsvLines, sheets;

  test.beforeAll(async ({ server }) => {
    server.clock.set(at('22:00'));
    const { agent, manager, plan } = await createCompany(server);
    for (const [index, name] of NAMES.entries()) {
      const { id } = await manager.create('sites', { name });
      const [start, end] = [`0${index}:00`, `0${index + 1}:00`];
      const assignment = await plan({ siteId: id, sectorId: id, start, end });
      await work(agent, assignment, start, `0${index}:45`);
    }

    const readExport = format => manager.read(`${WEEK}&format=${format}`);
    csvLines = String(await readExport('csv')).split('\r\n');
    sheets = await readExcelFile(await readExport('xlsx'));
    await manager.edit('users', manager.id, { locale: 'fr' });
    frenchCsvLines = String(await readExport('csv')).split('\r\n');
  });

  test('as CSV keeps names as text and differences as numbers', () => {
    expect(csvLines.slice(0, 4)).toEqual([
      '\ufeffDate,Staff number,Person,Team,Site,Start,End,Planned (min),Worked (min),Difference (min),Worked (h),Flags,Recorded (min),Reason for correction,Corrected by,Absence',
      `2027-03-04,,Awa Diallo,North team,'=1+1,00:00,00:45,60,45,-15,0.7500,,45,,,`,
      `2027-03-04,,Awa Diallo,North team,"'@SUM(1,2)",01:00,01:45,60,45,-15,0.7500,,45,,,`,
      `2027-03-04,,Awa Diallo,North team,'- annex,02:00,02:45,60,45,-15,0.7500,,45,,,`,
    ]);
  });

  test('as CSV takes semicolons and decimal commas in French', () => {
    expect(frenchCsvLines[0]).toContain(
      'Prévu (min);Travaillé (min);Écart (min)',
    );
    expect(frenchCsvLines[2]).toBe(
      `2027-03-04;;Awa Diallo;North team;'@SUM(1,2);01:00;01:45;60;45;-15;0,7500;;45;;;`,
    );
  });

  test('as XLSX holds typed cells', () => {
    const [visits] = sheets;

    expect(visits.data.slice(1).map(row => [row[4], row[9]])).toEqual([
      ['=1+1', -15],
      ['@SUM(1,2)', -15],
      ['- annex', -15],
      ['Hall <Été> & "Co"', -15],
    ]);
  });

  test('as XLSX holds totals by person, site and week', () => {
    const [, people, sites, weeks] = sheets;

    expect(people.data[1]).toEqual([
      null,
      'Awa Diallo',
      'North team',
      240,
      180,
      -60,
      3,
      0,
    ]);
    expect(sites.data[1]).toEqual(['- annex', 60, 45, -15, 0.75]);
    expect(weeks.data[1]).toEqual([new Date(MONDAY), 240, 180, -60, 3]);
  });
});
